import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useShowOnMap } from '../../context/MapContext.jsx';
import { usePoiDetails } from '../../hooks/usePoiTiles.js';
import { createBranchPoi } from '../../utils/partnerPois.js';
import { OpeningStatus } from '../nearby/OpeningStatus.jsx';
import { Card } from '../ui/Card.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { IconTile } from '../ui/IconTile.jsx';
import { Text } from '../ui/Text.jsx';
import { Touchable } from '../ui/Touchable.jsx';

/** A branch of `offer` with its hours and distance. The row opens it on the map, and its button plans a route. */
export function BranchRow({ offer, branch }) {
  const { t } = useTranslation();
  const { formatDistance, joinDetails } = useFormat();
  const showOnMap = useShowOnMap();
  const poi = usePoiDetails(createBranchPoi(offer, branch));
  const { name, lat, lng } = poi;
  const distance = branch.distanceM !== undefined && formatDistance(branch.distanceM);

  return (
    <Card className="flex-row items-center gap-2">
      <Touchable
        accessibilityHint={t('coupon.showOnMap')}
        onPress={() => showOnMap({ type: 'poi', poi })}
        className="min-h-12 flex-1 flex-row items-center gap-3.5"
      >
        <IconTile icon="store-marker" tone="points" />
        <View className="flex-1">
          <Text variant="strong">{name}</Text>
          {poi.openIntervals ? (
            <OpeningStatus poi={poi} details={[distance]} />
          ) : (
            <Text variant="caption" tone="secondary">
              {joinDetails([distance, branch.address ?? t('coupon.showOnMap')])}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="directions"
        label={t('common.routeHere')}
        onPress={() => router.navigate({ pathname: '/route-planner', params: { lat, lng, name } })}
      />
    </Card>
  );
}
