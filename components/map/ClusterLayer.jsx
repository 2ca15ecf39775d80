import { Fragment } from 'react';
import { useDebounce } from 'use-debounce';
import { useMapState } from '../../context/MapContext.jsx';
import { createClusterIndex } from '../../utils/clustering.js';
import { MAX_ZOOM } from '../../utils/viewport.js';

/** Android's map can crash when markers are removed in rapid succession. */
const UPDATE_INTERVAL_MS = 150;

function VisibleMarkers({ clusterIndex, renderMarker, onZoomTo, onSelect }) {
  const viewport = useMapState((state) => state.viewport);

  function handlePress(marker) {
    const expansionZoom = clusterIndex.getExpansionZoom(marker);
    if (expansionZoom === null || viewport.zoom >= MAX_ZOOM) onSelect(clusterIndex.getItems(marker));
    // The marker limit can keep a cluster whole beyond its expansion zoom.
    else onZoomTo(marker, Math.min(Math.max(expansionZoom, viewport.zoom + 1), MAX_ZOOM));
  }

  return clusterIndex
    .getMarkers(viewport)
    .map((marker) => <Fragment key={marker.id}>{renderMarker(marker, () => handlePress(marker))}</Fragment>);
}

/**
 * Clusters `items` as one of `CLUSTER_LAYERS`, and draws those in the viewport with `renderMarker(marker, onPress)`.
 * A press calls `onZoomTo(coordinate, zoom)` for a cluster that can split, and otherwise `onSelect(items)`.
 * The viewport is read one component down, so that a pan does not rebuild the index.
 */
export function ClusterLayer({ items, layer, ...markerProps }) {
  const [debouncedItems] = useDebounce(items, UPDATE_INTERVAL_MS, { leading: true, maxWait: UPDATE_INTERVAL_MS });
  return <VisibleMarkers clusterIndex={createClusterIndex(debouncedItems, layer)} {...markerProps} />;
}
