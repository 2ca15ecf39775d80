import { randomUUID } from 'node:crypto';
import { backend, callFunction, createTimestamp, importServerModule } from './backend.js';

const COUPON_FIELDS = {
  title: { en: 'Free car wash' },
  terms: { en: 'One wash per code' },
  partner: 'Test Car Wash',
  category: 'car_wash',
  cost: 50,
  perUserLimit: null,
  validUntil: '2099-03-31',
  timeZone: 'Asia/Baghdad',
  branches: [],
};

/** Writes an active coupon; `fields` override the defaults. Returns its fields and `id`. */
export async function createTestCoupon(fields = {}) {
  const { calculateExpiresAtMs } = await importServerModule('functions/src/rewards/couponDocuments.js');
  const createdAt = await createTimestamp(backend.clock.getNowMs());
  const coupon = { ...COUPON_FIELDS, active: true, stock: 10, issuedCount: 0, usedCount: 0, createdAt, ...fields };
  const document = { ...coupon, expiresAtMs: calculateExpiresAtMs(coupon) };
  const { id } = await backend.firestore.collection('coupons').add(document);
  return { id, ...document };
}

export function createSaveCouponRequest(fields = {}) {
  return { ...COUPON_FIELDS, couponId: randomUUID(), editId: randomUUID(), stockDelta: 10, ...fields };
}

export function createRedeemRequest(coupon) {
  return { redemptionId: randomUUID(), couponId: coupon.id, expectedCost: coupon.cost };
}

/** Redeems `coupon` as `user` through the callable, and returns `{ redemptionId, code }`. */
export async function redeemTestCoupon(user, coupon) {
  const request = createRedeemRequest(coupon);
  const { code } = await callFunction(user, 'redeemCoupon', request);
  return { redemptionId: request.redemptionId, code };
}
