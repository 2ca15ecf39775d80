import { useTranslation } from 'react-i18next';
import { MARKER_IMAGES } from '../../assets/markers/index.js';
import { ImageMarker, MARKER_Z_INDEX } from './ImageMarker.jsx';

/** The teardrop of a hazard `category`, larger when `isSelected`. Other props go to `ImageMarker`. */
export function HazardMarker({ category, isSelected = false, ...markerProps }) {
  const { t } = useTranslation();
  return (
    <ImageMarker
      image={(isSelected ? MARKER_IMAGES.selectedHazard : MARKER_IMAGES.hazard)[category]}
      zIndex={isSelected ? MARKER_Z_INDEX.selected : MARKER_Z_INDEX.hazard}
      label={t('map.hazardMarker', { category: t(`hazard.${category}`) })}
      {...markerProps}
    />
  );
}
