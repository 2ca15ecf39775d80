import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useShowOnMap } from '../../context/MapContext.jsx';
import { isReportExpired } from '../../functions/src/domain/reports.js';
import { HAZARD_STYLES } from '../../utils/categoryStyles.js';
import { getLocationText } from '../../utils/coordinateText.js';
import { Card } from '../ui/Card.jsx';
import { IconTile } from '../ui/IconTile.jsx';
import { PointsChip } from '../ui/PointsChip.jsx';
import { Text } from '../ui/Text.jsx';

const STATUS_TONES = { active: 'accentText', resolved: 'success', removed: 'danger' };

export function OwnReportRow({ report, nowMs }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormat();
  const showOnMap = useShowOnMap();
  // The scheduled job resolves an expired report a few minutes late.
  const status = report.status === 'active' && isReportExpired(report, nowMs) ? 'resolved' : report.status;

  return (
    <Card className="flex-row items-center gap-3.5" onPress={() => showOnMap({ type: 'report', reportId: report.id })}>
      <IconTile {...HAZARD_STYLES[report.category]} />
      <View className="flex-1">
        <Text variant="strong">{t(`hazard.${report.category}`)}</Text>
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {getLocationText(report)}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="captionStrong" tone={STATUS_TONES[status]}>
            {t(`myReports.status.${status}`)}
          </Text>
          <Text variant="caption" tone="secondary">
            {formatTimeAgo(report.createdAtMs, nowMs)}
          </Text>
        </View>
      </View>
      <PointsChip points={report.earnedPoints} />
    </Card>
  );
}
