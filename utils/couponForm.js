import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { COUPON_LIMITS } from '../functions/src/domain/couponSchemas.js';
import { LANGUAGE_CODES } from '../functions/src/domain/languages.js';

const DEFAULT_VALIDITY_MONTHS = 3;

function fillLanguages(textByLanguage) {
  return Object.fromEntries(LANGUAGE_CODES.map((code) => [code, textByLanguage[code] ?? '']));
}

export function createBlankCoupon({ nowMs, timeZone }) {
  const validUntil = formatISO(addMonths(nowMs, DEFAULT_VALIDITY_MONTHS), { representation: 'date' });
  return { title: {}, terms: {}, partner: '', category: 'partner', validUntil, timeZone, branches: [] };
}

/** Returns the editor's initial values: the input of `couponInputSchema`, with numbers as text. */
export function createCouponFormValues(coupon) {
  return {
    title: fillLanguages(coupon.title),
    terms: fillLanguages(coupon.terms),
    partner: coupon.partner,
    category: coupon.category,
    cost: String(coupon.cost ?? ''),
    stockDelta: '',
    perUserLimit: String(coupon.perUserLimit ?? ''),
    validUntil: coupon.validUntil,
    timeZone: coupon.timeZone,
    branches: coupon.branches,
  };
}

/** Returns the text of a react-hook-form error. A schema message is a translation key; a refusal is already text. */
export function getFieldErrorText(error, t) {
  if (!error?.message) return undefined;
  return error.type === 'refusal' ? error.message : t(error.message, COUPON_LIMITS);
}
