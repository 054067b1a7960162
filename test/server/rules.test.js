import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { EMULATOR_HOST, EMULATOR_PORTS, PROJECT_ID } from '../../dev/emulatorConfig.js';

// The SDK logs every refused write as an error.
setLogLevel('silent');

const OWNER_UID = randomUUID();
const OWNER_PATHS = [
  `users/${OWNER_UID}`,
  `users/${OWNER_UID}/records/profile`,
  `users/${OWNER_UID}/scans/scan`,
];
const SERVER_PATHS = ['deletions', 'purchases', 'appleTokens', 'unknown'].map(
  (name) => `${name}/${OWNER_UID}`,
);

const environment = await initializeTestEnvironment({
  projectId: `${PROJECT_ID}-rules`,
  firestore: {
    host: EMULATOR_HOST,
    port: EMULATOR_PORTS.firestore,
    rules: readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8'),
  },
});
await environment.withSecurityRulesDisabled(async (context) => {
  const firestore = context.firestore();
  await Promise.all(
    [...OWNER_PATHS, ...SERVER_PATHS].map((path) => firestore.doc(path).set({ uid: OWNER_UID })),
  );
});
after(() => environment.cleanup());

const CALLERS = [
  {
    name: 'a signed-out caller',
    firestore: environment.unauthenticatedContext().firestore(),
    readablePaths: [],
  },
  {
    name: 'another user',
    firestore: environment.authenticatedContext('other').firestore(),
    readablePaths: [],
  },
  {
    name: 'the owner',
    firestore: environment.authenticatedContext(OWNER_UID).firestore(),
    readablePaths: OWNER_PATHS,
  },
];

for (const { name, firestore, readablePaths } of CALLERS) {
  for (const path of [...OWNER_PATHS, ...SERVER_PATHS]) {
    const pathPattern = path.replace(OWNER_UID, '{uid}');
    const isReadable = readablePaths.includes(path);

    test(`${name} ${isReadable ? 'can' : 'cannot'} read ${pathPattern}`, async () => {
      await (isReadable ? assertSucceeds : assertFails)(firestore.doc(path).get());
    });

    test(`${name} cannot create, update or delete ${pathPattern}`, async () => {
      await assertFails(firestore.doc(`${path}-new`).set({ uid: OWNER_UID }));
      await assertFails(firestore.doc(path).update({ trialEndsAt: Number.MAX_SAFE_INTEGER }));
      await assertFails(firestore.doc(path).delete());
    });
  }

  test(`${name} cannot query across accounts`, async () => {
    await assertFails(firestore.collection('users').get());
    await assertFails(firestore.collectionGroup('records').get());
  });
}

test('a newcomer cannot create their own user document with an entitlement', async () => {
  const firestore = environment.authenticatedContext('newcomer').firestore();
  await assertFails(firestore.doc('users/newcomer').set({ entitlement: { period: 'yearly' } }));
});
