import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { useOutboxItems } from '../../context/OutboxContext.jsx';
import { usePermission } from '../../hooks/usePermission.js';
import { FLOATING_SHADOW } from '../../utils/theme.js';
import { PoiLayerStatus } from '../nearby/PoiLayerStatus.jsx';
import { Badge } from '../ui/Badge.jsx';
import { Banner } from '../ui/Banner.jsx';
import { Row } from '../ui/Row.jsx';
import { Touchable } from '../ui/Touchable.jsx';

function HazardBanner({ hazardLayer, hasPendingReports }) {
  const { t } = useTranslation();
  const { status, retry, isTruncated, isEmpty, selectedCategories, setSelectedCategories } = hazardLayer;

  if (status === 'error') {
    return (
      <Banner
        icon="cloud-alert"
        tone="danger"
        message={t('map.loadFailed')}
        actionLabel={t('common.retry')}
        onAction={retry}
        isFloating
      />
    );
  }
  if (isTruncated) return <Banner icon="magnify-plus-outline" tone="warning" message={t('map.truncated')} isFloating />;
  if (status !== 'ready' || !isEmpty || hasPendingReports) return null;
  if (selectedCategories.length > 0) {
    return (
      <Banner
        icon="filter-outline"
        message={t('map.noMatches')}
        actionLabel={t('map.showAll')}
        onAction={() => setSelectedCategories([])}
        isFloating
      />
    );
  }
  return (
    <Row
      icon="map-marker-plus"
      title={t('map.empty.title')}
      subtitle={t('map.empty.message')}
      aria-live="polite"
      style={FLOATING_SHADOW}
    />
  );
}

/** The badges and banners below the filter chips. */
export function MapNotices({ hazardLayer, poiLayer, onRecenter }) {
  const { t } = useTranslation();
  const isOffline = !useIsOnline() || hazardLayer.status === 'offline';
  const pendingCount = useOutboxItems().length;
  const { status: locationStatus, enablePermission } = usePermission('location');

  function enableLocation() {
    onRecenter();
    enablePermission();
  }

  return (
    <View pointerEvents="box-none" className="gap-2 px-5">
      {locationStatus !== undefined && locationStatus !== 'granted' && (
        <Banner
          icon="crosshairs-off"
          tone="warning"
          message={t('map.locationOff')}
          actionLabel={t('map.enableLocation')}
          onAction={enableLocation}
          isFloating
        />
      )}
      <HazardBanner hazardLayer={hazardLayer} hasPendingReports={pendingCount > 0} />
      <View
        pointerEvents="box-none"
        aria-live="polite"
        className="flex-row flex-wrap items-center justify-center gap-2"
      >
        {isOffline && <Badge icon="cloud-off-outline" tone="warning" label={t('common.offline')} isFloating />}
        {pendingCount > 0 && (
          <Touchable hitSlop={12} onPress={() => router.navigate('/settings/outbox')}>
            <Badge icon="clock-outline" tone="accentText" label={t('map.pendingCount', { pendingCount })} isFloating />
          </Touchable>
        )}
        <PoiLayerStatus status={poiLayer.status} retry={poiLayer.retry} />
      </View>
    </View>
  );
}
