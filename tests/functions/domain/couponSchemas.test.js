import fc from 'fast-check';
import { COUPON_LIMITS, couponInputSchema } from '../../../functions/src/domain/couponSchemas.js';
import { LANGUAGES } from '../../../functions/src/domain/languages.js';

const TYPED_INPUT = {
  title: { en: ' Free car wash ', de: '' },
  terms: { en: '' },
  partner: 'Test Car Wash',
  category: 'car_wash',
  cost: '50',
  stockDelta: '',
  perUserLimit: '',
  validUntil: '2027-03-31',
  timeZone: 'Asia/Baghdad',
  branches: [{ name: 'Karrada', lat: 33.3, lng: 44.4 }],
};

function parseInput(fields) {
  return couponInputSchema.safeParse({ ...TYPED_INPUT, ...fields });
}

it.each(['٥٠', '۵۰', ' 50 ', '+50', '\u200f50'])('parses the cost %j as 50', (cost) => {
  expect(parseInput({ cost }).data.cost).toBe(50);
});

it('parses any stock delta as each supported language formats it', () => {
  const { maxStockDelta } = COUPON_LIMITS;
  fc.assert(
    fc.property(
      fc.integer({ min: -maxStockDelta, max: maxStockDelta }),
      fc.constantFrom(...LANGUAGES),
      (stockDelta, { locale }) => {
        expect(parseInput({ stockDelta: stockDelta.toLocaleString(locale) }).data.stockDelta).toBe(stockDelta);
      },
    ),
  );
});

it('parses blank optional fields as absent', () => {
  const { title, terms, stockDelta, perUserLimit } = parseInput({}).data;

  expect({ title, terms, stockDelta, perUserLimit }).toEqual({
    title: { en: 'Free car wash' },
    terms: {},
    stockDelta: 0,
    perUserLimit: null,
  });
});

it('trims the time zone', () => {
  expect(parseInput({ timeZone: 'Asia/Baghdad ' }).data.timeZone).toBe('Asia/Baghdad');
});

it('accepts its own output', () => {
  const { data } = parseInput({ perUserLimit: '2' });

  expect(couponInputSchema.parse(data)).toEqual(data);
});

it.each([
  [{ cost: '' }, 'cost'],
  [{ cost: '0' }, 'cost'],
  [{ cost: '12.5' }, 'cost'],
  [{ cost: '1e3' }, 'cost'],
  [{ cost: '100001' }, 'cost'],
  [{ stockDelta: 'ten' }, 'stockDelta'],
  [{ perUserLimit: '0' }, 'perUserLimit'],
  [{ title: { en: ' ' } }, 'titleRequired'],
  [{ title: { en: 'x'.repeat(61) } }, 'titleTooLong'],
  [{ partner: ' ' }, 'partnerRequired'],
  [{ validUntil: '2027-02-30' }, 'validUntil'],
  [{ timeZone: 'Asia/Nowhere' }, 'timeZone'],
  [{ branches: [{ name: '', lat: 0, lng: 0 }] }, 'branchName'],
  [{ branches: Array(COUPON_LIMITS.maxBranchCount + 1).fill({}) }, 'tooManyBranches'],
])('rejects %j with couponInput.%s', (fields, expectedKey) => {
  expect(parseInput(fields).error.issues[0].message).toBe(`couponInput.${expectedKey}`);
});
