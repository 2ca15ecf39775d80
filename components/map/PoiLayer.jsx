import { useTranslation } from 'react-i18next';
import { MARKER_IMAGES } from '../../assets/markers/index.js';
import { CLUSTER_LAYERS } from '../../utils/clustering.js';
import { ClusterLayer } from './ClusterLayer.jsx';
import { CountMarker } from './CountMarker.jsx';
import { ImageMarker, MARKER_Z_INDEX } from './ImageMarker.jsx';
import { PinMarker } from './PinMarker.jsx';

/** The square of a POI, or the plain pin for a search result, which has no category. */
export function PoiMarker({ poi, isSelected = false, onPress }) {
  const { t } = useTranslation();
  const imageName = poi.isPartner ? 'partner' : poi.category;
  if (!imageName) return <PinMarker coordinate={poi} label={poi.name} />;
  return (
    <ImageMarker
      image={(isSelected ? MARKER_IMAGES.selectedPoi : MARKER_IMAGES.poi)[imageName]}
      coordinate={poi}
      zIndex={isSelected ? MARKER_Z_INDEX.selected : MARKER_Z_INDEX.poi}
      label={poi.name ?? t(`poi.${imageName}`)}
      onPress={onPress}
    />
  );
}

/** The markers and clusters of `pois`. The POI of `selectedId` has its own marker. */
export function PoiLayer({ pois, selectedId, onZoomTo, onSelect }) {
  function renderMarker(marker, onPress) {
    if (marker.isCluster) return <CountMarker type="poi" cluster={marker} onPress={onPress} />;
    return marker.id === selectedId ? null : <PoiMarker poi={marker.item} onPress={onPress} />;
  }
  return (
    <ClusterLayer
      items={pois}
      layer={CLUSTER_LAYERS.pois}
      renderMarker={renderMarker}
      onZoomTo={onZoomTo}
      onSelect={onSelect}
    />
  );
}
