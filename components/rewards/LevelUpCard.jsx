import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown, FadeOutDown, ZoomIn } from 'react-native-reanimated';
import { useAutoDismiss } from '../../hooks/useAutoDismiss.js';
import { playSuccessHaptic } from '../../services/haptics.js';
import { ACCENT_SHADOW, REWARD_COLORS } from '../../utils/theme.js';
import { GradientCard } from '../ui/GradientCard.jsx';
import { Icon } from '../ui/Icon.jsx';
import { useBottomPadding } from '../ui/Screen.jsx';
import { Text } from '../ui/Text.jsx';
import { Touchable } from '../ui/Touchable.jsx';

const VISIBLE_DURATION_MS = 6000;

export function LevelUpCard({ level, onClose }) {
  const { t } = useTranslation();
  const bottom = useBottomPadding(true);

  useAutoDismiss(onClose, VISIBLE_DURATION_MS);

  useEffect(() => {
    playSuccessHaptic();
  }, []);

  return (
    <Animated.View
      entering={FadeInDown}
      exiting={FadeOutDown}
      style={{ position: 'absolute', left: 20, right: 20, bottom }}
    >
      <Touchable
        accessibilityHint={t('common.close')}
        onPress={onClose}
        className="rounded-[32px]"
        style={ACCENT_SHADOW}
      >
        <GradientCard className="flex-row items-center gap-3.5 p-4">
          <Animated.View entering={ZoomIn.delay(200)}>
            <View className="h-14 w-14 items-center justify-center rounded-[18px] bg-white/15">
              <Icon name="shield-star" size={38} color={REWARD_COLORS.gold} />
              <Icon name="creation" size={22} tone="white" style={{ position: 'absolute', top: -4, end: -4 }} />
            </View>
          </Animated.View>
          <View className="flex-1 gap-1">
            <Text aria-live="polite" variant="heading" tone="white">
              {t('rewards.levelUp.title', { level })}
            </Text>
            <Text variant="caption" tone="white" maxFontSizeMultiplier={1.4}>
              {t('rewards.levelUp.message')}
            </Text>
          </View>
        </GradientCard>
      </Touchable>
    </Animated.View>
  );
}
