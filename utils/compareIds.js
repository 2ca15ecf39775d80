/** Orders records by `id`. The native map needs its markers in a stable order. */
export function compareIds(first, second) {
  return first.id < second.id ? -1 : 1;
}
