import { createInProcessFunctions } from '../../../dev/seed/inProcessFunctions.js';
import { getAccountRefs } from '../../../functions/shared/index.js';
import { createMemoryFirestore } from './memoryFirestore.js';

const START_TIME = Date.parse('2026-05-11T08:00:00Z');

function copyAsJson(value) {
  return JSON.parse(JSON.stringify(value));
}

/** The real account and sync functions on an in-memory Firestore. Tests advance `server.time`. */
export function createMemoryServer() {
  const firestore = createMemoryFirestore();
  const callInProcess = createInProcessFunctions({
    firestore,
    auth: { getUsers: async () => ({ users: [] }), deleteUser: async (uid) => server.deletedUids.add(uid) },
    clock: { now: () => server.time },
  });

  const server = {
    time: START_TIME,
    deletedUids: new Set(),
    operationCounts: firestore.operationCounts,
    async callFunction(tokenUid, name, data) {
      server.time += 1;
      return copyAsJson(await callInProcess(tokenUid, name, copyAsJson(data)));
    },
    /** Includes tombstones. */
    async listRecords(uid) {
      const { docs } = await getAccountRefs(firestore, uid).records.get();
      return docs.map((snapshot) => snapshot.data().record);
    },
  };
  return server;
}
