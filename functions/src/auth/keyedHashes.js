import { createHmac } from 'node:crypto';

// Codes, e-mail addresses and IP addresses are few enough to enumerate, so an unkeyed hash would not hide them.
function createKeyedHash(secret, text) {
  return createHmac('sha256', secret).update(text).digest('hex');
}

export function hashSignInCode(secret, { challengeId, code }) {
  return createKeyedHash(secret, `code:${challengeId}:${code}`);
}

export function hashEmail(secret, email) {
  return createKeyedHash(secret, `email:${email}`);
}

export function hashIpAddress(secret, ipAddress) {
  return createKeyedHash(secret, `ip:${ipAddress}`);
}
