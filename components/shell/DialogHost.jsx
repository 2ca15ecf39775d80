import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentDialog } from '../../context/DialogContext.jsx';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { Button } from '../ui/Button.jsx';
import { IconTile } from '../ui/IconTile.jsx';
import { Text } from '../ui/Text.jsx';

function Dialog({ content: { icon, tone, title, message, actions }, closeDialog }) {
  const insets = useSafeAreaInsets();
  const dismissDialog = () => closeDialog(null);
  useBackHandler(dismissDialog);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={dismissDialog}
    >
      <View
        className="flex-1 justify-end bg-black/60 px-4"
        style={{ paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 }}
      >
        <Pressable aria-hidden onPress={dismissDialog} style={StyleSheet.absoluteFill} />
        <ScrollView
          role="dialog"
          className="grow-0 rounded-[32px] border-2 border-border bg-background"
          contentContainerClassName="gap-2.5 p-5"
        >
          <View className="items-center gap-2 pb-2 pt-1">
            {icon && <IconTile icon={icon} tone={tone} size={64} />}
            <Text role="heading" aria-live="polite" variant="subheading" align="center" className="mt-1">
              {title}
            </Text>
            {Boolean(message) && (
              <Text tone="secondary" align="center">
                {message}
              </Text>
            )}
          </View>
          {actions.map(({ label, value, variant }) => (
            <Button key={label} label={label} variant={variant} onPress={() => closeDialog(value)} />
          ))}
        </ScrollView>
      </View>
    </Animated.View>
  );
}

/** Shows the current dialog above `children`, and hides them from screen readers meanwhile. */
export function DialogHost({ children }) {
  const dialog = useCurrentDialog();
  return (
    <>
      {/* `collapsable` keeps this view in the native tree, so that `aria-hidden` does not re-parent the screens. */}
      <View testID="screens" collapsable={false} aria-hidden={Boolean(dialog)} className="flex-1 bg-background">
        {children}
      </View>
      {dialog && <Dialog {...dialog} />}
    </>
  );
}
