import { execa } from 'execa';
import { OFFLINE_ENVIRONMENT } from '../emulatorConfig.js';

const SHUTDOWN_TIMEOUT_MS = 60_000;

const shutdownController = new AbortController();

/** Sends one SIGINT to every subprocess started by `startSubprocess`. */
export function stopSubprocesses() {
  shutdownController.abort();
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopSubprocesses);

export function startSubprocess(command, args, { env, ...options } = {}) {
  return execa(command, args, {
    // Detached, so that Ctrl-C arrives once: a second SIGINT makes the Firebase CLI skip its data export.
    detached: true,
    cancelSignal: shutdownController.signal,
    killSignal: 'SIGINT',
    forceKillAfterDelay: SHUTDOWN_TIMEOUT_MS,
    preferLocal: true,
    reject: false,
    buffer: false,
    stdin: 'ignore',
    stdout: 'inherit',
    stderr: 'inherit',
    env: { ...OFFLINE_ENVIRONMENT, ...env },
    ...options,
  });
}
