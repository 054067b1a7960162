export { createAccountManager } from './accountManager.js';
export { yieldToEventLoop } from './yieldToEventLoop.js';
