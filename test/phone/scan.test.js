import { beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { readSettings } from '../../app/phone/settings.js';
import { flushUpdates, launchApp, pressControl } from './support/releaseApp.jsx';
import { storeFirebaseUser, storeSampleLog } from './support/storedAccount.js';

jest.mock('expo-camera', () => ({
  CameraView: () => null,
  useCameraPermissions: () => [null, async () => ({ granted: true })],
}));

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

jest.mock('expo-image-manipulator', () => {
  const image = {
    width: 1200,
    height: 1600,
    saveAsync: async () => ({ uri: 'file:///encoded.jpg', base64: 'AA==' }),
    release() {},
  };
  const manipulate = jest.fn(() => ({ renderAsync: async () => image, release() {} }));
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

const PHOTO_URI = 'file:///monitor.heic';
const PICKER_RESULT = { canceled: false, assets: [{ uri: PHOTO_URI, width: 1200, height: 1600 }] };

beforeAll(() => storeFirebaseUser(readSettings().firebase));
beforeEach(() => storeSampleLog());

async function chooseSource(sourceLabel) {
  await launchApp();
  await pressControl('Scan, Unlimited');
  await pressControl(sourceLabel);
}

test('a photo picked before the system restarted the app is scanned at launch', async () => {
  getPendingResultAsync.mockResolvedValueOnce(PICKER_RESULT);
  await launchApp();
  await flushUpdates();
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(PHOTO_URI);
  expect(screen.getByRole('heading', { name: 'Scan' })).toBeOnTheScreen();
});

test('the system camera takes the photo when the camera view cannot start', async () => {
  launchCameraAsync.mockResolvedValueOnce(PICKER_RESULT);
  await chooseSource('Camera');
  fireEvent(screen.UNSAFE_getByType(CameraView), 'mountError');
  await flushUpdates();
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(PHOTO_URI);
});

test('denied photo access is explained, with a settings link', async () => {
  launchImageLibraryAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await chooseSource('Photo library');
  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('a photo over 50 megapixels is refused before it is decoded', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{ uri: PHOTO_URI, width: 12_000, height: 9000 }],
  });
  await chooseSource('Photo library');
  expect(screen.getByText(/The limit is 50 megapixels/)).toBeOnTheScreen();
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});
