const AMBER = '#fbbf24';
const WHITE = '#ffffff';

const PIN_OUTLINE = 'M512 800 C440 716 306 596 306 446 a206 206 0 0 1 412 0 C718 596 584 716 512 800Z';
const EXCLAMATION_BAR = 'M468 356 a44 44 0 0 1 88 0 l-14 124 a30 30 0 0 1 -60 0Z';
const EXCLAMATION_DOT = 'M474 578 a38 38 0 1 1 76 0 a38 38 0 1 1 -76 0Z';
const INNER_ARCS = 'M268 294 a288 288 0 0 0 0 304 M756 294 a288 288 0 0 1 0 304';
const OUTER_ARCS = 'M192 246 a378 378 0 0 0 0 400 M832 246 a378 378 0 0 1 0 400';

/** Draws the logo, a map pin that broadcasts a warning, centred on a 1024-unit canvas. */
function drawLogo({ scale, arcColor = AMBER }) {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <path d="${PIN_OUTLINE} ${EXCLAMATION_BAR} ${EXCLAMATION_DOT}" fill="${WHITE}" fill-rule="evenodd"/>
    <g fill="none" stroke="${arcColor}" stroke-width="44" stroke-linecap="round">
      <path d="${INNER_ARCS}"/><path d="${OUTER_ARCS}" stroke="${WHITE}" opacity="0.4"/>
    </g></g>`;
}

function drawBackground({ cornerRadius }) {
  return `<linearGradient id="background" x2="1" y2="1"><stop stop-color="#2563eb"/><stop offset="1" stop-color="#4338ca"/></linearGradient>
    <rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#background)"/>`;
}

function createSvg(pixelSize, content) {
  return `<svg width="${pixelSize}" height="${pixelSize}" viewBox="0 0 1024 1024">${content}</svg>`;
}

/** The SVG source of each app icon, by file name. */
export const APP_ICON_DESIGNS = {
  'icon.png': createSvg(1024, drawBackground({ cornerRadius: 0 }) + drawLogo({ scale: 0.98 })),
  // Android masks an adaptive icon to the central 61% of the image.
  'adaptiveIcon.png': createSvg(1024, drawLogo({ scale: 0.64 })),
  // Android masks the splash icon to a circle.
  'splashIcon.png': createSvg(512, drawBackground({ cornerRadius: 512 }) + drawLogo({ scale: 0.86 })),
  // Android draws only the alpha channel of a notification icon.
  'notificationIcon.png': createSvg(96, drawLogo({ scale: 1.2, arcColor: WHITE })),
};
