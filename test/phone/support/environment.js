import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

/** Gives a test value to each variable in .env.example. */
export function applyExampleEnvironment() {
  for (const name of Object.keys(parseEnv(readFileSync('.env.example', 'utf8')))) {
    Object.assign(process.env, { [name]: `test-${name}` });
  }
}
