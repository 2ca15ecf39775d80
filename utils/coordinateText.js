/** Formats a coordinate as every map app parses it: ASCII digits and a decimal point, in any language. */
export function formatCoordinate({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Keeps the order of `text` inside right-to-left text. For display only: the result contains direction marks. */
export function isolateLeftToRight(text) {
  return `\u2066${text}\u2069`;
}
