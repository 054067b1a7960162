import { expect, jest, test } from '@jest/globals';
import { useNavigation } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { useServices } from '#shared/services';
import { getDeviceTimeZone } from '#shared/utils';
import { useTimeZoneReload } from '../../app/navigation/useTimeZoneReload.js';

jest.mock('@react-navigation/native', () => ({ useNavigation: jest.fn() }));
jest.mock('#shared/services');
jest.mock('#shared/utils');

/** Mounts the hook in London, then emits a clock tick in `timeZone`. */
function tickInTimeZone(timeZone, { isFocused }) {
  const subscribe = jest.fn();
  useServices.mockReturnValue({ clock: { subscribe } });
  useNavigation.mockReturnValue({ isFocused: () => isFocused });
  getDeviceTimeZone.mockReturnValue('Europe/London');
  renderHook(useTimeZoneReload);

  getDeviceTimeZone.mockReturnValue(timeZone);
  const [onTick] = subscribe.mock.lastCall;
  onTick();
}

test('reloads after the time zone changes', () => {
  tickInTimeZone('Australia/Sydney', { isFocused: true });
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('does not reload in the same time zone', () => {
  tickInTimeZone('Europe/London', { isFocused: true });
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('does not reload while another screen is open', () => {
  tickInTimeZone('Australia/Sydney', { isFocused: false });
  expect(reloadAppAsync).not.toHaveBeenCalled();
});
