import { existsSync } from 'node:fs';
import { exitWithMessage } from './emulators/prerequisites.js';
import { areEmulatorsRunning, EMULATOR_LOG_PATH, startEmulators } from './emulators/startEmulators.js';
import { startSubprocess, stopSubprocesses } from './emulators/subprocess.js';
import { seedTestLogins } from './seed/index.js';

const DATA_DIRECTORY = '.emulator-data';
const APP_PORT = '8081';

if (await areEmulatorsRunning()) exitWithMessage('The emulators are already running. Stop them first.');

const importArguments = existsSync(DATA_DIRECTORY) ? ['--import', DATA_DIRECTORY] : [];
const emulators = await startEmulators([...importArguments, '--export-on-exit', DATA_DIRECTORY]);

try {
  await seedTestLogins();
  console.log(`Function logs: ${EMULATOR_LOG_PATH}\nBowball: http://localhost:${APP_PORT}`);
  const bundler = startSubprocess('expo', ['start', 'dev', '--web', '--localhost', '--port', APP_PORT]);
  const { isCanceled } = await Promise.race([bundler, emulators.exited]);
  process.exitCode = isCanceled ? 0 : 1;
} finally {
  stopSubprocesses();
  await emulators.exited;
}
