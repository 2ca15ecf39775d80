import { randomUUID } from 'node:crypto';
import { backend, callFunction, createTestUser, getDocument, getPoints } from '../../support/backend.js';
import { createTestCoupon, redeemTestCoupon } from '../../support/coupons.js';

const NOW_MS = Date.parse('2027-03-01T10:00:00Z');

let owner, moderator, coupon, redemptionId, code;

beforeEach(async () => {
  backend.clock.setNowMs(NOW_MS);
  [owner, moderator] = await Promise.all([createTestUser({ points: 50 }), createTestUser({ role: 'moderator' })]);
  coupon = await createTestCoupon({ cost: 50, stock: 10 });
  ({ redemptionId, code } = await redeemTestCoupon(owner, coupon));
});

function markUsedAsOwner(requestId = randomUUID()) {
  return callFunction(owner, 'markRedemptionUsed', { redemptionId, requestId });
}

function markUsedAsModerator(requestId = randomUUID()) {
  return callFunction(moderator, 'markCodeUsed', { code, requestId });
}

function cancelCode() {
  return callFunction(moderator, 'cancelCode', { code });
}

describe.each([
  ['markRedemptionUsed', markUsedAsOwner],
  ['markCodeUsed', markUsedAsModerator],
])('%s', (_functionName, markUsed) => {
  it('answers a retry with the time of the first attempt', async () => {
    await markUsed('request-1');
    backend.clock.advanceMs(60_000);

    expect(await markUsed('request-1')).toMatchObject({ status: 'used', usedAtMs: NOW_MS });
  });

  it('counts a retried use once', async () => {
    await markUsed('request-1');

    await markUsed('request-1');

    expect(await getDocument(`coupons/${coupon.id}`)).toMatchObject({ usedCount: 1 });
  });

  it('refuses a second use and reports the time of the first', async () => {
    await markUsedAsOwner();

    await expect(markUsed()).rejects.toMatchObject({ reason: 'code_already_used', details: { usedAtMs: NOW_MS } });
  });
});

describe('using a code', () => {
  it('is refused after its expiry', async () => {
    backend.clock.setNowMs(coupon.expiresAtMs);

    await expect(markUsedAsOwner()).rejects.toMatchObject({ reason: 'code_expired' });
  });

  it('is refused after its cancellation', async () => {
    await cancelCode();

    await expect(markUsedAsOwner()).rejects.toMatchObject({ reason: 'code_cancelled' });
  });

  it('is refused for another user', async () => {
    const response = callFunction(await createTestUser(), 'markRedemptionUsed', {
      redemptionId,
      requestId: randomUUID(),
    });

    await expect(response).rejects.toMatchObject({ reason: 'code_not_found' });
  });

  it('succeeds after its coupon is retired', async () => {
    await callFunction(moderator, 'setCouponActive', { couponId: coupon.id, active: false });

    expect(await markUsedAsOwner()).toMatchObject({ status: 'used' });
  });
});

describe('checkCode', () => {
  it('finds a code typed in lower case with spaces', async () => {
    const summary = await callFunction(moderator, 'checkCode', { code: code.toLowerCase().replaceAll('-', ' ') });

    expect(summary).toMatchObject({ code, status: 'ready', title: coupon.title, createdAtMs: NOW_MS });
  });

  it("omits the owner's uid", async () => {
    expect(JSON.stringify(await callFunction(moderator, 'checkCode', { code }))).not.toContain(owner.uid);
  });
});

describe('cancelCode', () => {
  it('refunds once when the request is retried', async () => {
    await cancelCode();
    await cancelCode();

    expect(await getPoints(owner)).toBe(50);
  });

  it('refunds the cost that was paid, not the current one', async () => {
    await backend.firestore.doc(`coupons/${coupon.id}`).update({ cost: 500 });

    await cancelCode();

    expect(await getPoints(owner)).toBe(50);
  });

  it('returns the unit to stock', async () => {
    await cancelCode();

    expect(await getDocument(`coupons/${coupon.id}`)).toMatchObject({ stock: 10, issuedCount: 0 });
  });

  it('refuses a used code', async () => {
    await markUsedAsOwner();

    await expect(cancelCode()).rejects.toMatchObject({ reason: 'code_already_used' });
  });
});
