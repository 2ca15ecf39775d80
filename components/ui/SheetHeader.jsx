import { View } from 'react-native';
import { IconTile } from './IconTile.jsx';
import { Text } from './Text.jsx';

/** The first row of a `Sheet`: an icon tile, a `label` above the `title`, and `children` as its buttons. */
export function SheetHeader({ icon, iconColor, label, title, titleVariant = 'heading', children }) {
  return (
    <View className="flex-row items-center gap-2.5">
      {icon && <IconTile icon={icon} color={iconColor} size={52} />}
      <View className="flex-1">
        {Boolean(label) && (
          <Text variant="label" tone="accentText" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        )}
        <Text role="heading" variant={titleVariant}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
