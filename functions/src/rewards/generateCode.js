import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH, formatCode } from '../domain/redemptionCodes.js';

export function generateCode() {
  const characters = Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]);
  return formatCode(characters.join(''));
}
