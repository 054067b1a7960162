import { toInstant } from '@bowball/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { openDateTimeInput } from './support/openDateTimeInput.jsx';

function getNativePicker() {
  return screen.UNSAFE_getByType(DateTimePicker).children[0];
}

function selectInstant(timestamp) {
  fireEvent(getNativePicker(), 'change', { nativeEvent: { timestamp } });
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test.each([
  ['date', '2026-05-11', '2026-05-09'],
  ['time', '21:00', '06:45'],
  ['time', null, '06:45'],
])('Done reports the selected %s in place of %s', (mode, value, expected) => {
  const onChange = openDateTimeInput({ mode, value });
  selectInstant(toInstant('2026-05-09', '06:45'));
  pressButton('Done');
  expect(onChange.mock.calls).toEqual([[expected]]);
});

test('Close discards the selection', () => {
  const onChange = openDateTimeInput({ mode: 'date', value: '2026-05-11' });
  selectInstant(toInstant('2026-05-09'));
  pressButton('Close');
  expect(onChange).not.toHaveBeenCalled();
});

test('the limits include the whole of their days', () => {
  const date = '2026-05-11';
  openDateTimeInput({ mode: 'date', value: date, minimumDate: date, maximumDate: date });
  expect(getNativePicker().props).toMatchObject({
    minimumDate: toInstant(date, '00:00'),
    maximumDate: toInstant(date, '23:59'),
  });
});

test('Done on a date past the maximum reports the maximum, which the picker shows', () => {
  const onChange = openDateTimeInput({ mode: 'date', value: '2031-01-01', maximumDate: '2026-05-11' });
  pressButton('Done');
  expect(onChange.mock.calls).toEqual([['2026-05-11']]);
});
