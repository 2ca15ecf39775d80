import { randomUUID } from 'node:crypto';
import { callFunctionWithRetry, createTestUser, getDocument, getPoints, listDocuments } from '../../support/backend.js';
import { createRedeemRequest, createTestCoupon, redeemTestCoupon } from '../../support/coupons.js';

function createUsers(userCount) {
  return Promise.all(Array.from({ length: userCount }, () => createTestUser({ points: 50 })));
}

/** Sends each `[user, functionName, data]` at once, and returns the responses and the refusal reasons. */
async function callConcurrently(calls) {
  const results = await Promise.allSettled(calls.map((call) => callFunctionWithRetry(...call)));
  return {
    responses: results.filter(({ status }) => status === 'fulfilled').map(({ value }) => value),
    reasons: results
      .filter(({ status }) => status === 'rejected')
      .map(({ reason: error }) => error.reason ?? error.code),
  };
}

function redeemConcurrently(users, coupon) {
  return callConcurrently(users.map((user) => [user, 'redeemCoupon', createRedeemRequest(coupon)]));
}

it.each([
  { stock: 1, userCount: 10 },
  { stock: 10, userCount: 50 },
])('sells exactly a stock of $stock to $userCount simultaneous users', async ({ stock, userCount }) => {
  const coupon = await createTestCoupon({ cost: 50, stock });

  const { responses, reasons } = await redeemConcurrently(await createUsers(userCount), coupon);

  expect(reasons).toEqual(Array(userCount - stock).fill('out_of_stock'));
  expect(new Set(responses.map(({ code }) => code)).size).toBe(stock);
  expect(await listDocuments('pointsEntries')).toHaveLength(stock);
  expect((await listDocuments('users')).filter(({ points }) => points === 0)).toHaveLength(stock);
  expect(await getDocument(`coupons/${coupon.id}`)).toMatchObject({ stock: 0, issuedCount: stock });
});

it('accepts one of two simultaneous 50-point redemptions on a balance of 50', async () => {
  const user = await createTestUser({ points: 50 });
  const coupons = [await createTestCoupon({ cost: 50 }), await createTestCoupon({ cost: 50 })];

  const { reasons } = await callConcurrently(
    coupons.map((coupon) => [user, 'redeemCoupon', createRedeemRequest(coupon)]),
  );

  expect(reasons).toEqual(['insufficient_points']);
  expect(await listDocuments('redemptions')).toHaveLength(1);
});

it('accepts one of two simultaneous redemptions under a per-user limit of 1', async () => {
  const user = await createTestUser({ points: 100 });

  const { reasons } = await redeemConcurrently([user, user], await createTestCoupon({ perUserLimit: 1 }));

  expect(reasons).toEqual(['user_limit_reached']);
});

it('accepts one of two simultaneous uses of a code', async () => {
  const user = await createTestUser({ points: 50 });
  const { redemptionId } = await redeemTestCoupon(user, await createTestCoupon());
  const createCall = () => [user, 'markRedemptionUsed', { redemptionId, requestId: randomUUID() }];

  const { reasons } = await callConcurrently([createCall(), createCall()]);

  expect(reasons).toEqual(['code_already_used']);
});

it('refunds once for two simultaneous cancellations', async () => {
  const user = await createTestUser({ points: 50 });
  const { code } = await redeemTestCoupon(user, await createTestCoupon({ cost: 50 }));
  const call = [await createTestUser({ role: 'moderator' }), 'cancelCode', { code }];

  await callConcurrently([call, call]);

  expect(await getPoints(user)).toBe(50);
});
