import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useShowOnMap } from '../../context/MapContext.jsx';
import { getBoundsAround } from '../../functions/src/domain/geometry.js';
import { useReportsInBounds } from '../../hooks/useReportsInBounds.js';
import { POI_HAZARD_RADIUS_M, selectNearest } from '../../utils/proximity.js';
import { ReportRow } from '../reports/ReportRow.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { Text } from '../ui/Text.jsx';
import { DistanceLabel } from './DistanceLabel.jsx';

const EMPTY_TEXT_KEYS = {
  ready: 'nearby.noHazardsHere',
  loading: 'common.loading',
  offline: 'nearby.hazardsUnknown',
  error: 'nearby.hazardsUnknown',
};

export function PoiHazards({ poi }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const showOnMap = useShowOnMap();
  const { reports, status } = useReportsInBounds(getBoundsAround(poi, POI_HAZARD_RADIUS_M));
  const nearbyReports = selectNearest(reports, poi, POI_HAZARD_RADIUS_M);

  return (
    <>
      <SectionLabel>{t('nearby.hazardsWithin', { distance: formatDistance(POI_HAZARD_RADIUS_M) })}</SectionLabel>
      {nearbyReports.length === 0 && (
        <Text variant="caption" tone="secondary">
          {t(EMPTY_TEXT_KEYS[status])}
        </Text>
      )}
      {nearbyReports.map((report) => (
        <ReportRow
          key={report.id}
          report={report}
          trailing={<DistanceLabel origin={poi} target={report} />}
          onPress={() => showOnMap({ type: 'report', reportId: report.id })}
        />
      ))}
    </>
  );
}
