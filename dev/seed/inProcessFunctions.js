import { createAccount, deleteAccount } from '../../functions/account/index.js';
import { defineCallable } from '../../functions/shared/index.js';
import { syncRecords } from '../../functions/sync/index.js';

/** Returns `callFunction(tokenUid, name, data)`, which runs an account or sync function without HTTP. */
export function createInProcessFunctions(services) {
  const allServices = { identityProviders: { secrets: [], createClients: () => ({}) }, ...services };
  const callables = {
    createAccount: defineCallable(allServices, createAccount),
    deleteAccount: defineCallable(allServices, deleteAccount),
    syncRecords: defineCallable(allServices, syncRecords),
  };
  return function callFunction(tokenUid, name, data) {
    const auth = tokenUid && { uid: tokenUid };
    return callables[name].run({ auth, data: { uid: tokenUid, timeZone: 'UTC', ...data } });
  };
}
