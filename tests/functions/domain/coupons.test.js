import { getLocalizedText, getRedemptionError, getRedemptionStatus } from '../../../functions/src/domain/coupons.js';

const NOW_MS = 1000;
const COUPON = { id: 'wash', active: true, cost: 50, stock: 1, perUserLimit: 1, expiresAtMs: NOW_MS + 1 };

describe('getLocalizedText', () => {
  it.each([
    ['the requested language', { de: 'Wäsche', en: 'Wash' }, 'Wäsche'],
    ['English when the language is missing', { ar: 'غسيل', en: 'Wash' }, 'Wash'],
    ['any language when English is missing too', { tr: 'Yıkama' }, 'Yıkama'],
    ['an empty string when there is no text', {}, ''],
  ])('returns %s', (_description, textByLanguage, expectedText) => {
    expect(getLocalizedText(textByLanguage, 'de')).toBe(expectedText);
  });
});

describe('getRedemptionError', () => {
  function getError({ coupon, ...overrides }) {
    return getRedemptionError({
      coupon: { ...COUPON, ...coupon },
      points: 50,
      redemptions: [],
      nowMs: NOW_MS,
      ...overrides,
    });
  }

  it('allows a balance that equals the cost', () => {
    expect(getError({})).toBeNull();
  });

  it.each([
    ['coupon_retired', { coupon: { active: false } }],
    ['coupon_expired', { coupon: { expiresAtMs: NOW_MS } }],
    ['out_of_stock', { coupon: { stock: 0 } }],
    ['user_limit_reached', { redemptions: [{ couponId: 'wash', status: 'used' }] }],
    ['cost_changed', { expectedCost: 40 }],
  ])('reports %s before insufficient_points', (expectedReason, overrides) => {
    expect(getError({ ...overrides, points: 0 })).toBe(expectedReason);
  });

  it('reports insufficient_points one point below the cost', () => {
    expect(getError({ points: 49 })).toBe('insufficient_points');
  });

  it.each([
    ['a cancelled code', { couponId: 'wash', status: 'cancelled' }],
    ['a code of another coupon', { couponId: 'tyres', status: 'ready' }],
  ])('does not count %s towards the limit', (_description, redemption) => {
    expect(getError({ redemptions: [redemption] })).toBeNull();
  });
});

describe('getRedemptionStatus', () => {
  it.each([
    ['ready', 'expired'],
    ['used', 'used'],
    ['cancelled', 'cancelled'],
  ])('reports a %s code as %s after its expiry', (status, expectedStatus) => {
    expect(getRedemptionStatus({ status, expiresAtMs: NOW_MS }, NOW_MS)).toBe(expectedStatus);
  });
});
