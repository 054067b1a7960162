import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

export function initializeFirebase(options) {
  const app = initializeApp(options);
  return {
    // On React Native the default persistence is in memory, which signs the user out at every restart.
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    functions: getFunctions(app),
  };
}
