const ARABIC_AND_PERSIAN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Replaces Arabic-Indic and Persian digits with ASCII digits. Both Unicode ranges start at a multiple of 16. */
export function normalizeDigits(text) {
  return text.replace(ARABIC_AND_PERSIAN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Removes the invisible bidirectional control characters that text pasted from a right-to-left context carries. */
export function removeDirectionMarks(text) {
  return text.replace(DIRECTION_MARKS, '');
}
