import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { ACCENT_SHADOW } from '../../utils/theme.js';
import { IconTile } from '../ui/IconTile.jsx';
import { Screen } from '../ui/Screen.jsx';
import { Text } from '../ui/Text.jsx';

/** The frame of a sign-in step. The icon is beside the text or omitted, so that the field stays above the keyboard. */
export function SignInStep({ icon, heading, message, children, ...screenProps }) {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  return (
    <Screen label={t('signIn.label')} title={t('common.signIn')} {...screenProps}>
      <Animated.View entering={FadeInDown.duration(300)}>
        <View className="flex-row items-center gap-4 pb-3 pt-2">
          {!isCompactLayout && (
            <View className="rounded-[21px]" style={ACCENT_SHADOW}>
              <IconTile icon={icon} tone="accent" size={70} isSolid />
            </View>
          )}
          <View className="flex-1 gap-1">
            <Text role="heading" variant="subheading">
              {heading}
            </Text>
            <Text tone="secondary">{message}</Text>
          </View>
        </View>
      </Animated.View>
      {children}
    </Screen>
  );
}
