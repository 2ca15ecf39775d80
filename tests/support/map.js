import { fireEvent, screen, within } from '@testing-library/react-native';
import { fromLatLng, toLatLng } from '../../utils/viewport.js';

/** Returns the topmost map: a modal's map follows that of the screen beneath it. */
function getMapView() {
  return screen.getAllByTestId('map-view').at(-1);
}

/** Returns the camera as `{ lat, lng, zoom, heading, pitch }`. */
export function getMapCamera() {
  const { center, ...cameraFields } = getMapView().props.camera;
  return { ...fromLatLng(center), ...cameraFields };
}

export function getMarkerLabels() {
  return within(getMapView())
    .queryAllByTestId('map-marker')
    .map((marker) => marker.props.accessibilityLabel);
}

export function panMap(center, zoom = getMapCamera().zoom) {
  fireEvent(getMapView(), 'cameraGesture', { center: toLatLng(center), zoom });
}

export function pressMap(coordinate) {
  fireEvent.press(getMapView(), { nativeEvent: { action: 'press', coordinate: toLatLng(coordinate) } });
}

export function dragMarker(marker, coordinate) {
  fireEvent(marker, 'dragEnd', { nativeEvent: { coordinate: toLatLng(coordinate) } });
}

/** Returns the English labels of the report pins and report clusters. */
export function getReportMarkerLabels() {
  return getMarkerLabels().filter((label) => /^Report: |^[\d,]+ reports?$/.test(label));
}
