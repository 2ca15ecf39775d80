import { CODE_ALPHABET, redemptionCodeSchema } from '../../../functions/src/domain/redemptionCodes.js';
import { generateCode } from '../../../functions/src/rewards/generateCode.js';

it.each(['0O', '1IL', '2Z', '5S', '6G', '8B', 'UV'])('uses at most one of the similar characters %s', (characters) => {
  expect([...characters].filter((character) => CODE_ALPHABET.includes(character)).length).toBeLessThanOrEqual(1);
});

it('parses every generated code to itself', () => {
  const codes = Array.from({ length: 200 }, generateCode);

  expect(codes.map((code) => redemptionCodeSchema.parse(code))).toEqual(codes);
});

it.each([
  '7k3m92qdx4tb',
  ' 7K3M 92QD X4TB\n',
  '٧K٣M-٩٢QD-X٤TB',
  '۷K۳M-۹۲QD-X۴TB',
  '7K3M–92QD—X4TB',
  '\u20667K3M-92QD-X4TB\u2069',
])('parses %j', (text) => {
  expect(redemptionCodeSchema.parse(text)).toBe('7K3M-92QD-X4TB');
});

it.each([
  ['', 'couponInput.codeLength'],
  ['7K3M-92QD', 'couponInput.codeLength'],
  ['7K3M-92QD-X4T0', 'couponInput.codeCharacters'],
])('names the cause when it rejects %j', (text, expectedMessage) => {
  expect(redemptionCodeSchema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
});
