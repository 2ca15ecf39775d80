import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useShowOnMap } from '../../context/MapContext.jsx';
import { usePullToRefresh } from '../../hooks/usePullToRefresh.js';
import { NEARBY_HAZARD_RADIUS_M, selectNearest } from '../../utils/proximity.js';
import { CategoryFilter } from '../map/CategoryFilter.jsx';
import { ReportRow } from '../reports/ReportRow.jsx';
import { Banner } from '../ui/Banner.jsx';
import { ErrorState } from '../ui/ErrorState.jsx';
import { List } from '../ui/List.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { StateView } from '../ui/StateView.jsx';
import { DistanceLabel } from './DistanceLabel.jsx';

function EmptyState({ status, retry, isFiltered }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  if (status === 'loading' || status === 'idle') return <Skeleton rowCount={6} />;
  if (status !== 'ready') return <ErrorState onRetry={retry} />;
  const distance = formatDistance(NEARBY_HAZARD_RADIUS_M);
  const message = t(isFiltered ? 'nearby.noHazards.filteredMessage' : 'nearby.noHazards.message', { distance });
  return <StateView icon="shield-check" tone="success" title={t('nearby.noHazards.title')} message={message} />;
}

function getNoticeKey({ status, isTruncated }) {
  if (status === 'offline' || status === 'error') return 'nearby.cachedHazards';
  return isTruncated ? 'nearby.truncatedHazards' : null;
}

/** The Hazards segment of the Nearby tab. `reportResult` is the result of `useReportsInBounds` around `origin`. */
export function NearbyHazards({ origin, reportResult }) {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  const [selectedCategories, setSelectedCategories] = useState([]);
  const refreshProps = usePullToRefresh(reportResult.retry);
  const isFiltered = selectedCategories.length > 0;
  const matches = reportResult.reports.filter((report) => !isFiltered || selectedCategories.includes(report.category));
  const reports = selectNearest(matches, origin, NEARBY_HAZARD_RADIUS_M);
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
    <>
      <CategoryFilter selectedCategories={selectedCategories} onChange={setSelectedCategories} isFloating={false} />
      <List
        isTab
        items={reports}
        renderItem={renderReport}
        header={noticeKey && <Banner icon="alert-outline" tone="warning" message={t(noticeKey)} />}
        emptyState={<EmptyState {...reportResult} isFiltered={isFiltered} />}
        {...refreshProps}
      />
    </>
  );
}
