export { clearPushToken } from './clearPushToken.js';
export { registerPushToken } from './registerPushToken.js';
