import { defineSecret, defineString } from 'firebase-functions/params';
import { createAppleClient, createGoogleClient } from './oauthClients.js';

/**
 * Declares the deployment's sign-in parameters. The Firebase CLI prompts for each declared parameter
 * that has no value, so only the release entry point calls this.
 */
export function createLiveIdentityProviders() {
  const relayUrl = defineString('SIGN_IN_RELAY_URL');
  const googleClientId = defineString('GOOGLE_CLIENT_ID');
  const googleClientSecret = defineSecret('GOOGLE_CLIENT_SECRET');
  const appleServicesId = defineString('APPLE_SERVICES_ID');
  const appleTeamId = defineString('APPLE_TEAM_ID');
  const appleKeyId = defineString('APPLE_KEY_ID');
  const applePrivateKey = defineSecret('APPLE_PRIVATE_KEY');

  return {
    secrets: [googleClientSecret, applePrivateKey],
    // Parameter values can be read only while a function is running.
    createClients: () => ({
      google: createGoogleClient({
        origin: 'https://oauth2.googleapis.com',
        clientId: googleClientId.value(),
        clientSecret: googleClientSecret.value(),
        redirectUri: relayUrl.value(),
      }),
      apple: createAppleClient({
        origin: 'https://appleid.apple.com',
        clientId: appleServicesId.value(),
        teamId: appleTeamId.value(),
        keyId: appleKeyId.value(),
        privateKey: applePrivateKey.value(),
        redirectUri: relayUrl.value(),
      }),
    }),
  };
}
