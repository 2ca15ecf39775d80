import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext.jsx';
import { createHeatmapStore } from '../services/heatmapTiles.js';
import { getCoveringTileIds, selectHeatmapCells } from '../utils/heatmapTiles.js';

/**
 * Returns the live heat weights and active report counts of `categories` in and around `bounds`; `null` reads nothing.
 * `cells` is `[{ id, lat, lng, weight, activeCount }]`, and `status` is `loading`, `ready`, `offline` or `error`.
 */
export function useHeatmapCells(bounds, categories) {
  const { backend } = useServices();
  const [store] = useState(() => createHeatmapStore(backend.firestore));
  const cells = useStore(store, (state) => state.cells);
  const status = useStore(store, (state) => state.status);
  const setTileIds = useStore(store, (state) => state.setTileIds);

  useEffect(() => setTileIds(bounds ? getCoveringTileIds(bounds) : []), [setTileIds, bounds]);
  useEffect(() => () => setTileIds([]), [setTileIds]);

  return { cells: selectHeatmapCells(cells, categories), status, retry: () => setTileIds(getCoveringTileIds(bounds)) };
}
