import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { getLevelProgress } from '../../functions/src/domain/points.js';
import { REWARD_COLORS } from '../../utils/theme.js';
import { GradientCard } from '../ui/GradientCard.jsx';
import { Icon } from '../ui/Icon.jsx';
import { ProgressBar } from '../ui/ProgressBar.jsx';
import { Text } from '../ui/Text.jsx';

export function BalanceCard({ points }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { level, missingPoints, progress } = getLevelProgress(points);

  return (
    <GradientCard className="gap-2.5 px-6 py-5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View accessible>
          <Text variant="label" tone="white">
            {t('rewards.yourPoints')}
          </Text>
          <Text variant="display" tone="white">
            {formatNumber(points)}
          </Text>
        </View>
        <View className="min-h-10 flex-row items-center gap-1.5 rounded-2xl bg-black/15 px-3">
          <Icon name="shield-star" size={24} color={REWARD_COLORS.gold} />
          <Text variant="chip" tone="white">
            {t('rewards.level', { level })}
          </Text>
        </View>
      </View>
      <ProgressBar
        progress={progress}
        label={t('rewards.levelProgress')}
        trackClassName="bg-white/20"
        fillClassName="bg-amber-300"
      />
      <Text variant="caption" tone="white">
        {t('rewards.pointsToNextLevel', { count: missingPoints, level: level + 1 })}
      </Text>
    </GradientCard>
  );
}
