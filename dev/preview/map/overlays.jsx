import { use, useState } from 'react';
import { Canvas, LAYER_STYLE, ProjectionContext } from './Canvas.jsx';
import { projectLatLng, unprojectPoint } from './mercator.js';
import { trackPointer } from './trackPointer.js';

/** Google Maps draws every marker above every polyline. */
const MARKER_BASE_Z_INDEX = 1000;

export function Marker({ coordinate, image, anchor, zIndex = 0, opacity, draggable, onPress, onDragEnd, ...props }) {
  const { toScreen, toWorld } = use(ProjectionContext);
  const [[dragX, dragY], setDragOffset] = useState([0, 0]);
  const [x, y] = toScreen(projectLatLng(coordinate));

  function handleDragEnd([offsetX, offsetY]) {
    setDragOffset([0, 0]);
    onDragEnd({ nativeEvent: { coordinate: unprojectPoint(toWorld([x + offsetX, y + offsetY])) } });
  }

  const dragHandlers = draggable ? { onDrag: setDragOffset, onDragEnd: handleDragEnd } : {};
  return (
    <img
      src={image.uri.replace('.png', '@3x.png')}
      alt={props.accessibilityLabel}
      role={onPress ? 'button' : 'img'}
      draggable={false}
      onPointerDown={(event) => trackPointer(event, { onPress, ...dragHandlers })}
      style={{
        position: 'absolute',
        left: x + dragX - anchor.x * image.width,
        top: y + dragY - anchor.y * image.height,
        width: image.width,
        zIndex: MARKER_BASE_Z_INDEX + zIndex,
        opacity,
        cursor: 'pointer',
        pointerEvents: onPress || draggable ? 'auto' : 'none',
      }}
    />
  );
}

export function Polyline({ coordinates, strokeColor, strokeWidth, lineDashPattern, zIndex, onPress }) {
  const { toScreen } = use(ProjectionContext);
  return (
    <svg style={{ ...LAYER_STYLE, zIndex }}>
      <polyline
        points={coordinates.map((coordinate) => toScreen(projectLatLng(coordinate))).join(' ')}
        fill="none"
        stroke={strokeColor}
        strokeWidth={strokeWidth}
        strokeDasharray={lineDashPattern?.join(' ')}
        strokeLinecap="round"
        strokeLinejoin="round"
        pointerEvents={onPress ? 'stroke' : 'none'}
        onPointerDown={(event) => trackPointer(event, { onPress })}
      />
    </svg>
  );
}

/** Returns the RGBA bytes of 256 colours along a heat map `gradient`. */
function createPalette({ colors, startPoints }) {
  const context = new OffscreenCanvas(256, 1).getContext('2d');
  context.fillStyle = context.createLinearGradient(0, 0, 256, 0);
  context.fillStyle.addColorStop(0, `${colors[0]}00`);
  colors.forEach((color, index) => context.fillStyle.addColorStop(startPoints[index], color));
  context.fillRect(0, 0, 256, 1);
  return context.getImageData(0, 0, 256, 1).data;
}

export function Heatmap({ points, radius: tileRadiusPx, gradient, opacity }) {
  // Google's heat map tiles have 2 pixels per point.
  const radius = tileRadiusPx / 2;

  function drawHeat(context, { toScreen, width, height }) {
    const maxWeight = Math.max(...points.map((point) => point.weight));
    for (const point of points) {
      const [x, y] = toScreen(projectLatLng(point));
      context.fillStyle = context.createRadialGradient(x, y, 0, x, y, radius);
      context.fillStyle.addColorStop(0, `rgb(0 0 0 / ${Math.sqrt(point.weight / maxWeight)})`);
      context.fillStyle.addColorStop(1, 'transparent');
      context.fillRect(x - radius, y - radius, 2 * radius, 2 * radius);
    }

    // The accumulated alpha of each pixel selects its colour.
    const palette = createPalette(gradient);
    const image = context.getImageData(0, 0, width, height);
    for (let offset = 0; offset < image.data.length; offset += 4) {
      const paletteOffset = image.data[offset + 3] * 4;
      image.data.set(palette.subarray(paletteOffset, paletteOffset + 4), offset);
      image.data[offset + 3] *= opacity;
    }
    context.putImageData(image, 0, 0);
  }

  return <Canvas draw={drawHeat} pixelRatio={1} />;
}
