// Region files store a point as `[lng, lat]`, a line as an array of points, and a box as `[west, south, east, north]`.
import CheapRuler from 'cheap-ruler';

export function getBoundingBox(points) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lng, lat] of points) {
    box[0] = Math.min(box[0], lng);
    box[1] = Math.min(box[1], lat);
    box[2] = Math.max(box[2], lng);
    box[3] = Math.max(box[3], lat);
  }
  return box;
}

export function expandBox(box, marginM) {
  return new CheapRuler(box[1], 'meters').bufferBBox(box, marginM);
}

/** Tests by ray casting. `lines` need not be joined into rings, so a relation's member ways serve as they are. */
export function isInsideOutline({ lat, lng }, lines) {
  let crossingCount = 0;
  for (const line of lines) {
    for (let index = 1; index < line.length; index += 1) {
      const [startLng, startLat] = line[index - 1];
      const [endLng, endLat] = line[index];
      if (Math.min(startLat, endLat) > lat || Math.max(startLat, endLat) <= lat) continue;
      const crossingLng = startLng + ((endLng - startLng) * (lat - startLat)) / (endLat - startLat);
      if (crossingLng > lng) crossingCount += 1;
    }
  }
  return crossingCount % 2 === 1;
}
