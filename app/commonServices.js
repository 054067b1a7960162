import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createConnectivity } from './connectivity.js';

/** The services that every entry point uses unchanged. */
export function createCommonServices() {
  return { keyValueStore: AsyncStorage, createId: randomUUID, connectivity: createConnectivity() };
}
