import { findChromium } from '../../../dev/emulators/prerequisites.js';

const LOOPBACK_ONLY_ARGUMENTS = [
  '--disable-background-networking',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

// The camera is refused unless a test grants the permission, and then shows a generated picture.
const CAMERA_ARGUMENTS = ['--use-fake-device-for-media-stream', '--deny-permission-prompts'];

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [...LOOPBACK_ONLY_ARGUMENTS, ...CAMERA_ARGUMENTS, '--disable-gpu'],
};

export const PHONE_OPTIONS = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'UTC' };

export const SMALL_VIEWPORT = { width: 320, height: 568 };
