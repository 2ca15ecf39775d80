import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { useOutboxItems } from '../../context/OutboxContext.jsx';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow.js';
import { usePermission } from '../../hooks/usePermission.js';
import { PoiLayerStatus } from '../nearby/PoiLayerStatus.jsx';
import { OutboxBadge } from '../outbox/OutboxBadge.jsx';
import { Badge } from '../ui/Badge.jsx';
import { Banner } from '../ui/Banner.jsx';
import { HazardBanner } from './HazardBanner.jsx';

/** The badges and banners below the filter chips. */
export function MapNotices({ hazardLayer, poiLayer, onRecenter }) {
  const { t } = useTranslation();
  const isOffline = !useIsOnline() || hazardLayer.status === 'offline';
  const hasPendingReports = useOutboxItems().length > 0;
  const { status: locationStatus, enablePermission } = usePermission('location');
  const isLocationOff = locationStatus !== undefined && locationStatus !== 'granted';
  // On a small phone, whatever follows the location banner reaches down to the map's buttons.
  const isBesideButtons = useIsNarrowWindow() && isLocationOff;

  function enableLocation() {
    onRecenter();
    enablePermission();
  }

  return (
    <View pointerEvents="box-none" className="gap-2 px-5">
      {isLocationOff && (
        <Banner
          icon="crosshairs-off"
          tone="warning"
          message={t('map.locationOff')}
          actionLabel={t('map.enableLocation')}
          onAction={enableLocation}
          isFloating
        />
      )}
      <View pointerEvents="box-none" className={`gap-2 ${isBesideButtons ? 'me-14' : ''}`}>
        <HazardBanner hazardLayer={hazardLayer} hasPendingReports={hasPendingReports} />
        <View
          pointerEvents="box-none"
          aria-live="polite"
          className="flex-row flex-wrap items-center justify-center gap-2"
        >
          {isOffline && <Badge icon="cloud-off-outline" tone="warning" label={t('common.offline')} isFloating />}
          <OutboxBadge />
          <PoiLayerStatus status={poiLayer.status} retry={poiLayer.retry} />
        </View>
      </View>
    </View>
  );
}
