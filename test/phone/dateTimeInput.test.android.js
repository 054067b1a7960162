import { toInstant } from '@bowball/domain';
import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { openDateTimeInput } from './support/openDateTimeInput.jsx';

const NATIVE_PICKERS = { date: NativeModules.RNCDatePicker, time: NativeModules.RNCTimePicker };
const DISMISSAL = { action: 'dismissedAction' };

async function runDialog(inputProps, dialogResult) {
  NATIVE_PICKERS[inputProps.mode].open.mockResolvedValueOnce(dialogResult);
  const onChange = openDateTimeInput(inputProps);
  await act(async () => {});
  return onChange;
}

test.each([
  ['date', '2026-05-11', '2026-05-09'],
  ['time', '21:00', '06:45'],
  ['time', null, '06:45'],
])('the dialog reports the selected %s in place of %s', async (mode, value, expected) => {
  const dialogResult = { action: `${mode}SetAction`, timestamp: toInstant('2026-05-09', '06:45') };
  const onChange = await runDialog({ mode, value }, dialogResult);
  expect(onChange.mock.calls).toEqual([[expected]]);
});

test('dismissing the dialog keeps the value', async () => {
  const onChange = await runDialog({ mode: 'date', value: '2026-05-11' }, DISMISSAL);
  expect(onChange).not.toHaveBeenCalled();
  expect(screen.getByText('11 May 2026')).toBeOnTheScreen();
});

test('maximumDate includes the whole of its day', async () => {
  await runDialog({ mode: 'date', value: '2026-05-11', maximumDate: '2026-05-11' }, DISMISSAL);
  expect(NATIVE_PICKERS.date.open.mock.lastCall[0].maximumDate).toBe(toInstant('2026-05-11', '23:59'));
});
