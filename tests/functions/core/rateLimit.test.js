import { backend, importServerModule } from '../../support/backend.js';

const LIMIT = { name: 'test', subject: 'subject', maxEventCount: 2, windowMs: 1000 };

/** Records an event when the limit allows it, and returns the refusal or null. */
async function attemptEvent(nowMs) {
  const { readRateLimit } = await importServerModule('functions/src/core/rateLimit.js');
  const { firestore } = backend;
  return backend.runTransaction(async (transaction) => {
    const rateLimit = await readRateLimit(transaction, { ...LIMIT, firestore, nowMs });
    if (!rateLimit.refusal) rateLimit.recordEvent();
    return rateLimit.refusal;
  });
}

it('refuses an event until the oldest event leaves the window', async () => {
  await attemptEvent(0);
  await attemptEvent(400);

  expect(await attemptEvent(900)).toMatchObject({ details: { reason: 'rate_limited', retryAfterMs: 100 } });
});

it('allows an event once the oldest has left the window', async () => {
  await attemptEvent(0);
  await attemptEvent(400);

  expect(await attemptEvent(1000)).toBeNull();
});
