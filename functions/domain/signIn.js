/** The only address to which the sign-in relay redirects. Its scheme is registered in app.config.js. */
export const SIGN_IN_RETURN_URL = 'bowball://sign-in';
