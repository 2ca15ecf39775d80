import { View } from 'react-native';
import { IconTile } from '../ui/IconTile.jsx';
import { Text } from '../ui/Text.jsx';

/** Short statements, each `{ icon, tone?, text }`; `tone` is the default for all. */
export function IconList({ items, tone }) {
  return (
    <View className="gap-3">
      {items.map((item) => (
        <View key={item.icon} className="flex-row items-center gap-3">
          <IconTile icon={item.icon} tone={item.tone ?? tone} size={36} />
          <Text className="flex-1">{item.text}</Text>
        </View>
      ))}
    </View>
  );
}
