import Flatbush from 'flatbush';
import { useEffect, useState } from 'react';
import { Canvas } from './Canvas.jsx';
import { getBoundingBox } from './mercator.js';

const BASEMAP_URL = `http://${window.location.hostname}:8090/`;

/** In drawing order. `lineWidth` applies at zoom 15, and a layer without it is filled. */
const LAYERS = [
  { name: 'park', featureType: 'poi.park' },
  { name: 'water', featureType: 'water' },
  { name: 'river', featureType: 'water', lineWidth: 10 },
  { name: 'localRoad', featureType: 'road.local', lineWidth: 2.4, minZoom: 12.5 },
  { name: 'connectingRoad', featureType: 'road', lineWidth: 4.2, minZoom: 11 },
  { name: 'mainRoad', featureType: 'road', lineWidth: 6.5 },
];

async function fetchBasemap() {
  const shapes = await (await fetch(BASEMAP_URL)).json();
  const index = new Flatbush(shapes.length);
  shapes.forEach((shape) => index.add(...getBoundingBox(shape.points)));
  index.finish();
  return { findShapes: (box) => index.search(...box).map((shapeIndex) => shapes[shapeIndex]) };
}

const basemapPromise = fetchBasemap();

function drawShape(context, projection, { points }, isFilled) {
  context.beginPath();
  points.forEach((point) => context.lineTo(...projection.toScreen(point)));
  if (isFilled) context.fill();
  else context.stroke();
}

export function Basemap({ customMapStyle }) {
  const [basemap, setBasemap] = useState(null);

  useEffect(() => {
    basemapPromise.then(setBasemap);
  }, []);

  function drawLayers(context, projection) {
    const shapes = basemap.findShapes(projection.getWorldBox());
    for (const { name, featureType, lineWidth, minZoom = 0 } of LAYERS) {
      if (projection.zoom < minZoom) continue;
      const { color } = customMapStyle.find((rule) => rule.featureType === featureType).stylers[0];
      Object.assign(context, { fillStyle: color, strokeStyle: color, lineCap: 'round', lineJoin: 'round' });
      if (lineWidth) context.lineWidth = Math.max(lineWidth * 1.5 ** (projection.zoom - 15), 0.8);
      shapes
        .filter((shape) => shape.layerName === name)
        .forEach((shape) => drawShape(context, projection, shape, !lineWidth));
    }
  }

  return basemap && <Canvas draw={drawLayers} />;
}
