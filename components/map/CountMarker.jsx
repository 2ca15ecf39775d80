import { useTranslation } from 'react-i18next';
import { MARKER_IMAGES } from '../../assets/markers/index.js';
import { getClusterBucket } from '../../utils/clusterBuckets.js';
import { ImageMarker, MARKER_Z_INDEX } from './ImageMarker.jsx';

const STYLES_BY_TYPE = {
  report: { images: MARKER_IMAGES.hazardCluster, zIndex: MARKER_Z_INDEX.hazard, labelKey: 'map.reportCount' },
  poi: { images: MARKER_IMAGES.poiCluster, zIndex: MARKER_Z_INDEX.poi, labelKey: 'map.poiCount' },
};

/** The marker of a `cluster` (`{ lat, lng, count }`) of `type` `report` or `poi`. */
export function CountMarker({ type, cluster, onPress }) {
  const { t } = useTranslation();
  const { images, zIndex, labelKey } = STYLES_BY_TYPE[type];
  const image = images[getClusterBucket(cluster.count).minCount];
  const label = t(labelKey, { count: cluster.count });
  return <ImageMarker image={image} coordinate={cluster} zIndex={zIndex} label={label} onPress={onPress} />;
}
