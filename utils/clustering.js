import Supercluster from 'supercluster';
import { getDistanceM } from '../functions/src/domain/geometry.js';
import { compareIds } from './compareIds.js';
import { MAX_ZOOM } from './viewport.js';

/**
 * The cluster radius in points and the marker limit of each layer. With the position and the selection, the map mounts
 * at most 150 markers; `areaCounts` replaces `reports`.
 */
export const CLUSTER_LAYERS = {
  reports: { radius: 48, maxMarkerCount: 88 },
  areaCounts: { radius: 48, maxMarkerCount: 88, getItemCount: (cell) => cell.activeCount },
  pois: { radius: 44, maxMarkerCount: 50 },
  pending: { radius: 8, maxMarkerCount: 10 },
};

/** Markers this close overlap at `MAX_ZOOM`. */
const OVERLAP_DISTANCE_M = 8;
const TILE_SIZE = 256;

/** Indexes `items` (`{ id, lat, lng }`) for one of `CLUSTER_LAYERS`. */
export function createClusterIndex(items, { radius, maxMarkerCount, getItemCount = () => 1 }) {
  const supercluster = new Supercluster({
    radius,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
    reduce(cluster, { count }) {
      cluster.count += count;
    },
  }).load(
    items.map((item) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
      properties: { item, count: getItemCount(item) },
    })),
  );

  function createMarker({ geometry, properties: { item, count, cluster_id: clusterId } }) {
    const [lng, lat] = geometry.coordinates;
    return { id: item.id, item, count, lat, lng, clusterId, isCluster: clusterId !== undefined };
  }

  return {
    /**
     * Returns `[{ id, item, count, lat, lng, isCluster }]`, where a cluster has the `id` and `item` of one member.
     * They are sorted by `id`, because react-native-maps needs stable keys in a stable order.
     */
    getMarkers({ bounds: { south, west, north, east }, zoom }) {
      const getFeatures = (clusterZoom) => supercluster.getClusters([west, south, east, north], clusterZoom);
      let clusterZoom = Math.floor(zoom);
      while (clusterZoom > 0 && getFeatures(clusterZoom).length > maxMarkerCount) clusterZoom -= 1;
      return getFeatures(clusterZoom).map(createMarker).sort(compareIds);
    },

    getItems({ isCluster, clusterId, item }) {
      return isCluster ? supercluster.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.item) : [item];
    },

    /** Returns the zoom at which a marker splits, or null when no zoom splits it. */
    getExpansionZoom({ isCluster, clusterId }) {
      const zoom = isCluster ? supercluster.getClusterExpansionZoom(clusterId) : Infinity;
      return zoom <= MAX_ZOOM ? zoom : null;
    },
  };
}

/** Returns the map selection for a tap on `tappedItems`: one report or POI, or the list of all that share the spot. */
export function getTapSelection(tappedItems, { reports, pois }) {
  const isOverlapping = (item) =>
    tappedItems.some((tappedItem) => getDistanceM(tappedItem, item) <= OVERLAP_DISTANCE_M);
  const list = {
    type: 'list',
    coordinate: tappedItems[0],
    reports: reports.filter(isOverlapping),
    pois: pois.filter(isOverlapping),
  };
  if (list.reports.length + list.pois.length > 1) return list;
  if (list.pois.length === 1) return { type: 'poi', poi: list.pois[0] };
  // A marker outlasts its item by a moment, so a tap can find nothing.
  return list.reports.length === 1 ? { type: 'report', reportId: list.reports[0].id } : null;
}
