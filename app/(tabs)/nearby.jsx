import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NearbyHazards } from '../../components/nearby/NearbyHazards.jsx';
import { NearbyPois } from '../../components/nearby/NearbyPois.jsx';
import { BalanceChip } from '../../components/ui/BalanceChip.jsx';
import { Banner } from '../../components/ui/Banner.jsx';
import { Screen } from '../../components/ui/Screen.jsx';
import { SegmentedControl } from '../../components/ui/SegmentedControl.jsx';
import { useNearbyOrigin } from '../../hooks/useNearbyOrigin.js';
import { usePermission } from '../../hooks/usePermission.js';

export default function NearbyScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState('pois');
  const { origin, isOwnPosition } = useNearbyOrigin();
  const { status: permissionStatus, enablePermission } = usePermission('location');
  const segments = [
    { value: 'pois', label: t('nearby.places') },
    { value: 'hazards', label: t('nearby.hazards') },
  ];

  return (
    <Screen
      isTab
      isScrollable={false}
      label={t(isOwnPosition ? 'nearby.aroundYou' : 'nearby.aroundMapCenter')}
      title={t('nearby.title')}
      headerAction={<BalanceChip />}
    >
      <View className="gap-2.5 px-5">
        {permissionStatus && permissionStatus !== 'granted' && (
          <Banner
            icon="crosshairs-off"
            message={t('nearby.locationOff')}
            actionLabel={t('map.enableLocation')}
            onAction={enablePermission}
          />
        )}
        <SegmentedControl segments={segments} value={segment} onChange={setSegment} />
      </View>
      {segment === 'pois' && <NearbyPois origin={origin} />}
      {segment === 'hazards' && <NearbyHazards origin={origin} />}
    </Screen>
  );
}
