import { TILE_PRECISIONS } from '../domain/heatmap.js';

/**
 * Queues the tile that contains `geohash` for the next recount. Call it when a report is created, is deleted or changes
 * its status. Each call creates its own document, so concurrent submissions never contend.
 *
 * @param writer A transaction or a write batch.
 */
export function markHeatmapChange(writer, { firestore, geohash }) {
  writer.create(firestore.collection('heatmapChanges').doc(), { tileId: geohash.slice(0, TILE_PRECISIONS[0]) });
}
