import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useNowMs } from '../../hooks/useNowMs.js';
import { getLocationText } from '../../utils/coordinateText.js';
import { Badge } from '../ui/Badge.jsx';
import { Card } from '../ui/Card.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { ReportPhotos } from './ReportPhotos.jsx';

function getAuthorKey(report, isOwnReport) {
  if (isOwnReport) return 'report.author.self';
  return report.isAuthorDeleted ? 'report.author.deleted' : 'report.author.member';
}

export function ReportDetails({ report, isOwnReport }) {
  const { t } = useTranslation();
  const { formatTimeAgo, joinDetails } = useFormat();
  const nowMs = useNowMs();
  const timeTexts = [
    t('report.reportedAt', { timeAgo: formatTimeAgo(report.createdAtMs, nowMs) }),
    report.lastConfirmedAtMs &&
      t('report.lastConfirmedAt', { timeAgo: formatTimeAgo(report.lastConfirmedAtMs, nowMs) }),
  ];

  return (
    <>
      <ReportPhotos photoUrls={report.photoUrls} />
      <View className="gap-0.5">
        <Text variant="strong">{getLocationText(report)}</Text>
        <Text variant="caption" tone="secondary">
          {joinDetails(timeTexts)}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon name="account-circle-outline" size={15} tone="secondary" />
          <Text variant="caption" tone="secondary" className="flex-1">
            {t(getAuthorKey(report, isOwnReport))}
          </Text>
        </View>
      </View>
      {Boolean(report.note) && (
        <Card>
          <Text selectable>{report.note}</Text>
        </Card>
      )}
      {/* Everyone else sees the counts on the vote buttons. */}
      {isOwnReport && (
        <View className="flex-row flex-wrap gap-2">
          <Badge
            icon="check-bold"
            tone="success"
            label={t('report.vote.confirm', { voteCount: report.confirmCount })}
          />
          <Badge icon="close-thick" label={t('report.vote.dismiss', { voteCount: report.dismissCount })} />
        </View>
      )}
    </>
  );
}
