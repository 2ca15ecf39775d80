import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { createRefusal } from '../core/refusals.js';

const OPTIONAL_FIELD_DEFAULTS = { terms: {}, category: 'partner', branches: [], timeZone: 'UTC' };

/** Returns the first instant after the day `validUntil` in `timeZone`. */
export function calculateExpiresAtMs({ validUntil, timeZone }) {
  const lastDay = parseISO(validUntil, { in: tz(timeZone) });
  return startOfDay(addDays(lastDay, 1)).getTime();
}

/** The stored `expiresAtMs` is a copy for phones, which do no time zone arithmetic. `validUntil` decides a sale. */
export function parseCouponSnapshot(snapshot) {
  const coupon = { ...OPTIONAL_FIELD_DEFAULTS, ...snapshot.data(), id: snapshot.id };
  return { ...coupon, expiresAtMs: calculateExpiresAtMs(coupon) };
}

export function createCouponNotFoundRefusal(couponId) {
  return createRefusal('not-found', 'coupon_not_found', `No coupon has couponId "${couponId}"`);
}
