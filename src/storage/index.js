export { openAccountStorage } from './accountStorage.js';
export { readUnarchivedContents, writeArchivedIds } from './archivedIds.js';
export { readCurrentUser, removeCurrentUser, writeCurrentUser } from './currentUser.js';
export { eraseAccountData, finishPendingErasure } from './erasure.js';
export { getAccountKeys } from './keys.js';
export { migrateStorage } from './migrations.js';
