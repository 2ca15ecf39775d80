import { Timestamp } from 'firebase-admin/firestore';
import { defineScheduledJob } from '../core/definitions.js';
import { readPages, writeBatch } from '../core/paging.js';
import { markHeatmapChange } from './markHeatmapChange.js';
import { recountTiles } from './recountTiles.js';

const PAGE_SIZE = 500;

async function markAgeingSubtiles(firestore, nowMs) {
  const query = firestore.collection('heatmapTiles').where('recountAt', '<=', Timestamp.fromMillis(nowMs));
  for await (const tiles of readPages(query.select('recountAt', 'scheduledRecounts'), PAGE_SIZE)) {
    const dueRecounts = tiles
      .flatMap((tile) => tile.get('scheduledRecounts'))
      .filter(({ dueAtMs }) => dueAtMs <= nowMs);
    await writeBatch(firestore, dueRecounts, (batch, { subtileId }) =>
      markHeatmapChange(batch, { firestore, geohash: subtileId }),
    );
  }
}

/** A change is deleted only after its tile and that tile's ancestors are written, so the next run repeats a failed one. */
async function recountChangedTiles(firestore, nowMs) {
  for await (const changes of readPages(firestore.collection('heatmapChanges').orderBy('subtileId'), PAGE_SIZE)) {
    const subtileIds = [...new Set(changes.map((change) => change.get('subtileId')))];
    await recountTiles(firestore, subtileIds, nowMs);
    await writeBatch(firestore, changes, (batch, change) => batch.delete(change.ref));
  }
}

export const updateHeatmap = defineScheduledJob({
  schedule: 'every 5 minutes',
  // One run at a time: an overlapping run could overwrite a tile with an older count.
  options: { maxInstances: 1, concurrency: 1, memory: '1GiB', timeoutSeconds: 280 },
  async handler({ firestore, clock }) {
    const nowMs = clock.getNowMs();
    await markAgeingSubtiles(firestore, nowMs);
    await recountChangedTiles(firestore, nowMs);
  },
});
