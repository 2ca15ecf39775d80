import { backend, importServerModule } from '../../support/backend.js';

const LIMIT = { name: 'test', subject: 'subject', maxEventCount: 2, windowMs: 1000 };

async function attemptEvent(nowMs) {
  const { readRateLimit } = await importServerModule('functions/src/core/rateLimit.js');
  const { firestore } = backend;
  return backend.runTransaction(async (transaction) => {
    const rateLimit = await readRateLimit(transaction, { ...LIMIT, firestore, nowMs });
    if (rateLimit.retryAfterMs === 0) rateLimit.recordEvent();
    return rateLimit.retryAfterMs;
  });
}

it('reports the time until the oldest event leaves the window', async () => {
  await attemptEvent(0);
  await attemptEvent(400);

  expect(await attemptEvent(900)).toBe(100);
});

it('allows an event once the oldest has left the window', async () => {
  await attemptEvent(0);
  await attemptEvent(400);

  expect(await attemptEvent(1000)).toBe(0);
});
