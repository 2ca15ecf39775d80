import { useRef } from 'react';
import { Image, Platform } from 'react-native';
import { useServices } from '../../context/ServicesContext.jsx';
import { fromLatLng } from '../../utils/viewport.js';

/** The stacking order of the markers. The position is beneath the tappable ones, so that it never takes their taps. */
export const MARKER_Z_INDEX = { position: 1, poi: 2, hazard: 3, pending: 4, selected: 5 };

// On iOS, react-native-maps loads `image` through the legacy bridge, which React Native no longer has, so the marker
// needs a child view. On Android, child views are clipped or blank.
const USES_CHILD_IMAGE = Platform.OS === 'ios';

/**
 * A marker that shows an entry of `MARKER_IMAGES`.
 * `onDragEnd(coordinate)` makes it draggable; other props go to react-native-maps' `Marker`.
 */
export function ImageMarker({ image, coordinate: { lat, lng }, label, onDragEnd, ...markerProps }) {
  const { Marker } = useServices().maps;
  const markerRef = useRef(null);
  return (
    <Marker
      ref={markerRef}
      coordinate={{ latitude: lat, longitude: lng }}
      image={USES_CHILD_IMAGE ? undefined : image.source}
      anchor={image.anchor}
      tracksViewChanges={false}
      accessibilityRole={markerProps.onPress ? 'button' : 'image'}
      accessibilityLabel={label}
      draggable={Boolean(onDragEnd)}
      onDragEnd={onDragEnd && ((event) => onDragEnd(fromLatLng(event.nativeEvent.coordinate)))}
      {...markerProps}
    >
      {USES_CHILD_IMAGE && <Image source={image.source} onLoad={() => markerRef.current?.redraw()} />}
    </Marker>
  );
}
