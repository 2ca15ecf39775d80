import useSWR from 'swr';
import { useShallow } from 'zustand/react/shallow';
import { useIsOnline } from '../context/ConnectivityContext.jsx';
import { useLanguage } from '../context/LanguageContext.jsx';
import { usePoiCacheState, usePoiRequests } from '../context/PoiCacheContext.jsx';
import { getPoiTileAt } from '../utils/poiTiles.js';

/** Loads `tiles`, and returns the cache `entries` that exist for them so far. */
export function usePoiTiles(tiles) {
  const { language } = useLanguage();
  const { loadTile } = usePoiRequests();
  const canRequest = useIsOnline() && tiles.length > 0;
  const tileKeys = tiles.map((tile) => tile.key);
  const loadTiles = () => Promise.all(tiles.map((tile) => loadTile(tile, language))).then(() => true);
  const { error, mutate } = useSWR(canRequest && ['poiTiles', language, ...tileKeys], loadTiles);
  const entries = usePoiCacheState(useShallow((state) => state.entries.filter(({ key }) => tileKeys.includes(key))));
  return { entries, error, retry: () => mutate() };
}

/** Returns `poi` with the gazetteer's current hours and contacts, which a branch or a recent search lacks. */
export function usePoiDetails(poi) {
  const { entries } = usePoiTiles(poi.category ? [getPoiTileAt(poi)] : []);
  const tilePoi = entries[0]?.pois.find(({ id }) => id === poi.id);
  return tilePoi?.fetchedAtMs > (poi.fetchedAtMs ?? 0) ? { ...poi, ...tilePoi, name: tilePoi.name ?? poi.name } : poi;
}
