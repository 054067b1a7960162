import { jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateTimeInput } from '../../../app/phone/DateTimeInput.jsx';

/** Renders a DateTimeInput, presses it, and returns its `onChange` mock. */
export function openDateTimeInput(inputProps) {
  const onChange = jest.fn();
  render(<DateTimeInput label="When" onChange={onChange} {...inputProps} />);
  fireEvent.press(screen.getByRole('button', { name: 'When' }));
  return onChange;
}
