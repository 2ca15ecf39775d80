/** Formats a coordinate as every map app parses it: ASCII digits and a decimal point, in any language. */
export function formatCoordinate({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Keeps the order of `text` inside right-to-left text. For display only: the result contains direction marks. */
export function isolateLeftToRight(text) {
  return `\u2066${text}\u2069`;
}

/** Returns the `address` of a location for display, or its coordinates when it has none. */
export function getLocationText({ address, lat, lng }) {
  return address ?? isolateLeftToRight(formatCoordinate({ lat, lng }));
}
