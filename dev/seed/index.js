export { emulatorAdmin } from './emulatorAdmin.js';
export { signInToEmulator } from './emulatorUser.js';
export { seedAccount } from './seedAccount.js';
export { seedTestLogins } from './seedTestLogins.js';
