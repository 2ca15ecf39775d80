import { useServices } from '../../context/ServicesContext.jsx';
import { toLatLng } from '../../utils/viewport.js';

/** A line through `coordinates` (`{ lat, lng }`). Other props go to react-native-maps' `Polyline`. */
export function MapPolyline({ coordinates, ...polylineProps }) {
  const { Polyline } = useServices().maps;
  return (
    <Polyline
      coordinates={coordinates.map(toLatLng)}
      lineCap="round"
      lineJoin="round"
      tappable={Boolean(polylineProps.onPress)}
      {...polylineProps}
    />
  );
}
