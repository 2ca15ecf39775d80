import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { HAZARD_STYLES } from '../../utils/categoryStyles.js';
import { getLocationText } from '../../utils/coordinateText.js';
import { BaseMap } from '../map/BaseMap.jsx';
import { HazardMarker } from '../map/HazardMarker.jsx';
import { ReportPhotos } from '../reports/ReportPhotos.jsx';
import { Badge } from '../ui/Badge.jsx';
import { Card } from '../ui/Card.jsx';
import { IconTile } from '../ui/IconTile.jsx';
import { Text } from '../ui/Text.jsx';
import { DecisionButtons } from './DecisionButtons.jsx';
import { FlagReasons } from './FlagReasons.jsx';

export function QueuedReportCard({ report, nowMs }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormat();
  const { category, confirmCount, dismissCount } = report;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile {...HAZARD_STYLES[category]} />
        <View className="flex-1">
          <Text role="heading" variant="subheading">
            {t(`hazard.${category}`)}
          </Text>
          <Text variant="caption" tone="secondary">
            {getLocationText(report)}
          </Text>
        </View>
      </View>
      {report.status !== 'active' && (
        <Badge icon="map-marker-off" label={t('moderation.ended')} className="self-start" />
      )}
      <FlagReasons report={report} nowMs={nowMs} />
      <ReportPhotos photoUrls={report.photoUrls} />
      {Boolean(report.note) && <Text>{report.note}</Text>}
      <View className="h-28 overflow-hidden rounded-2xl">
        <BaseMap initialCenter={report} isInteractive={false} liteMode>
          <HazardMarker category={category} coordinate={report} />
        </BaseMap>
      </View>
      <Text variant="caption" tone="secondary">
        {t('moderation.reportSummary', {
          timeAgo: formatTimeAgo(report.createdAtMs, nowMs),
          confirmCount,
          dismissCount,
        })}
      </Text>
      <DecisionButtons reportId={report.id} />
    </Card>
  );
}
