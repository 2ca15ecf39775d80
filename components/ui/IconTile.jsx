import { View } from 'react-native';
import { useCategoryIconColor } from '../../hooks/useCategoryIconColor.js';
import { useTheme } from '../../hooks/useTheme.js';
import { Icon } from './Icon.jsx';

/** An icon on a rounded tile, tinted with the token `tone` or the six-digit hex `color`; `isSolid` fills the tile. */
export function IconTile({ icon, tone = 'accentText', color, size = 44, isSolid = false }) {
  const { colors } = useTheme();
  const tint = color ?? colors[tone];
  const iconColor = useCategoryIconColor(color);
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: isSolid ? tint : `${tint}22` }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} tone={tone} color={isSolid ? colors.white : iconColor} />
    </View>
  );
}
