import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme.js';

/** Drawn in SVG because iOS does not dash a border on one side only. */
export function DashedDivider() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={2}>
      <Line x1="0" y1="1" x2="100%" y2="1" stroke={colors.border} strokeWidth={2} strokeDasharray="6 4" />
    </Svg>
  );
}
