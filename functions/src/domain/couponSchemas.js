import { z } from 'zod';
import { coordinateSchema, createBoundedArraySchema, languageSchema } from './commonSchemas.js';
import { normalizeDigits, removeDirectionMarks } from './text.js';

// Each message is a translation key that interpolates COUPON_LIMITS.

export const COUPON_LIMITS = {
  maxTitleLength: 60,
  maxTermsLength: 500,
  maxPartnerLength: 60,
  maxCost: 100_000,
  maxStockDelta: 100_000,
  maxPerUserLimit: 100,
  maxBranchCount: 30,
};

/** Selects the coupon's icon: a POI category, or `partner` for any other business. */
export const COUPON_CATEGORIES = [
  'partner',
  'fuel',
  'charging',
  'car_repair',
  'tyres',
  'car_wash',
  'parking',
  'pharmacy',
];

const MAX_BRANCH_TEXT_LENGTH = 300;
const TYPED_INTEGER = /^[+-]?(\d+|[1-9]\d{0,2}([\s.,\u066c]\d{3})+)$/;

/** Converts typed text such as `٥٠`, `+5` or `1.000` to a number, and blank text to null. Other values pass through. */
function parseTypedInteger(value) {
  if (typeof value !== 'string') return value;
  const text = normalizeDigits(removeDirectionMarks(value))
    .replace(/[\u2212\u2013]/, '-')
    .trim();
  if (text === '') return null;
  return TYPED_INTEGER.test(text) ? Number(text.replace(/[^\d-]/g, '')) : value;
}

function createIntegerSchema(min, max, message) {
  return z.int(message).min(min, message).max(max, message);
}

function removeBlankTexts(textByLanguage) {
  return Object.fromEntries(Object.entries(textByLanguage).filter(([, text]) => text));
}

function createLocalizedTextSchema(maxLength, message) {
  return z
    .partialRecord(languageSchema, z.string().trim().max(maxLength, message).nullish())
    .transform(removeBlankTexts);
}

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const branchTextSchema = z.string().trim().max(MAX_BRANCH_TEXT_LENGTH, 'couponInput.branchName');

const branchSchema = coordinateSchema.extend({
  name: branchTextSchema.min(1, 'couponInput.branchName'),
  address: branchTextSchema.nullable().default(null),
  poiId: branchTextSchema.nullable().default(null),
});

const { maxTitleLength, maxTermsLength, maxPartnerLength, maxCost, maxStockDelta, maxPerUserLimit, maxBranchCount } =
  COUPON_LIMITS;

const costSchema = createIntegerSchema(1, maxCost, 'couponInput.cost');
const perUserLimitSchema = createIntegerSchema(1, maxPerUserLimit, 'couponInput.perUserLimit').nullable().default(null);
const stockDeltaSchema = createIntegerSchema(-maxStockDelta, maxStockDelta, 'couponInput.stockDelta')
  .nullable()
  .transform((stockDelta) => stockDelta ?? 0);

/** The coupon editor's fields. It accepts typed text and its own output, so the form and `saveCoupon` both use it. */
export const couponInputSchema = z.object({
  title: createLocalizedTextSchema(maxTitleLength, 'couponInput.titleTooLong').refine(
    (title) => Object.keys(title).length > 0,
    'couponInput.titleRequired',
  ),
  terms: createLocalizedTextSchema(maxTermsLength, 'couponInput.termsTooLong'),
  partner: z.string().trim().min(1, 'couponInput.partnerRequired').max(maxPartnerLength, 'couponInput.partnerTooLong'),
  category: z.enum(COUPON_CATEGORIES),
  cost: z.preprocess(parseTypedInteger, costSchema),
  stockDelta: z.preprocess(parseTypedInteger, stockDeltaSchema),
  perUserLimit: z.preprocess(parseTypedInteger, perUserLimitSchema),
  validUntil: z.iso.date('couponInput.validUntil'),
  timeZone: z.string().trim().refine(isTimeZone, 'couponInput.timeZone'),
  branches: createBoundedArraySchema(branchSchema, maxBranchCount, 'couponInput.tooManyBranches'),
});
