import { MARKER_IMAGES } from '../../assets/markers/index.js';
import { ImageMarker, MARKER_Z_INDEX } from './ImageMarker.jsx';

/** The plain pin of a chosen location. Its props go to `ImageMarker`. */
export function PinMarker(markerProps) {
  return <ImageMarker image={MARKER_IMAGES.location.pin} zIndex={MARKER_Z_INDEX.selected} {...markerProps} />;
}
