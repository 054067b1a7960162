import { signOut } from '#shared/state';
import { createMemoryServer, createSignedInPhone, waitUntilIdle } from '../sync/index.js';
import { ACTIONS } from './actions.js';
import { createFaultyNetwork } from './faults.js';
import { PHONE_COUNT } from './historyArbitrary.js';
import {
  assertHoldsNoRecordsOf,
  assertMatchesServer,
  assertServerMatchesLedger,
  assertShowsOnlyOwnSessions,
} from './invariants.js';

const FIRST_UID = 'person0-0';
const STEP_DURATION_MS = 700;

/** Plays one history and asserts the invariants. `timers` is node:test's enabled mock of setTimeout. */
export async function runHistory({ steps, callFaults }, timers) {
  const world = await createWorld(callFaults);
  for (const [stepIndex, step] of steps.entries()) {
    world.server.time += STEP_DURATION_MS;
    timers.tick(STEP_DURATION_MS);
    await runStep({ ...step, stepIndex }, world);
    world.phones.forEach(assertShowsOnlyOwnSessions);
  }

  await removeFaults(world);
  // Checked before any further sign-out, which would reset the cursor and hide a skipped record.
  await assertConvergence(world);
  for (const uid of world.ledger.uids) {
    // Signing in uploads the unsynced records that a phone has kept hidden for this account.
    for (const phone of world.phones) await phone.signIn(uid);
    await assertConvergence(world);
    await assertServerMatchesLedger(world, uid);
    for (const phone of world.phones) {
      await phone.dispatch(signOut());
      assertHoldsNoRecordsOf(phone, uid);
    }
  }
}

async function createWorld(callFaults) {
  const server = createMemoryServer();
  const network = createFaultyNetwork(callFaults);
  const phones = [];
  while (phones.length < PHONE_COUNT) phones.push(await createSignedInPhone({ server, uid: FIRST_UID }));
  for (const phone of phones) phone.interceptCall = network.interceptCall;

  const ledger = {
    uids: new Set([FIRST_UID]),
    deletedUids: server.deletedUids,
    confirmedSaves: [],
    deleteRequestedIds: new Set(),
    replacedVersions: new Set(),
    importedVersions: new Set(),
  };
  return { server, network, phones, ledger };
}

async function runStep(step, world) {
  // Not awaited: an action can fail, which the user is told, or never finish because of a crash.
  Promise.resolve(ACTIONS[step.action](world.phones[step.phoneIndex], step, world)).catch(() => {});
  if (step.microtaskCount === null) await waitUntilIdle();
  for (let count = 0; count < step.microtaskCount; count += 1) await null;
}

async function removeFaults({ phones, network }) {
  for (const phone of phones) Object.assign(phone, { interceptCall: null, beforeStorageAccess: null });
  // A delayed reply is registered only after its request has been handled.
  await waitUntilIdle();
  network.releaseAllCalls();
  await waitUntilIdle();
}

/** After every phone has pushed and then pulled, each one's memory and disk equal the server's copy. */
async function assertConvergence({ phones }) {
  for (const phone of phones) await phone.setOnline(true);
  for (const phone of phones) {
    await phone.setOnline(true);
    await assertMatchesServer(phone);
    phone.isOnline = false;
    await phone.restart();
    await assertMatchesServer(phone);
    phone.isOnline = true;
  }
}
