import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';

/** When a queued report was flagged, and how often for each reason, most frequent first. */
export function FlagReasons({ report, nowMs }) {
  const { t } = useTranslation();
  const { formatNumber, formatTimeAgo } = useFormat();
  const reasonCounts = Object.entries(report.flagReasonCounts).sort(([, first], [, second]) => second - first);

  return (
    <View className="gap-1 rounded-2xl bg-danger/10 px-3.5 py-3">
      <View accessible className="flex-row items-center gap-2">
        <Icon name="flag" size={18} tone="danger" />
        <Text variant="strong" className="flex-1">
          {t('moderation.flagged', { timeAgo: formatTimeAgo(report.queuedAtMs, nowMs) })}
        </Text>
        <Text variant="strong">{formatNumber(report.flagCount)}</Text>
      </View>
      {reasonCounts.map(([reason, count]) => (
        <View key={reason} accessible className="flex-row gap-2 ps-[26px]">
          <Text variant="caption" className="flex-1">
            {t(`flagReason.${reason}`)}
          </Text>
          <Text variant="caption">{formatNumber(count)}</Text>
        </View>
      ))}
    </View>
  );
}
