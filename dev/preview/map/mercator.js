// World coordinates are Web Mercator `[x, y]` in [0, 1]; a camera is `{ center: [x, y], zoom, heading }`.

const TILE_SIZE = 256;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectLatLng({ latitude, longitude }) {
  return [longitude / 360 + 0.5, 0.5 - Math.atanh(Math.sin(latitude * RADIANS_PER_DEGREE)) / (2 * Math.PI)];
}

export function unprojectPoint([x, y]) {
  return { latitude: Math.asin(Math.tanh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE, longitude: (x - 0.5) * 360 };
}

function rotatePoint([x, y], degrees) {
  const [sin, cos] = [Math.sin(degrees * RADIANS_PER_DEGREE), Math.cos(degrees * RADIANS_PER_DEGREE)];
  return [x * cos - y * sin, x * sin + y * cos];
}

export function getBoundingBox(points) {
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

/** Returns the conversions between world and screen coordinates. As in Google Maps, `padding` moves the centre. */
export function createProjection(camera, { width, height }, padding) {
  const scale = TILE_SIZE * 2 ** camera.zoom;
  const [originX, originY] = [(width + padding.left - padding.right) / 2, (height + padding.top - padding.bottom) / 2];

  function toScreen([x, y]) {
    const [dx, dy] = rotatePoint([x - camera.center[0], y - camera.center[1]], -camera.heading);
    return [originX + dx * scale, originY + dy * scale];
  }

  function toWorld([x, y]) {
    const [dx, dy] = rotatePoint([x - originX, y - originY], camera.heading);
    return [camera.center[0] + dx / scale, camera.center[1] + dy / scale];
  }

  function getWorldBox({ top = 0, right = 0, bottom = 0, left = 0 } = {}) {
    return getBoundingBox([left, width - right].flatMap((x) => [top, height - bottom].map((y) => toWorld([x, y]))));
  }

  function getRegion() {
    const [minX, minY, maxX, maxY] = getWorldBox(padding);
    const [northWest, southEast] = [unprojectPoint([minX, minY]), unprojectPoint([maxX, maxY])];
    return {
      latitude: (northWest.latitude + southEast.latitude) / 2,
      longitude: (northWest.longitude + southEast.longitude) / 2,
      latitudeDelta: northWest.latitude - southEast.latitude,
      longitudeDelta: southEast.longitude - northWest.longitude,
    };
  }

  function getFittingCamera(points, { top, right, bottom, left }) {
    const [minX, minY, maxX, maxY] = getBoundingBox(points);
    const fittedWidth = Math.max(width - padding.left - padding.right - left - right, 1);
    const fittedHeight = Math.max(height - padding.top - padding.bottom - top - bottom, 1);
    const fittedScale = Math.min(fittedWidth / (maxX - minX), fittedHeight / (maxY - minY), TILE_SIZE * 2 ** 19);
    const center = [(minX + maxX + (right - left) / fittedScale) / 2, (minY + maxY + (bottom - top) / fittedScale) / 2];
    return { center, zoom: Math.log2(fittedScale / TILE_SIZE), heading: 0 };
  }

  return { width, height, zoom: camera.zoom, toScreen, toWorld, getWorldBox, getRegion, getFittingCamera };
}
