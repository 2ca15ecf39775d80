import { View } from 'react-native';
import { Button } from './Button.jsx';
import { IconTile } from './IconTile.jsx';
import { Text } from './Text.jsx';

/** An empty, offline or denied state: what happened, and an optional button for what to do next. */
export function StateView({ icon, tone, title, message, actionLabel, onAction }) {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-8">
      <IconTile icon={icon} tone={tone} size={76} />
      <Text variant="subheading" align="center" className="mt-2">
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="secondary" align="center">
          {message}
        </Text>
      )}
      {onAction && <Button label={actionLabel} onPress={() => onAction()} className="mt-3 min-w-44" />}
    </View>
  );
}
