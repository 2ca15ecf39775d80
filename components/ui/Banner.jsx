import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { FLOATING_SHADOW } from '../../utils/theme.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** An inline notice in the colour token `tone`. With `onAction`, the whole banner is the button for `actionLabel`. */
export function Banner({
  icon = 'information',
  tone = 'accentText',
  message,
  actionLabel,
  onAction,
  isFloating = false,
}) {
  const { colors } = useTheme();
  const Surface = onAction ? Touchable : View;
  return (
    <Surface
      onPress={onAction && (() => onAction())}
      className="min-h-12 flex-row items-center gap-3 rounded-2xl border-2 bg-card px-3.5 py-2.5"
      style={[{ borderColor: `${colors[tone]}55` }, isFloating && FLOATING_SHADOW]}
    >
      <Icon name={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="caption" aria-live={tone === 'danger' ? 'polite' : undefined}>
          {message}
        </Text>
        {onAction && (
          <Text variant="chip" tone="accentText">
            {actionLabel}
          </Text>
        )}
      </View>
    </Surface>
  );
}
