export { requestSignInCode } from './requestSignInCode.js';
export { verifySignInCode } from './verifySignInCode.js';
