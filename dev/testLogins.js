/** The accounts that `npm run dev` offers. A login without a `tier` has no account yet. */
export const TEST_LOGINS = [
  {
    subject: 'newcomer',
    email: 'newcomer@example.com',
    displayName: 'Newcomer',
    description: 'Starts at onboarding with an empty log',
  },
  {
    subject: 'free-rower',
    email: 'free@example.com',
    displayName: 'Free rower',
    description: 'Trial ended, 2 scans a week',
    tier: 'free',
  },
  {
    subject: 'pro-rower',
    email: 'pro@example.com',
    displayName: 'Pro rower',
    description: 'A season of sessions, plans and goals',
    tier: 'pro',
  },
];

/** The Auth emulator accepts unsigned JSON claims as a Google or Apple ID token. */
export function createTestIdToken({ subject, email }) {
  return JSON.stringify({ sub: subject, email, email_verified: true });
}
