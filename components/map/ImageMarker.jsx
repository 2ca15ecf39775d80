import { useServices } from '../../context/ServicesContext.jsx';
import { fromLatLng } from '../../utils/viewport.js';

/** The stacking order of the markers. The position is beneath the tappable ones, so that it never takes their taps. */
export const MARKER_Z_INDEX = { position: 1, poi: 2, hazard: 3, pending: 4, selected: 5 };

/**
 * A marker that shows an entry of `MARKER_IMAGES`. It has no child views, which Android clips or leaves blank.
 * `onDragEnd(coordinate)` makes it draggable; other props go to react-native-maps' `Marker`.
 */
export function ImageMarker({ image, coordinate: { lat, lng }, label, onDragEnd, ...markerProps }) {
  const { Marker } = useServices().maps;
  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      image={image.source}
      anchor={image.anchor}
      tracksViewChanges={false}
      accessibilityRole={markerProps.onPress ? 'button' : 'image'}
      accessibilityLabel={label}
      draggable={Boolean(onDragEnd)}
      onDragEnd={onDragEnd && ((event) => onDragEnd(fromLatLng(event.nativeEvent.coordinate)))}
      {...markerProps}
    />
  );
}
