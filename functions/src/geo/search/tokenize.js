import { normalizeDigits } from '../../domain/text.js';

/** Each key stands for the letters that people type in its place, on Arabic, Kurdish, Persian or Latin keyboards. */
const EQUIVALENT_LETTERS = {
  ss: 'ß',
  i: 'ı',
  ا: 'ٱ',
  ب: 'پ',
  ج: 'چ',
  ر: 'ڕ',
  ز: 'ژ',
  ف: 'ڤ',
  ك: 'کگ',
  ل: 'ڵ',
  ه: 'ةەھہ',
  و: 'ۆ',
  ي: 'ىیێ',
};
const BASE_LETTERS = new Map(
  Object.entries(EQUIVALENT_LETTERS).flatMap(([base, variants]) => [...variants].map((variant) => [variant, base])),
);
const VARIANT_LETTERS = new RegExp(`[${[...BASE_LETTERS.keys()].join('')}]`, 'g');
/** Diacritics (NFKD also separates a hamza from its carrier), invisible controls, hamza, tatweel and apostrophes. */
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}ءـ'’]/gu;
const UMLAUT_DIGRAPH = /([aou])e+/g;
const STREET_ABBREVIATION = /str(?!\p{L})/gu;
const JOINED_ABD = /(?<!\p{L})عبد(?=ال)/gu;
const ARABIC_ARTICLE = /^(?:ال|لل)(?=..)/;

/**
 * Splits a name or query into words of letters or of digits. Spelling variants of a word give the same result.
 * Regions store these words, so a change here needs a new `REGION_FORMAT_VERSION`.
 */
export function tokenizeText(text) {
  const normalizedText = normalizeDigits(text.normalize('NFKD').toLowerCase())
    .replace(IGNORED_CHARACTERS, '')
    .replace(VARIANT_LETTERS, (letter) => BASE_LETTERS.get(letter))
    .replace(UMLAUT_DIGRAPH, '$1')
    .replace(STREET_ABBREVIATION, 'strasse')
    .replace(JOINED_ABD, '$& ');
  return normalizedText.match(/\p{L}+|\d+/gu) ?? [];
}

export function isNumber(word) {
  return /^\d+$/.test(word);
}

export function removeArticle(word) {
  return word.replace(ARABIC_ARTICLE, '');
}

/** Joins words so that spacing does not matter ("Voß Straße", "Voßstraße"). Numbers stay apart: 61-73 is not 617-3. */
export function joinWords(words) {
  return words.map((word) => (isNumber(word) ? `${word}.` : word)).join('');
}
