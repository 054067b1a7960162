import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createConnectivity } from './connectivity.js';

const MAX_IDLE_WAIT_MS = 1000;

function waitForIdle() {
  return new Promise((resolve) => requestIdleCallback(resolve, { timeout: MAX_IDLE_WAIT_MS }));
}

/** The services that every entry point uses unchanged. */
export function createCommonServices() {
  return {
    keyValueStore: AsyncStorage,
    createId: randomUUID,
    connectivity: createConnectivity(),
    waitForIdle,
  };
}
