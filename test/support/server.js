import { randomUUID } from 'node:crypto';
import { emulatorAdmin, seedAccount, signInToEmulator } from '../../dev/seed/index.js';
import { getAccountRefs } from '../../functions/shared/index.js';

export { emulatorAdmin };

/**
 * Signs in a new Auth user who has no account yet. `call(name, data)` calls the Functions emulator
 * with that user's token, and `refs` are the account's Firestore references.
 */
export async function signInTestUser() {
  const subject = randomUUID();
  const login = { subject, email: `${subject}@example.com` };
  const { uid, backend } = await signInToEmulator(login);
  return {
    uid,
    login,
    backend,
    refs: getAccountRefs(emulatorAdmin.firestore, uid),
    call: (name, data) => backend.callFunction(name, { uid, timeZone: 'UTC', ...data }),
  };
}

/** Like `signInTestUser`, with an account. `seedOptions` are those of `seedAccount`. */
export async function createTestAccount(seedOptions) {
  const user = await signInTestUser();
  await seedAccount({ ...user.login, ...seedOptions });
  return user;
}
