import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useReportTotals } from '../../hooks/useOwnReports.js';
import { ACCENT_SHADOW } from '../../utils/theme.js';
import { Icon } from '../ui/Icon.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { Text } from '../ui/Text.jsx';

/** `value` is undefined until it loads. */
function Statistic({ icon, tone, label, value }) {
  const { formatNumber } = useFormat();
  const valueText = value === undefined ? '–' : formatNumber(value);
  return (
    <View
      accessible
      aria-label={`${label}: ${valueText}`}
      className="min-w-[45%] grow rounded-[20px] border border-border bg-background px-3.5 py-2.5"
    >
      <View className="flex-row items-center gap-2">
        <Icon name={icon} tone={tone} size={20} />
        <Text variant="heading">{valueText}</Text>
      </View>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
    </View>
  );
}

export function ProfileCard({ profile }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const totals = useReportTotals();
  const [initial] = profile.displayName;

  return (
    <View className="gap-4 rounded-[32px] border-2 border-border bg-card p-3.5">
      <View className="flex-row items-center gap-3.5">
        <View aria-hidden className="h-16 w-16 justify-center rounded-[20px] bg-accent" style={ACCENT_SHADOW}>
          <Text variant="title" tone="white" align="center" maxFontSizeMultiplier={1}>
            {initial}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant="subheading">{profile.displayName}</Text>
          <Text variant="caption" tone="secondary">
            {t('profile.memberSince', { date: formatDate(profile.createdAtMs, { month: 'long', year: 'numeric' }) })}
          </Text>
        </View>
        <IconButton icon="pencil-outline" label={t('profile.editName')} onPress={() => router.push('/settings/name')} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Statistic icon="shield-star" tone="accentText" label={t('profile.stats.level')} value={profile.level} />
        <Statistic
          icon="star-four-points-circle"
          tone="points"
          label={t('profile.stats.points')}
          value={profile.points}
        />
        <Statistic
          icon="map-marker-alert"
          tone="danger"
          label={t('profile.stats.reports')}
          value={totals?.reportCount}
        />
        <Statistic
          icon="check-decagram"
          tone="success"
          label={t('profile.stats.confirms')}
          value={totals?.confirmCount}
        />
      </View>
    </View>
  );
}
