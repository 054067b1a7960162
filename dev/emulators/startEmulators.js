import { createWriteStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { EMULATOR_HOST, EMULATOR_PORTS, PROJECT_ID } from '../emulatorConfig.js';
import { checkEmulatorPrerequisites, exitWithMessage } from './prerequisites.js';
import { startSubprocess } from './subprocess.js';

export const EMULATOR_LOG_PATH = '.cache/emulators.log';

const CLI_CONFIG_DIRECTORY = path.resolve('.cache/firebase-cli');
const START_ARGUMENTS = ['--only', 'auth,firestore,functions', '--config', 'firebase.emulators.json'];
// The default of 10 s is too short on a cold disk cache.
const DISCOVERY_TIMEOUT_SEC = '60';

export async function areEmulatorsRunning() {
  const responses = await Promise.allSettled(
    Object.values(EMULATOR_PORTS).map((port) => fetch(`http://${EMULATOR_HOST}:${port}/`)),
  );
  return responses.every((response) => response.status === 'fulfilled');
}

/** Resolves once the emulators accept calls, to `{ exited }`: a promise of their exit. */
export async function startEmulators(extraArguments = []) {
  checkEmulatorPrerequisites();
  await writeCliConfig();
  console.log('Starting the Firebase emulators…');

  const cliArguments = ['emulators:start', '--project', PROJECT_ID, ...START_ARGUMENTS, ...extraArguments];
  const subprocess = startSubprocess('firebase', cliArguments, {
    stdout: 'pipe',
    env: { XDG_CONFIG_HOME: CLI_CONFIG_DIRECTORY, FUNCTIONS_DISCOVERY_TIMEOUT: DISCOVERY_TIMEOUT_SEC },
  });
  subprocess.stdout.pipe(createWriteStream(EMULATOR_LOG_PATH));

  const isReady = await Promise.race([waitForReadyLine(subprocess.stdout), subprocess.then(() => false)]);
  if (!isReady) exitWithMessage(`The emulators did not start. See ${EMULATOR_LOG_PATH}.`);
  return { exited: subprocess };
}

function waitForReadyLine(output) {
  return new Promise((resolve) => {
    createInterface({ input: output }).on('line', (line) => {
      if (line.includes('All emulators ready')) resolve(true);
    });
  });
}

// A separate CLI config holds no cloud login, and a recent `motd.fetched` skips an online request.
async function writeCliConfig() {
  const configPath = path.join(CLI_CONFIG_DIRECTORY, 'configstore', 'firebase-tools.json');
  await mkdir(path.dirname(configPath), { recursive: true });
  await writeFile(configPath, JSON.stringify({ motd: { fetched: Date.now() } }));
}
