import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown, FadeOutDown, ZoomIn } from 'react-native-reanimated';
import { playSuccessHaptic } from '../../services/haptics.js';
import { ACCENT_SHADOW } from '../../utils/theme.js';
import { Icon } from '../ui/Icon.jsx';
import { useBottomPadding } from '../ui/Screen.jsx';
import { Text } from '../ui/Text.jsx';
import { Touchable } from '../ui/Touchable.jsx';
import { GradientCard } from './GradientCard.jsx';
import { REWARD_COLORS } from './rewardColors.js';

const VISIBLE_DURATION_MS = 6000;

export function LevelUpCard({ level, onClose }) {
  const { t } = useTranslation();
  const bottom = useBottomPadding(true);
  const title = t('rewards.levelUp.title', { level });
  const handleTimeout = useEffectEvent(onClose);

  useEffect(() => {
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(title);
    const timeoutId = setTimeout(() => handleTimeout(), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [title]);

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
        <GradientCard className="flex-row items-center gap-4 p-5">
          <Animated.View entering={ZoomIn.delay(200)}>
            <View className="h-[72px] w-[72px] items-center justify-center rounded-3xl bg-white/15">
              <Icon name="shield-star" size={48} color={REWARD_COLORS.gold} />
              <Icon name="creation" size={22} tone="white" style={{ position: 'absolute', top: -4, end: -4 }} />
            </View>
          </Animated.View>
          <View className="flex-1 gap-1">
            <Text variant="heading" tone="white">
              {title}
            </Text>
            <Text variant="caption" tone="white">
              {t('rewards.levelUp.message')}
            </Text>
          </View>
        </GradientCard>
      </Touchable>
    </Animated.View>
  );
}
