import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { execa } from 'execa';
import sirv from 'sirv';
import { EMULATOR_HOST, OFFLINE_ENVIRONMENT } from './emulatorConfig.js';

/**
 * Exports the dev entry in production mode and serves it on loopback. Resolves to `{ url, close }`.
 * Set BOWBALL_URL to use an app that is already running instead.
 */
export async function serveWebBuild() {
  if (process.env.BOWBALL_URL) return { url: process.env.BOWBALL_URL, close() {} };

  console.log('Exporting the web build…');
  const options = { cwd: import.meta.dirname, env: OFFLINE_ENVIRONMENT, preferLocal: true };
  await execa('expo', ['export', '--platform', 'web'], options);

  const server = createServer(sirv(path.join(import.meta.dirname, 'dist'), { etag: true }));
  await once(server.listen(0, EMULATOR_HOST), 'listening');
  return { url: `http://${EMULATOR_HOST}:${server.address().port}`, close: () => server.close() };
}
