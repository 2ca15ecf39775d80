import { createRequire } from 'node:module';
import sharp from 'sharp';

const require = createRequire(import.meta.url);
const ICON_SET_PATH = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const ICON_CODE_POINTS = require(`${ICON_SET_PATH}/glyphmaps/MaterialCommunityIcons.json`);
const ICON_FONT = {
  family: 'Material Design Icons',
  file: require.resolve(`${ICON_SET_PATH}/Fonts/MaterialCommunityIcons.ttf`),
};
const TEXT_FONT = {
  family: 'Space Grotesk Bold',
  file: require.resolve('@expo-google-fonts/space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf'),
};

/** Pixels per point of the master image. Labels are composited at whole pixels, so it exceeds every output scale. */
const MASTER_SCALE = 12;
const SHADOW_FILTER = `<filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
  <feDropShadow dx="0" dy="1.5" stdDeviation="1.8" flood-color="#0f172a" flood-opacity="0.3"/></filter>`;

async function renderLabel({ icon, text, color, fontSize, x, y }) {
  const font = icon ? ICON_FONT : TEXT_FONT;
  const content = icon ? String.fromCodePoint(ICON_CODE_POINTS[icon]) : text;
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="${color}">${content}</span>`,
      font: `${font.family} ${fontSize * MASTER_SCALE}`,
      fontfile: font.file,
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return {
    input: data,
    left: Math.round(x * MASTER_SCALE - info.width / 2),
    top: Math.round(y * MASTER_SCALE - info.height / 2),
  };
}

/** Renders a marker design as a PNG buffer at `MASTER_SCALE`. */
export async function renderMarker({ size, shapes, labels }) {
  const pixelSize = size * MASTER_SCALE;
  const svg = `<svg width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${size} ${size}">${SHADOW_FILTER}${shapes}</svg>`;
  return sharp(Buffer.from(svg))
    .composite(await Promise.all(labels.map(renderLabel)))
    .png()
    .toBuffer();
}
