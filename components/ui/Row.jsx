import { View } from 'react-native';
import { Card } from './Card.jsx';
import { Icon } from './Icon.jsx';
import { IconTile } from './IconTile.jsx';
import { Text } from './Text.jsx';

/**
 * A bordered row with a tinted icon tile. It ends in `trailing`, or in `value` and, when pressable, a chevron.
 * `subtitle` is a string or nested `Text`.
 */
export function Row({
  icon,
  iconTone,
  iconColor,
  title,
  titleTone,
  subtitle,
  value,
  trailing,
  className = '',
  ...props
}) {
  return (
    <Card className={`flex-row items-center gap-3.5 ${className}`} {...props}>
      {icon && <IconTile icon={icon} tone={iconTone} color={iconColor} />}
      <View className="flex-1">
        <Text variant="strong" tone={titleTone}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="strong" align="end" className="max-w-[40%]">
          {value}
        </Text>
      )}
      {trailing ?? (props.onPress && <Icon name="chevron-right" tone="secondary" />)}
    </Card>
  );
}
