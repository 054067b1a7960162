import { z } from 'zod';

// Offsets are kept in Firestore because the emulator runs each function in its own process.
function getOffsetRef(firestore, uid) {
  return firestore.collection('devClocks').doc(uid);
}

/** A clock with one offset for each uid, so that concurrent tests do not affect each other. */
export function createDevClock(firestore) {
  return {
    async now(uid) {
      const offsetMs = uid ? (await getOffsetRef(firestore, uid).get()).get('offsetMs') : 0;
      return Date.now() + (offsetMs ?? 0);
    },
  };
}

export const setDevClock = {
  options: {},
  inputFields: { offsetMs: z.int() },
  async handler({ services, uid }, { offsetMs }) {
    await getOffsetRef(services.firestore, uid).set({ offsetMs });
  },
};
