export { createMemoryKeyValueStore } from './memoryKeyValueStore.js';
export { createMemoryServer } from './memoryServer.js';
export { createSignedInPhone, createTestPhone, waitUntilIdle } from './testPhone.js';
export {
  createPhonePair,
  createPhoneWithUnsyncedSession,
  delayNextReply,
  listSessionNotes,
  loseNextReply,
  saveSession,
  simulateFullDisk,
  syncPhones,
} from './scenarios.js';
