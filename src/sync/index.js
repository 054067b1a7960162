export { createAccountManager } from './accountManager.js';
