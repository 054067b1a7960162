import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from './createFunctions.js';
import { createLiveIdentityProviders } from './signIn/index.js';

const app = initializeApp();

export const { createAccount, deleteAccount, exchangeSignInCode, signInRelay, sweepDeletions, syncRecords } =
  createFunctions({
    auth: getAuth(app),
    firestore: getFirestore(app),
    clock: { now: () => Date.now() },
    identityProviders: createLiveIdentityProviders(),
  });
