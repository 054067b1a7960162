// Checks the two things that a release uploads: the functions directory and the phone bundles.
import { OFFLINE_ENVIRONMENT } from '../dev/emulatorConfig.js';
import { checkBundles } from './release/checkBundles.js';
import { checkFunctions } from './release/checkFunctions.js';

Object.assign(process.env, OFFLINE_ENVIRONMENT);

await checkFunctions();
await checkBundles();
