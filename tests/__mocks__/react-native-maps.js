import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Platform, View } from 'react-native';
import { fromLatLng, getCameraRegion, TYPICAL_PHONE_SIZE } from '../../utils/viewport.js';

/** Receives the props of every render of a `Marker`. */
export const markerRenderSpy = jest.fn();

function assertLatLng(latLng, name) {
  if (!Number.isFinite(latLng?.latitude) || !Number.isFinite(latLng?.longitude)) {
    throw new Error(`${name} must have a finite latitude and longitude, received ${JSON.stringify(latLng)}`);
  }
}

/** Moves its camera without animation. `tests/support/map.js` reads and drives it through the host view's props. */
export default function MapView({ ref, initialCamera, mapPadding, children, ...props }) {
  const [{ camera, isGesture }, setCameraState] = useState({ camera: initialCamera, isGesture: false });
  const [fittedCoordinates, setFittedCoordinates] = useState(null);
  assertLatLng(camera.center, 'camera.center');
  const width = TYPICAL_PHONE_SIZE.width - mapPadding.left - mapPadding.right;
  const height = TYPICAL_PHONE_SIZE.height - mapPadding.top - mapPadding.bottom;

  function moveCamera(cameraFields, details = { isGesture: false }) {
    setCameraState((state) => ({ camera: { ...state.camera, ...cameraFields }, ...details }));
  }

  useImperativeHandle(ref, () => ({
    // The native commands receive JSON, which drops undefined fields.
    setCamera: (cameraFields) => moveCamera(JSON.parse(JSON.stringify(cameraFields))),
    animateCamera: (cameraFields) => moveCamera(JSON.parse(JSON.stringify(cameraFields))),
    fitToCoordinates(coordinates) {
      if (coordinates.length === 0) throw new Error('fitToCoordinates requires at least one coordinate');
      coordinates.forEach((latLng) => assertLatLng(latLng, 'coordinates[]'));
      setFittedCoordinates(coordinates);
    },
  }));

  const emitReady = useEffectEvent(() => {
    props.onLayout({ nativeEvent: { layout: TYPICAL_PHONE_SIZE } });
    props.onMapReady();
  });
  const emitRegion = useEffectEvent((region) => props.onRegionChangeComplete(region, { isGesture }));

  useEffect(() => emitReady(), []);
  useEffect(() => {
    emitRegion(getCameraRegion({ center: fromLatLng(camera.center), zoom: camera.zoom }, { width, height }));
  }, [camera, width, height]);

  return (
    <View
      testID="map-view"
      {...props}
      camera={camera}
      mapPadding={mapPadding}
      fittedCoordinates={fittedCoordinates}
      onCameraGesture={(cameraFields) => moveCamera(cameraFields, { isGesture: true })}
    >
      {children}
    </View>
  );
}

export function Marker(props) {
  markerRenderSpy(props);
  assertLatLng(props.coordinate, 'Marker.coordinate');
  if (Platform.OS === 'ios' && props.image) throw new Error('Marker.image does not load on iOS');
  if (Platform.OS === 'android' && props.children) throw new Error('Marker.children are clipped or blank on Android');
  // Without a handler of its own, a press would bubble to the map's onPress.
  return <View testID="map-marker" accessible {...props} onPress={(event) => props.onPress?.(event)} />;
}

export function Polyline(props) {
  props.coordinates.forEach((latLng) => assertLatLng(latLng, 'Polyline.coordinates[]'));
  return <View testID="map-polyline" {...props} />;
}

export function Heatmap(props) {
  const { points, radius = 20, gradient } = props;
  if (points.length === 0) throw new Error('Heatmap.points must not be empty');
  if (radius < 10 || radius > 50) throw new Error(`Heatmap.radius must be between 10 and 50, received ${radius}`);
  if (gradient && gradient.colors.length !== gradient.startPoints.length) {
    throw new Error('Heatmap.gradient.colors and startPoints must have the same length');
  }
  points.forEach((latLng) => assertLatLng(latLng, 'Heatmap.points[]'));
  return <View testID="map-heatmap" {...props} />;
}
