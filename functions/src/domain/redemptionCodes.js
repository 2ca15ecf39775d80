import { z } from 'zod';
import { normalizeDigits } from './text.js';

/** Omits 0, O, 1, I, L, 5 and S, and keeps one character each of 2/Z, 6/G, 8/B and U/V. */
export const CODE_ALPHABET = '234679ABCDEFHJKMNPQRTVWXY';
export const CODE_LENGTH = 12;

const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]*$`);
const SEPARATORS = /[\s\p{Pd}\p{Cf}._]/gu;

/** Groups the characters of a code in fours: `7K3M-92QD-X4TB`. */
export function formatCode(characters) {
  return characters.match(/.{4}/g).join('-');
}

/** Parses a typed or scanned code in any case, spacing or digits to its stored form. Messages are translation keys. */
export const redemptionCodeSchema = z
  .string('couponInput.codeLength')
  .overwrite((text) => normalizeDigits(text).replace(SEPARATORS, '').toUpperCase())
  .length(CODE_LENGTH, 'couponInput.codeLength')
  .regex(CODE_PATTERN, 'couponInput.codeCharacters')
  .transform(formatCode);

export const codeLookupSchema = z.object({ code: redemptionCodeSchema });
