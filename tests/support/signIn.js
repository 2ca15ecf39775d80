import { randomUUID } from 'node:crypto';
import { backend, callFunction } from './backend.js';

/** All tests share one Auth project, so each needs an address of its own. */
export function createTestEmail() {
  return `${randomUUID()}@example.test`;
}

/** Returns the code in the newest mail to `email`. */
export async function readSignInCode(email) {
  const mails = await backend.getMails();
  return mails.findLast((mail) => mail.to === email).text.match(/\d{6}/)[0];
}

/** Requests a code for `email`, and returns the input of `verifySignInCode`. */
export async function requestChallenge(email, language = 'en') {
  const { challengeId } = await callFunction(null, 'requestSignInCode', { email, language });
  return { challengeId, code: await readSignInCode(email) };
}

export function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}
