import { useIsOnline } from '../context/ConnectivityContext.jsx';
import { addPartnerPois } from '../utils/partnerPois.js';
import { getPoiTiles } from '../utils/poiTiles.js';
import { useAvailableCoupons } from './useAvailableCoupons.js';
import { usePoiLayerSettings } from './usePoiLayerSettings.js';
import { usePoiTiles } from './usePoiTiles.js';

/** At this zoom a phone shows a district: at most 12 tiles. */
export const MIN_POI_ZOOM = 14.5;

function getStatus({ tiles, entries, error, isOnline }) {
  if (tiles.length === 0) return 'hidden';
  if (entries.length < tiles.length) {
    if (!isOnline) return 'offline';
    return error ? 'error' : 'loading';
  }
  if (entries.every((entry) => entry.isOutsideCoverage)) return 'outside_coverage';
  return entries.some((entry) => entry.isTruncated) ? 'truncated' : 'ready';
}

function selectLayerPois(entries, coupons, hiddenCategories) {
  const pois = entries.flatMap((entry) => entry.pois).filter((poi) => !hiddenCategories.includes(poi.category));
  return addPartnerPois(pois, hiddenCategories.includes('partner') ? [] : coupons);
}

/** Returns the `pois` and partner branches that the map draws around `viewport`, with the layer's `status`. */
export function useVisiblePois({ bounds, zoom }) {
  const { isLoaded, isEnabled, hiddenCategories } = usePoiLayerSettings();
  const coupons = useAvailableCoupons();
  const isOnline = useIsOnline();
  const isVisible = isLoaded && isEnabled && zoom >= MIN_POI_ZOOM;
  const tiles = isVisible ? getPoiTiles(bounds) : [];
  const { entries, error, retry } = usePoiTiles(tiles);
  const pois = isVisible ? selectLayerPois(entries, coupons, hiddenCategories) : [];
  return { pois, status: getStatus({ tiles, entries, error, isOnline }), retry };
}
