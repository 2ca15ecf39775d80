import fc from 'fast-check';
import { createViewport, estimateViewport } from '../../utils/viewport.js';

const SIZE = { width: 400, height: 800 };

it('recovers the zoom of a camera from its region', () => {
  fc.assert(
    fc.property(fc.integer({ min: -70, max: 70 }), fc.integer({ min: 2, max: 19 }), (lat, zoom) => {
      expect(estimateViewport({ center: { lat, lng: 44 }, zoom }).zoom).toBe(zoom);
    }),
  );
});

it('extends the bounds over the padding, which the region excludes', () => {
  const region = { latitude: 30, longitude: 40, latitudeDelta: 4, longitudeDelta: 4 };

  const { bounds } = createViewport(region, SIZE, { top: 100, right: 0, bottom: 300, left: 0 });

  expect(bounds).toEqual({ south: 25, west: 38, north: 33, east: 42 });
});

it.each([
  ['Android', { longitude: -179, longitudeDelta: -356 }],
  ['iOS', { longitude: 181, longitudeDelta: 4 }],
])('reads a region across the antimeridian as %s reports it', (_platform, longitudes) => {
  const { bounds } = createViewport({ latitude: 0, latitudeDelta: 8, ...longitudes }, SIZE);

  expect(bounds).toEqual({ south: -4, west: 179, north: 4, east: -177 });
});
