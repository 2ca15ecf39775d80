import { normalizeBounds, wrapLongitude } from '../functions/src/domain/geometry.js';

// A viewport is `{ bounds, center, zoom }`, with Google Maps' zoom scale.

const WORLD_WIDTH_AT_ZOOM_0 = 256;
export const STREET_ZOOM = 16;
export const MAX_ZOOM = 19;
export const TYPICAL_PHONE_SIZE = { width: 390, height: 844 };
export const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

export function toLatLng({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export function fromLatLng({ latitude, longitude }) {
  return { lat: latitude, lng: wrapLongitude(longitude) };
}

/** Returns the react-native-maps region that a north-up camera shows in an area of `width` by `height` points. */
export function getCameraRegion({ center, zoom }, { width, height }) {
  const lngPerPoint = 360 / (WORLD_WIDTH_AT_ZOOM_0 * 2 ** zoom);
  const latPerPoint = lngPerPoint * Math.cos((center.lat * Math.PI) / 180);
  return { ...toLatLng(center), latitudeDelta: latPerPoint * height, longitudeDelta: lngPerPoint * width };
}

/**
 * Converts a region of a map view of `size` to a viewport. Google Maps reports the region inside `padding`, while the
 * map stays visible between the floating controls, so `bounds` extend to the edges of the view.
 */
export function createViewport(region, size, padding = NO_PADDING) {
  // Android reports a negative longitudeDelta across the antimeridian.
  const lngSpan = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  const lngPerPoint = lngSpan / Math.max(size.width - padding.left - padding.right, 1);
  const latPerPoint = region.latitudeDelta / Math.max(size.height - padding.top - padding.bottom, 1);
  return {
    center: fromLatLng(region),
    // Rounding keeps a camera at zoom 16 from reading as 15.999.
    zoom: Number(Math.log2(360 / (WORLD_WIDTH_AT_ZOOM_0 * lngPerPoint)).toFixed(2)),
    bounds: normalizeBounds({
      south: region.latitude - region.latitudeDelta / 2 - padding.bottom * latPerPoint,
      north: region.latitude + region.latitudeDelta / 2 + padding.top * latPerPoint,
      west: region.longitude - lngSpan / 2 - padding.left * lngPerPoint,
      east: region.longitude + lngSpan / 2 + padding.right * lngPerPoint,
    }),
  };
}

/** Returns the viewport of a camera on a typical phone. */
export function estimateViewport(camera) {
  return createViewport(getCameraRegion(camera, TYPICAL_PHONE_SIZE), TYPICAL_PHONE_SIZE);
}
