export { revokeAppleToken } from './appleTokens.js';
export { defineExchangeSignInCode } from './exchangeSignInCode.js';
export { createLiveIdentityProviders } from './liveIdentityProviders.js';
export { defineSignInRelay } from './signInRelay.js';
