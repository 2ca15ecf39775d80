import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MARKER_IMAGES } from '../../assets/markers/index.js';
import { useMapStore } from '../../context/MapContext.jsx';
import { useOutboxItems } from '../../context/OutboxContext.jsx';
import { CLUSTER_LAYERS } from '../../utils/clustering.js';
import { MAX_ZOOM } from '../../utils/viewport.js';
import { ClusterLayer } from './ClusterLayer.jsx';
import { CountMarker } from './CountMarker.jsx';
import { HazardMarker } from './HazardMarker.jsx';
import { ImageMarker, MARKER_Z_INDEX } from './ImageMarker.jsx';

const AREA_ZOOM_STEP = 2.5;

/** The pins and clusters of `reports`. The report of `selectedId` has its own marker. */
export function ReportLayer({ reports, selectedId, onZoomTo, onSelect }) {
  function renderMarker(marker, onPress) {
    if (marker.isCluster) return <CountMarker type="report" cluster={marker} onPress={onPress} />;
    if (marker.id === selectedId) return null;
    return <HazardMarker category={marker.item.category} coordinate={marker.item} onPress={onPress} />;
  }
  return (
    <ClusterLayer
      items={reports}
      layer={CLUSTER_LAYERS.reports}
      renderMarker={renderMarker}
      onZoomTo={onZoomTo}
      onSelect={onSelect}
    />
  );
}

/** The number of active reports per area, from heat map `cells`. A press zooms toward the area's pins. */
export function AreaCountLayer({ cells, onZoomTo }) {
  const mapStore = useMapStore();

  function zoomToArea(marker) {
    onZoomTo(marker, Math.min(mapStore.getState().viewport.zoom + AREA_ZOOM_STEP, MAX_ZOOM));
  }

  const renderMarker = (marker) => <CountMarker type="report" cluster={marker} onPress={() => zoomToArea(marker)} />;
  return <ClusterLayer items={cells} layer={CLUSTER_LAYERS.areaCounts} renderMarker={renderMarker} />;
}

/** The user's unsent reports in `categories`. A press opens the Outbox. */
export function PendingReportLayer({ categories }) {
  const { t } = useTranslation();
  const pendingReports = useOutboxItems()
    .filter(({ payload }) => categories.includes(payload.category))
    .map(({ id, payload }) => ({ id, ...payload }));

  function renderMarker({ item }) {
    return (
      <ImageMarker
        image={MARKER_IMAGES.pendingHazard[item.category]}
        coordinate={item}
        zIndex={MARKER_Z_INDEX.pending}
        label={t('map.pendingMarker', { category: t(`hazard.${item.category}`) })}
        onPress={() => router.navigate('/settings/outbox')}
      />
    );
  }
  return <ClusterLayer items={pendingReports} layer={CLUSTER_LAYERS.pending} renderMarker={renderMarker} />;
}
