import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const REQUIRED_COMMANDS = {
  firebase: 'The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14',
  java: 'Java is not on PATH. The Firestore emulator needs Java 17 or later.',
};

export function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

export function checkEmulatorPrerequisites() {
  for (const [command, message] of Object.entries(REQUIRED_COMMANDS)) {
    if (!which.sync(command, { nothrow: true })) exitWithMessage(message);
  }
}

export function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean) ??
    exitWithMessage('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.')
  );
}
