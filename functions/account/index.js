export { createAccount } from './createAccount.js';
export { deleteAccount } from './deleteAccount.js';
export { defineSweepDeletions } from './sweepDeletions.js';
