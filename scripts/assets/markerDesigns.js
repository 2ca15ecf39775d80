import { CLUSTER_BUCKETS } from '../../utils/clusterBuckets.js';
import { HAZARD_STYLES, POI_STYLES } from '../../utils/categoryStyles.js';
import { THEME_COLORS } from '../../utils/theme.js';

// A design is `{ size, anchor, shapes, labels }` in points: SVG shapes on a square canvas, under icon or text labels.

const { accent: ACCENT_COLOR, text: TEXT_COLOR, white: WHITE } = THEME_COLORS.light;
const PARTNER_AMBER = '#fbbf24';
const POI_ICON_COLOR = '#334155';
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Google Maps uses the image as the touch target, so small markers are drawn on a canvas of this size. */
const MIN_CANVAS_SIZE = 48;
const SHADOW_MARGIN = 6;

function createPin({ color, icon, radius }) {
  const size = Math.ceil(radius * (1 + Math.SQRT2)) + 2 * SHADOW_MARGIN;
  const [x, y] = [size / 2, radius + SHADOW_MARGIN - 2];
  const tipY = y + radius * Math.SQRT2;
  const tangent = radius * Math.SQRT1_2;
  const outline = `M${x} ${tipY} L${x - tangent} ${y + tangent} A${radius} ${radius} 0 1 1 ${x + tangent} ${y + tangent}Z`;
  return {
    size,
    anchor: { x: 0.5, y: Number((tipY / size).toFixed(2)) },
    shapes: `<path d="${outline}" fill="${color}" stroke="${WHITE}" stroke-width="2" stroke-linejoin="round" filter="url(#shadow)"/>`,
    labels: [{ icon, color: WHITE, fontSize: radius * 1.12, x, y }],
  };
}

function addPendingBadge(design) {
  const [x, y] = [design.size - 11, 11];
  return {
    ...design,
    shapes: `<g opacity="0.75">${design.shapes}</g><circle cx="${x}" cy="${y}" r="9" fill="${TEXT_COLOR}" stroke="${WHITE}" stroke-width="1.5"/>`,
    labels: [...design.labels, { icon: 'clock-outline', color: WHITE, fontSize: 13, x, y }],
  };
}

function createCenteredDesign({ shapes, label, size = MIN_CANVAS_SIZE }) {
  const center = size / 2;
  return {
    size,
    anchor: CENTER_ANCHOR,
    shapes: `<g transform="translate(${center} ${center})">${shapes}</g>`,
    labels: label ? [{ ...label, x: center, y: center }] : [],
  };
}

function drawSquare({ side, fill, stroke = 'none', offset = 0 }) {
  const origin = offset - side / 2;
  return `<rect x="${origin}" y="${origin}" width="${side}" height="${side}" rx="${side * 0.3}" fill="${fill}" stroke="${stroke}" stroke-width="2" filter="url(#shadow)"/>`;
}

function drawDisc({ radius, fill, stroke = WHITE, strokeWidth = 2.5 }) {
  return `<circle r="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" filter="url(#shadow)"/>`;
}

function createPoi({ icon }, category) {
  const isPartner = category === 'partner';
  return createCenteredDesign({
    shapes: drawSquare({ side: 28, fill: isPartner ? PARTNER_AMBER : WHITE }),
    label: { icon, color: isPartner ? TEXT_COLOR : POI_ICON_COLOR, fontSize: 18 },
  });
}

function createSelectedPoi({ icon }, category) {
  const isPartner = category === 'partner';
  return createCenteredDesign({
    size: 56,
    shapes: drawSquare({ side: 40, fill: isPartner ? PARTNER_AMBER : ACCENT_COLOR, stroke: WHITE }),
    label: { icon, color: isPartner ? TEXT_COLOR : WHITE, fontSize: 24 },
  });
}

function createHazardCluster({ label }) {
  return createCenteredDesign({
    size: 60,
    shapes: drawDisc({ radius: 17 + 1.5 * label.length, fill: TEXT_COLOR }),
    label: { text: label, color: WHITE, fontSize: 15 },
  });
}

function createPoiCluster({ label }) {
  return createCenteredDesign({
    shapes: drawSquare({ side: 28, fill: '#cbd5e1', offset: 3.5 }) + drawSquare({ side: 28, fill: WHITE }),
    label: { text: label, color: POI_ICON_COLOR, fontSize: 15.5 - 1.3 * label.length },
  });
}

function mapValues(object, transform) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value, key)]));
}

const bucketsByMinCount = Object.fromEntries(CLUSTER_BUCKETS.map((bucket) => [bucket.minCount, bucket]));

/** Every marker design, by group and name. `MARKER_IMAGES` has the same structure. */
export const MARKER_DESIGNS = {
  hazard: mapValues(HAZARD_STYLES, (style) => createPin({ ...style, radius: 18 })),
  selectedHazard: mapValues(HAZARD_STYLES, (style) => createPin({ ...style, radius: 24 })),
  pendingHazard: mapValues(HAZARD_STYLES, (style) => addPendingBadge(createPin({ ...style, radius: 18 }))),
  hazardCluster: mapValues(bucketsByMinCount, createHazardCluster),
  poi: mapValues(POI_STYLES, createPoi),
  selectedPoi: mapValues(POI_STYLES, createSelectedPoi),
  poiCluster: mapValues(bucketsByMinCount, createPoiCluster),
  location: {
    pin: createPin({ color: ACCENT_COLOR, icon: 'record', radius: 20 }),
    origin: createCenteredDesign({ shapes: drawDisc({ radius: 8, fill: WHITE, stroke: TEXT_COLOR, strokeWidth: 5 }) }),
    position: createCenteredDesign({
      shapes: `<circle r="24" fill="${ACCENT_COLOR}" opacity="0.2"/>${drawDisc({ radius: 8.5, fill: ACCENT_COLOR })}`,
    }),
  },
};
