export { createMemoryKeyValueStore } from './memoryKeyValueStore.js';
export { createMemoryServer } from './memoryServer.js';
export { createSignedInPhone, createTestPhone, waitUntilIdle } from './testPhone.js';
