import { interpolateColor } from 'react-native-reanimated';
import { useTheme } from './useTheme.js';

const DARK_THEME_WHITE_RATIO = 0.25;

/** Returns a category's `color` for an icon on a card. The dark theme lightens it, to keep a contrast of 3:1. */
export function useCategoryIconColor(color) {
  const { colors, isDark } = useTheme();
  if (!color || !isDark) return color;
  return interpolateColor(DARK_THEME_WHITE_RATIO, [0, 1], [color, colors.white], 'RGB', { gamma: 1 });
}
