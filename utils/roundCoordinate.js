/** Rounds to about 100 m, for requests that do not need the exact position and can then share a response. */
export function roundCoordinate({ lat, lng }) {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}
