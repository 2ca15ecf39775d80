import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useServices } from '../../context/ServicesContext.jsx';
import { useTheme } from '../../hooks/useTheme.js';

const DIRECTIONAL_ICONS = ['chevron-left', 'chevron-right', 'arrow-left', 'arrow-right', 'login', 'logout', 'send'];
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** A decorative MaterialCommunityIcons glyph in the colour token `tone`, or in `color`. Arrows mirror in RTL. */
export function Icon({ name, size = 22, tone = 'text', color, style }) {
  const { colors } = useTheme();
  const { layoutDirection } = useServices();
  const isMirrored = DIRECTIONAL_ICONS.includes(name) && layoutDirection.isLayoutRtl();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={color ?? colors[tone]}
      style={[isMirrored && MIRRORED_STYLE, style]}
      aria-hidden
    />
  );
}
