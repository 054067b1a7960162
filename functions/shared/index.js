export { assertNotDeleted, runAccountTransaction } from './accountGuards.js';
export { defineCallable } from './defineCallable.js';
export { getAccountRefs, getDeletionMarkers } from './paths.js';
