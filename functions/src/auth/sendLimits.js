import { millisecondsInHour } from 'date-fns/constants';
import { readRateLimit } from '../core/rateLimit.js';
import { CODE_RESEND_INTERVAL_MS } from '../domain/signIn.js';
import { hashEmail, hashIpAddress } from './keyedHashes.js';

const MAX_HOURLY_SEND_COUNT_PER_EMAIL = 5;

/** High, because a mobile carrier puts thousands of phones behind one address. */
const MAX_HOURLY_SEND_COUNT_PER_IP_ADDRESS = 200;

/** Reads every rate limit that one sign-in mail counts against. */
export function readSendLimits(transaction, { email, ipAddress, nowMs }, { firestore, signInCodeSecret }) {
  const emailHash = hashEmail(signInCodeSecret, email);
  const limits = [
    { name: 'signInResend', subject: emailHash, maxEventCount: 1, windowMs: CODE_RESEND_INTERVAL_MS },
    {
      name: 'signInEmail',
      subject: emailHash,
      maxEventCount: MAX_HOURLY_SEND_COUNT_PER_EMAIL,
      windowMs: millisecondsInHour,
    },
    {
      name: 'signInIpAddress',
      subject: hashIpAddress(signInCodeSecret, ipAddress),
      maxEventCount: MAX_HOURLY_SEND_COUNT_PER_IP_ADDRESS,
      windowMs: millisecondsInHour,
    },
  ];
  return Promise.all(limits.map((limit) => readRateLimit(transaction, { firestore, nowMs, ...limit })));
}
