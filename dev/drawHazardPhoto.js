// Sample photos for the seed and for the preview's camera: a street in perspective with a hazard in the foreground.

const LIGHTINGS = [
  { sky: '#7db7ea', haze: '#e8f1f8', ground: '#c9b48f', wall: '#d8c3a0', road: '#5b6270' },
  { sky: '#6f86c4', haze: '#fbcf9b', ground: '#b0926b', wall: '#b98f6c', road: '#4d4f5c' },
];
const NIGHT = { sky: '#070b1d', haze: '#27315a', ground: '#14172a', wall: '#10142a', road: '#1d2133' };

function drawCone(x, y, scale) {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <ellipse cy="6" rx="62" ry="12" opacity=".3"/><rect x="-46" y="-10" width="92" height="14" rx="4" fill="#c2410c"/>
    <path d="M-32-10L-8-130H8L32-10z" fill="#f97316"/><path d="M-24-50L-18-80H18L24-50z" fill="#fff"/></g>`;
}

function drawCar(x, y, angle, color) {
  return `<g transform="translate(${x} ${y}) rotate(${angle})">
    <ellipse cy="18" rx="112" ry="14" opacity=".35"/><path d="M-84-6h34v26h-34zM50-6h34v26H50z" fill="#111827"/>
    <path d="M-96 2V-62l22-12 18-52H56l18 52 22 12V2z" fill="${color}"/><path d="M-62-76l13-40h98l13 40z" fill="#1e293b"/>
    <path d="M-90-56h36v16h-36zM54-56h36v16H54z" fill="#fbbf24"/><path d="M-96-18H96V2H-96z" opacity=".3"/></g>`;
}

function drawLamp(x, y, scale, isLit) {
  const beam = isLit ? '<path d="M-120-330L-250 20H10z" fill="#fde68a" opacity=".25"/>' : '';
  return `<g transform="translate(${x} ${y}) scale(${scale})">${beam}
    <path d="M0 0V-300q0-40-100-40" fill="none" stroke="#64748b" stroke-width="12"/>
    <ellipse cx="-120" cy="-335" rx="38" ry="13" fill="${isLit ? '#fef3c7' : '#475569'}"/></g>`;
}

const HAZARD_DRAWINGS = {
  pothole_crack: `
    <path d="M290 410l-70-8-34 22m394-30 60-24 30 10M400 470l-24 48 20 44m140-112 50 40 70 12" fill="none" stroke="#272b34" stroke-width="4"/>
    <path d="M280 408l44-44 84-20 104 10 74 42-34 58-112 24-120-22z" fill="#8a8f99"/>
    <path d="M298 410l36-36 78-18 94 10 62 34-28 44-100 20-108-20z" fill="#1c1917"/>
    <path d="M330 432l52-30 104-4 62 26-12 18-96 20z" fill="#57483a"/><ellipse cx="440" cy="436" rx="58" ry="13" fill="#8fb4d4"/>`,
  traffic_light: `
    <path d="M660 470V110H400" fill="none" stroke="#475569" stroke-width="16"/>
    <rect x="356" y="84" width="88" height="220" rx="20" fill="#111827" stroke="#eab308" stroke-width="6"/>
    <circle cx="400" cy="128" r="26" fill="#4c1d1d"/><circle cx="400" cy="194" r="26" fill="#4a3b14"/><circle cx="400" cy="260" r="26" fill="#14391f"/>
    <path d="M130 480H680" stroke="#f1f5f9" stroke-width="56" stroke-dasharray="50 33"/>`,
  accident: `${drawCar(490, 350, 7, '#e2e8f0')}${drawCar(330, 390, -5, '#b91c1c')}
    <path d="M500 500l36-62 36 62z" fill="none" stroke="#ef4444" stroke-width="11" stroke-linejoin="round"/>`,
  construction: `<path d="M420 330h130l90 110H430z" fill="#6b4f32"/><path d="M436 345h100l62 80H446z" fill="#33261a"/>
    ${drawCone(400, 330, 0.5)}${drawCone(385, 410, 0.8)}${drawCone(440, 510, 1.15)}${drawCone(620, 500, 1.1)}`,
  poor_lighting: `${drawLamp(470, 250, 0.25, true)}${drawLamp(545, 320, 0.55, false)}${drawLamp(690, 470, 1.1, false)}`,
  flood_obstacle: `<path d="M250 330q150-26 310 0 190 70 170 140-330 70-660 0-10-80 180-140z" fill="#6f9bb5"/>
    <path d="M300 365h130m50 22h110M190 425h170m90 24h150" stroke="#dcebf5" stroke-width="5" stroke-linecap="round"/>`,
  other: `<ellipse cx="410" cy="420" rx="96" ry="40" fill="#9ca3af"/><ellipse cx="410" cy="422" rx="80" ry="31" fill="#0c0a09"/>
    <ellipse cx="570" cy="462" rx="84" ry="34" fill="#44403c" stroke="#292524" stroke-width="7"/>`,
};

/** Returns the SVG source of a 4:3 picture of a `category` hazard. Odd `variantIndex` values mirror it, at dusk. */
export function drawHazardPhoto(category, variantIndex = 0) {
  const { sky, haze, ground, wall, road } = category === 'poor_lighting' ? NIGHT : LIGHTINGS[variantIndex % 2];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 800 600">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky}"/><stop offset="1" stop-color="${haze}"/></linearGradient>
    <g transform="${variantIndex % 2 === 0 ? 'scale(1)' : 'translate(800) scale(-1 1)'}">
      <rect width="800" height="220" fill="url(#sky)"/><path d="M120 215l150-62 90 34 110-52 210 80z" fill="${sky}" opacity=".55"/>
      <rect y="210" width="800" height="390" fill="${ground}"/>
      <path d="M0 40l150 56v40l100 22v28l70 8v34L0 380zM800 80l-130 40v34l-100 14v24l-80 6v30l310 140z" fill="${wall}"/>
      <path d="M20 130l110 22M20 240l110-8M780 160l-90 12M780 250l-90-8" stroke="#1e293b" stroke-width="42" stroke-dasharray="26 18" opacity=".45"/>
      <path d="M365 210h70L860 600H-60z" fill="#e2e8f0" opacity=".4"/><path d="M375 210h50L800 600H0z" fill="${road}"/>
      <path d="M399 218h2l1 22h-4zM397 262h6l2 44h-10zM394 344h12l3 76h-18zM389 480h22l4 120h-30z" fill="#f8fafc" opacity=".75"/>
      ${HAZARD_DRAWINGS[category]}
    </g></svg>`;
}
