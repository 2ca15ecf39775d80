import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { FLOATING_SHADOW } from '../../utils/theme.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

/** A small status pill in the colour token `tone`. */
export function Badge({ label, icon, tone = 'secondary', isFloating = false, className = '' }) {
  const { colors } = useTheme();
  return (
    <View
      className={`flex-row items-center gap-1.5 rounded-full border bg-card px-2.5 py-1 ${className}`}
      style={[{ borderColor: `${colors[tone]}66` }, isFloating && FLOATING_SHADOW]}
    >
      {icon && <Icon name={icon} size={15} tone={tone} />}
      <Text variant="chip" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
