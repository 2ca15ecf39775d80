const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Joins the truthy `details` with dots. Each is isolated, so an Arabic name does not reorder the number beside it. */
export function joinDetails(details) {
  return details
    .filter(Boolean)
    .map((detail) => FIRST_STRONG_ISOLATE + detail + POP_DIRECTIONAL_ISOLATE)
    .join(' · ');
}
