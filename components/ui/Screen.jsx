import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme.js';
import { navigateBack } from '../../services/navigation.js';
import { ScreenHeader } from './ScreenHeader.jsx';

/** The height that the floating tab bar and its margin cover above the bottom safe area. */
export const TAB_BAR_CLEARANCE = 72;

const GLOW_STYLE = { position: 'absolute', top: 0, width: '100%', height: 320, pointerEvents: 'none' };

/** Returns the bottom padding that keeps scrolling content clear of the home indicator and, on a tab, the tab bar. */
export function useBottomPadding(isTab) {
  return useSafeAreaInsets().bottom + 16 + (isTab ? TAB_BAR_CLEARANCE : 0);
}

/**
 * A screen with safe areas, keyboard avoidance, a header when it has a `title`, and a `footer` for its main action.
 * Children scroll with screen padding and a gap of 12; with `isScrollable={false}` they fill the rest, unpadded.
 */
export function Screen({
  label,
  title,
  headerAction,
  footer,
  isTab = false,
  isScrollable = true,
  onBack = navigateBack,
  refreshControl,
  children,
}) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding(isTab);

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.background }}>
      <LinearGradient
        colors={[`${colors.accent}${isDark ? '33' : '14'}`, `${colors.accent}00`]}
        locations={[0, 0.45]}
        start={{ x: 1, y: 0 }}
        end={{ x: 0.3, y: 1 }}
        style={GLOW_STYLE}
      />
      <View style={{ height: insets.top }} />
      {Boolean(title) && (
        <ScreenHeader label={label} title={title} action={headerAction} onBack={isTab ? null : onBack} />
      )}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={{
            flexGrow: 1,
            gap: 12,
            paddingHorizontal: 20,
            paddingBottom: footer ? 12 : bottomPadding,
          }}
        >
          {children}
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer && (
        <View className="gap-2.5 px-5 pt-3" style={{ paddingBottom: bottomPadding }}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
