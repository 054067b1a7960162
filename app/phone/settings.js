/**
 * Reads the build's settings, and throws an error that names each missing variable.
 * Expo inlines a variable only where the source spells out `process.env.NAME`.
 */
export function readSettings() {
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_SIGN_IN_RELAY_URL: process.env.EXPO_PUBLIC_SIGN_IN_RELAY_URL,
    EXPO_PUBLIC_GOOGLE_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
    EXPO_PUBLIC_APPLE_SERVICES_ID: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
  };
  const missingNames = Object.keys(variables).filter((name) => !variables[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }

  return {
    firebase: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    signIn: {
      relayUrl: variables.EXPO_PUBLIC_SIGN_IN_RELAY_URL,
      clientIds: {
        google: variables.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
        apple: variables.EXPO_PUBLIC_APPLE_SERVICES_ID,
      },
    },
  };
}
