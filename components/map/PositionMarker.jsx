import { useTranslation } from 'react-i18next';
import { MARKER_IMAGES } from '../../assets/markers/index.js';
import { usePosition } from '../../context/PositionContext.jsx';
import { ImageMarker, MARKER_Z_INDEX } from './ImageMarker.jsx';

/** The user's position. It subscribes by itself, so that a position update renders no other marker. */
export function PositionMarker() {
  const { t } = useTranslation();
  const position = usePosition();
  if (!position) return null;
  return (
    <ImageMarker
      image={MARKER_IMAGES.location.position}
      coordinate={position}
      zIndex={MARKER_Z_INDEX.position}
      label={t('map.ownPosition')}
      tappable={false}
    />
  );
}
