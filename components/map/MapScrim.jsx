import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from '../../hooks/useTheme.js';
import { MAP_COLORS } from '../../utils/mapStyles.js';

const FADE_HEIGHT = 28;

/** Fades out the top `height` points of the map, so that markers do not compete with the status bar and the chips. */
export function MapScrim({ height }) {
  const { land } = useTheme().isDark ? MAP_COLORS.dark : MAP_COLORS.light;
  return (
    <LinearGradient
      colors={[`${land}f2`, `${land}b3`, `${land}00`]}
      locations={[0, 0.7, 1]}
      style={{ position: 'absolute', top: 0, width: '100%', height: height + FADE_HEIGHT, pointerEvents: 'none' }}
    />
  );
}
