import { SCAN_ERROR_REASONS } from '@bowball/domain';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { ScanError } from './scanProblems.js';

/** The system photo picker needs no permission. Resolves to undefined when the rower cancels. */
export function pickLibraryPhoto() {
  return runPicker(launchImageLibraryAsync, SCAN_ERROR_REASONS.invalidImage);
}

/** The system camera has no frame guide, so it is only the fallback for the app's camera view. */
export function takeSystemCameraPhoto() {
  return runPicker(launchCameraAsync, 'cameraFailed');
}

async function runPicker(launchPicker, failureReason) {
  try {
    const { assets } = await launchPicker({ mediaTypes: ['images'] });
    return assets?.[0];
  } catch (cause) {
    const isDenied = cause.code === 'ERR_USER_REJECTED_PERMISSIONS';
    throw new ScanError(isDenied ? 'photosDenied' : failureReason, { cause });
  }
}
