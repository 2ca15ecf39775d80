import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useReportTotals } from '../../hooks/useOwnReports.js';
import { REWARD_COLORS } from '../../utils/theme.js';
import { GradientCard } from '../ui/GradientCard.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { Touchable } from '../ui/Touchable.jsx';

/** `value` is undefined until it loads. */
function Statistic({ icon, label, value }) {
  const { formatNumber } = useFormat();
  const valueText = value === undefined ? '–' : formatNumber(value);
  return (
    <View
      accessible
      aria-label={`${label}: ${valueText}`}
      className="w-2/5 grow rounded-[20px] bg-black/15 px-3 py-2.5"
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Icon name={icon} color={REWARD_COLORS.gold} size={20} />
        <Text variant="heading" tone="white">
          {valueText}
        </Text>
      </View>
      <Text variant="caption" tone="white" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

export function ProfileCard({ profile }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const totals = useReportTotals();
  const [initial] = Array.from(profile.displayName);

  return (
    <GradientCard className="gap-4 p-4">
      <View className="flex-row items-center gap-3">
        <View aria-hidden className="h-14 w-14 justify-center rounded-[18px] bg-white">
          <Text variant="title" tone="accent" align="center" maxFontSizeMultiplier={1}>
            {initial}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant="subheading" tone="white">
            {profile.displayName}
          </Text>
          <Text variant="caption" tone="white">
            {t('profile.memberSince', { date: formatDate(profile.createdAtMs, { month: 'long', year: 'numeric' }) })}
          </Text>
        </View>
        <Touchable
          aria-label={t('profile.editName')}
          onPress={() => router.navigate('/settings/name')}
          className="h-12 w-12 items-center justify-center rounded-2xl bg-black/15"
        >
          <Icon name="pencil" tone="white" />
        </Touchable>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Statistic icon="shield-star" label={t('profile.stats.level')} value={profile.level} />
        <Statistic icon="star-four-points-circle" label={t('profile.stats.points')} value={profile.points} />
        <Statistic icon="map-marker-alert" label={t('profile.stats.reports')} value={totals?.reportCount} />
        <Statistic icon="check-decagram" label={t('profile.stats.confirms')} value={totals?.confirmCount} />
      </View>
    </GradientCard>
  );
}
