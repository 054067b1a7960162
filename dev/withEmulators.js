// Usage: node dev/withEmulators.js COMMAND [ARGUMENT...]
// Emulators that `npm run dev` already started are reused: every test creates its own accounts.
import { areEmulatorsRunning, startEmulators } from './emulators/startEmulators.js';
import { startSubprocess, stopSubprocesses } from './emulators/subprocess.js';

const [command, ...commandArguments] = process.argv.slice(2);

const emulators = (await areEmulatorsRunning()) ? null : await startEmulators();
const { exitCode } = await startSubprocess(command, commandArguments);

stopSubprocesses();
await emulators?.exited;
process.exitCode = exitCode ?? 1;
