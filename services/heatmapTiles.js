import { doc, onSnapshot } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';

const LOADING_TILE = { status: 'loading', cells: [] };
const STATUS_PRIORITY = ['error', 'loading', 'offline'];

/**
 * Creates a store of `{ cells, status }` for the tiles passed to `setTileIds`. Each tile has its own listener, so a pan
 * reads only the tiles that enter the view. The previous cells stay until all of the new tiles have answered.
 */
export function createHeatmapStore(firestore) {
  const subscriptions = new Map();

  return createStore((setState) => {
    function publishTiles() {
      const tiles = Array.from(subscriptions.values(), (subscription) => subscription.tile);
      const status = STATUS_PRIORITY.find((candidate) => tiles.some((tile) => tile.status === candidate)) ?? 'ready';
      setState(status === 'loading' ? { status } : { status, cells: tiles.flatMap((tile) => tile.cells) });
    }

    function subscribeToTile(tileId) {
      function setTile(tile) {
        subscriptions.get(tileId).tile = tile;
        publishTiles();
      }
      const unsubscribe = onSnapshot(
        doc(firestore, 'heatmapTiles', tileId),
        { includeMetadataChanges: true },
        (snapshot) =>
          setTile({ status: snapshot.metadata.fromCache ? 'offline' : 'ready', cells: snapshot.get('cells') ?? [] }),
        () => setTile({ status: 'error', cells: [] }),
      );
      subscriptions.set(tileId, { tile: LOADING_TILE, unsubscribe });
    }

    /** Listens to exactly `tileIds`, and restarts the listeners that have failed. */
    function setTileIds(tileIds) {
      for (const [tileId, { tile, unsubscribe }] of subscriptions) {
        if (tileIds.includes(tileId) && tile.status !== 'error') continue;
        unsubscribe();
        subscriptions.delete(tileId);
      }
      tileIds.filter((tileId) => !subscriptions.has(tileId)).forEach(subscribeToTile);
      publishTiles();
    }

    return { cells: [], status: 'loading', setTileIds };
  });
}
