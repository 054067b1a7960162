import * as logger from 'firebase-functions/logger';

// Keyed by Apple's user id, because the token arrives before the Firebase user exists.
function getAppleTokenRef(firestore, appleUserId) {
  return firestore.collection('appleTokens').doc(appleUserId);
}

/** The refresh token is stored only so that it can be revoked when the account is deleted. */
export async function storeAppleToken(firestore, appleUserId, refreshToken) {
  await getAppleTokenRef(firestore, appleUserId).set({ refreshToken });
}

async function findAppleUserId(auth, uid) {
  const { users } = await auth.getUsers([{ uid }]);
  return users[0]?.providerData.find(({ providerId }) => providerId === 'apple.com')?.uid;
}

/**
 * Revokes and deletes the Apple token of `uid`, if there is one. Call it before deleting the Auth user.
 * A failure at Apple is logged, not thrown, so that it cannot block an account deletion.
 */
export async function revokeAppleToken({ auth, firestore, identityProviders }, uid) {
  const appleUserId = await findAppleUserId(auth, uid);
  if (!appleUserId) return;
  const snapshot = await getAppleTokenRef(firestore, appleUserId).get();
  if (!snapshot.exists) return;

  try {
    await identityProviders.createClients().apple.revokeToken(snapshot.get('refreshToken'));
  } catch (error) {
    logger.error('Revoking the Apple token failed.', error);
  }
  await snapshot.ref.delete();
}
