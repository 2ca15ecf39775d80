import { callFunction, createTestUser, getDocument } from '../../support/backend.js';
import { createSaveCouponRequest, createTestCoupon, redeemTestCoupon } from '../../support/coupons.js';

let moderator;

beforeEach(async () => {
  moderator = await createTestUser({ role: 'moderator' });
});

/** Calls `saveCoupon` and returns the stored coupon. */
async function saveCoupon(fields) {
  const { couponId } = await callFunction(moderator, 'saveCoupon', createSaveCouponRequest(fields));
  return getDocument(`coupons/${couponId}`);
}

describe('saveCoupon', () => {
  it('creates an active coupon', async () => {
    const coupon = await saveCoupon({ cost: '٥٠', stockDelta: 8, validUntil: '2099-03-31', timeZone: 'Asia/Baghdad' });

    expect(coupon).toMatchObject({ active: true, cost: 50, stock: 8, expiresAtMs: Date.parse('2099-03-31T21:00:00Z') });
  });

  it('keeps a sale made while the editor was open', async () => {
    const coupon = await createTestCoupon({ stock: 10 });
    await redeemTestCoupon(await createTestUser({ points: 50 }), coupon);

    expect(await saveCoupon({ couponId: coupon.id, stockDelta: 5 })).toMatchObject({ stock: 14, issuedCount: 1 });
  });

  it.each([5, 7])('applies only the last stockDelta of an edit sent with 5 and again with %i', async (stockDelta) => {
    const edit = { couponId: (await createTestCoupon({ stock: 10 })).id, editId: 'edit-1' };
    await saveCoupon({ ...edit, stockDelta: 5 });

    expect(await saveCoupon({ ...edit, stockDelta })).toMatchObject({ stock: 10 + stockDelta });
  });

  it('refuses to remove more than the stock', async () => {
    const coupon = await createTestCoupon({ stock: 3 });

    await expect(saveCoupon({ couponId: coupon.id, stockDelta: -4 })).rejects.toMatchObject({
      reason: 'negative_stock',
      details: { stock: 3 },
    });
  });

  it('refuses a new validUntil in the past', async () => {
    await expect(saveCoupon({ validUntil: '2020-01-01' })).rejects.toMatchObject({ reason: 'valid_until_past' });
  });

  it('removes a translation that was cleared', async () => {
    const coupon = await createTestCoupon({ title: { en: 'Wash', de: 'Wäsche' } });

    const { title } = await saveCoupon({ couponId: coupon.id, title: { en: 'Wash', de: '' } });

    expect(title).toEqual({ en: 'Wash' });
  });

  it('keeps a retired coupon retired', async () => {
    const coupon = await createTestCoupon({ active: false });

    expect(await saveCoupon({ couponId: coupon.id })).toMatchObject({ active: false });
  });

  it('leaves an issued redemption as it was bought', async () => {
    const coupon = await createTestCoupon();
    const { redemptionId } = await redeemTestCoupon(await createTestUser({ points: 50 }), coupon);
    const { title, terms, cost, validUntil } = coupon;

    await saveCoupon({ couponId: coupon.id, title: { en: 'New' }, terms: {}, cost: 90, validUntil: '2098-01-01' });

    expect(await getDocument(`redemptions/${redemptionId}`)).toMatchObject({ title, terms, cost, validUntil });
  });
});

describe('setCouponActive', () => {
  it.each([true, false])('sets active to %s', async (active) => {
    const coupon = await createTestCoupon({ active: !active });

    await callFunction(moderator, 'setCouponActive', { couponId: coupon.id, active });

    expect(await getDocument(`coupons/${coupon.id}`)).toMatchObject({ active });
  });
});
