import { useTranslation } from 'react-i18next';
import { useShowOnMap } from '../../context/MapContext.jsx';
import { getBoundsAround, getDistanceM } from '../../functions/src/domain/geometry.js';
import { useNearestPois } from '../../hooks/useNearestPois.js';
import { usePullToRefresh } from '../../hooks/usePullToRefresh.js';
import { useReportsInBounds } from '../../hooks/useReportsInBounds.js';
import { NEARBY_RADII_M, POI_HAZARD_RADIUS_M, selectNearest } from '../../utils/proximity.js';
import { Banner } from '../ui/Banner.jsx';
import { ErrorState } from '../ui/ErrorState.jsx';
import { List } from '../ui/List.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { StateView } from '../ui/StateView.jsx';
import { DistanceLabel } from './DistanceLabel.jsx';
import { OsmCredit } from './OsmCredit.jsx';
import { PoiRow } from './PoiRow.jsx';

const [REPORT_RADIUS_M] = NEARBY_RADII_M;

function EmptyState({ isLoading, isFromCache, isOutsideCoverage, error, refresh }) {
  const { t } = useTranslation();
  if (isLoading) return <Skeleton rowCount={6} />;
  if (isFromCache) return <ErrorState error={error} onRetry={error && refresh} />;
  if (isOutsideCoverage)
    return (
      <StateView icon="map-marker-off-outline" title={t('nearby.noData.title')} message={t('nearby.noData.message')} />
    );
  return (
    <StateView icon="map-search-outline" title={t('nearby.noPlaces.title')} message={t('nearby.noPlaces.message')} />
  );
}

export function NearestPoiList({ origin, categories, isOpenNow }) {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  const result = useNearestPois({ origin, categories, isOpenNow });
  const { pois, isFromCache, error, refresh } = result;
  const { reports } = useReportsInBounds(getBoundsAround(origin, REPORT_RADIUS_M));
  const refreshProps = usePullToRefresh(refresh);
  const hasPois = pois.length > 0;

  function countHazards(poi) {
    const areHazardsLoaded = getDistanceM(origin, poi) + POI_HAZARD_RADIUS_M <= REPORT_RADIUS_M;
    return areHazardsLoaded ? selectNearest(reports, poi, POI_HAZARD_RADIUS_M).length : undefined;
  }

  function renderPoi(poi) {
    return (
      <PoiRow
        poi={poi}
        hazardCount={countHazards(poi)}
        trailing={<DistanceLabel origin={origin} target={poi} />}
        onPress={() => showOnMap({ type: 'poi', poi })}
      />
    );
  }

  return (
    <List
      isTab
      items={pois}
      renderItem={renderPoi}
      header={
        hasPois &&
        isFromCache && (
          <Banner
            icon="cloud-off-outline"
            tone="warning"
            message={t('nearby.cachedPlaces')}
            actionLabel={t('common.retry')}
            onAction={error && refresh}
          />
        )
      }
      footer={hasPois && <OsmCredit />}
      emptyState={<EmptyState {...result} />}
      {...refreshProps}
    />
  );
}
