import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useShowOnMap } from '../../context/MapContext.jsx';
import { HAZARD_CATEGORIES } from '../../functions/src/domain/categories.js';
import { useNearestReports } from '../../hooks/useNearestReports.js';
import { usePullToRefresh } from '../../hooks/usePullToRefresh.js';
import { ReportRow } from '../reports/ReportRow.jsx';
import { Banner } from '../ui/Banner.jsx';
import { Button } from '../ui/Button.jsx';
import { ErrorState } from '../ui/ErrorState.jsx';
import { List } from '../ui/List.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { StateView } from '../ui/StateView.jsx';
import { DistanceLabel } from './DistanceLabel.jsx';

function EmptyState({ status, retry, radiusM, isFiltered }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  if (status === 'loading') return <Skeleton rowCount={6} />;
  if (status !== 'ready') return <ErrorState onRetry={retry} />;
  const distance = formatDistance(radiusM);
  const message = t(isFiltered ? 'nearby.noHazards.filteredMessage' : 'nearby.noHazards.message', { distance });
  return <StateView icon="shield-check" tone="success" title={t('nearby.noHazards.title')} message={message} />;
}

function getNoticeKey({ status, isTruncated }) {
  if (status === 'offline' || status === 'error') return 'nearby.cachedHazards';
  return isTruncated ? 'nearby.truncatedHazards' : null;
}

/** The hazards nearest to `origin`. Empty `selectedCategories` mean all. */
export function NearestHazardList({ origin, selectedCategories }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const showOnMap = useShowOnMap();
  const isFiltered = selectedCategories.length > 0;
  const reportResult = useNearestReports(origin, isFiltered ? selectedCategories : HAZARD_CATEGORIES);
  const { reports, retry, nextRadiusM, increaseRadius } = reportResult;
  const refreshProps = usePullToRefresh(retry);
  const noticeKey = reports.length > 0 && getNoticeKey(reportResult);

  function renderReport(report) {
    return (
      <ReportRow
        report={report}
        trailing={<DistanceLabel origin={origin} target={report} />}
        onPress={() => showOnMap({ type: 'report', reportId: report.id })}
      />
    );
  }

  return (
    <List
      isTab
      items={reports}
      renderItem={renderReport}
      header={noticeKey && <Banner icon="alert-outline" tone="warning" message={t(noticeKey)} />}
      footer={
        reports.length > 0 &&
        nextRadiusM && (
          <Button
            variant="secondary"
            label={t('nearby.hazardsWithin', { distance: formatDistance(nextRadiusM) })}
            icon="radar"
            onPress={increaseRadius}
          />
        )
      }
      emptyState={<EmptyState {...reportResult} isFiltered={isFiltered} />}
      {...refreshProps}
    />
  );
}
