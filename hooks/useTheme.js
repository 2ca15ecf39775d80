import { useColorScheme } from 'react-native';
import { THEME_COLORS } from '../utils/theme.js';

/** Returns `{ colors, isDark }` for the system's light or dark setting. */
export function useTheme() {
  const isDark = useColorScheme() === 'dark';
  return { colors: isDark ? THEME_COLORS.dark : THEME_COLORS.light, isDark };
}
