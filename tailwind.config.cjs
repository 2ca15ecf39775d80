const nativewindPreset = require('nativewind/preset');
const { THEME_COLORS } = require('./utils/theme.js');

/** Converts `#2563eb` to `37 99 235`, the form that an opacity modifier such as `bg-accent/10` needs. */
function formatRgbChannels(hexColor) {
  return hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16))
    .join(' ');
}

function createColorVariables(colors) {
  return Object.fromEntries(
    Object.entries(colors).map(([token, color]) => [`--color-${token}`, formatRgbChannels(color)]),
  );
}

function addColorVariables({ addBase }) {
  addBase({
    ':root': createColorVariables(THEME_COLORS.light),
    '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(THEME_COLORS.dark) },
  });
}

const colorEntries = Object.keys(THEME_COLORS.light).map((token) => [
  token,
  `rgb(var(--color-${token}) / <alpha-value>)`,
]);

module.exports = {
  content: [`${__dirname}/app/**/*.jsx`, `${__dirname}/components/**/*.{js,jsx}`],
  presets: [nativewindPreset],
  theme: { extend: { colors: Object.fromEntries(colorEntries) } },
  plugins: [addColorVariables],
};
