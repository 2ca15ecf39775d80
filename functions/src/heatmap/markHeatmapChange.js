/** The geohash length of a subtile, the unit of a recount: one of the 32 parts of a finest tile, about 1 km wide. */
const SUBTILE_PRECISION = 6;

export function getSubtileId(geohash) {
  return geohash.slice(0, SUBTILE_PRECISION);
}

/**
 * Queues the subtile that contains `geohash` for the next recount. Call it when a report is created, is deleted or
 * changes its status. Each call creates its own document, so concurrent submissions never contend.
 *
 * @param writer A transaction or a write batch.
 */
export function markHeatmapChange(writer, { firestore, geohash }) {
  writer.create(firestore.collection('heatmapChanges').doc(), { subtileId: getSubtileId(geohash) });
}
