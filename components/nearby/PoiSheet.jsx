import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useCoarsePosition } from '../../context/PositionContext.jsx';
import { useSignInGate } from '../../context/SignInGateContext.jsx';
import { getDistanceM } from '../../functions/src/domain/geometry.js';
import { usePoiDetails } from '../../hooks/usePoiTiles.js';
import { createPoiShareMessage, getPoiName, getPoiStyle, getPoiTypeLabel } from '../../utils/poiText.js';
import { SelectionHeader } from '../map/SelectionHeader.jsx';
import { Button } from '../ui/Button.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { Text } from '../ui/Text.jsx';
import { OpeningHoursCard } from './OpeningHoursCard.jsx';
import { OsmCredit } from './OsmCredit.jsx';
import { PoiActions } from './PoiActions.jsx';
import { PoiCoupons } from './PoiCoupons.jsx';
import { PoiHazards } from './PoiHazards.jsx';

/** The sheet of a POI, a partner's branch or any other search result. Other props go to `Sheet`. */
export function PoiSheet({ poi: selectedPoi, ...sheetProps }) {
  const { t } = useTranslation();
  const { formatDistance, joinDetails } = useFormat();
  const { requireSignIn } = useSignInGate();
  const position = useCoarsePosition();
  const poi = usePoiDetails(selectedPoi);
  const { lat, lng, category, address } = poi;
  const { icon, color } = getPoiStyle(poi);
  const name = getPoiName(poi, t);
  const label = joinDetails([getPoiTypeLabel(poi, t), position && formatDistance(getDistanceM(position, poi))]);

  function planRoute() {
    requireSignIn(() => router.navigate({ pathname: '/route-planner', params: { lat, lng, name } }));
  }

  return (
    <Sheet
      maxHeightRatio={0.7}
      edgeColor={color}
      footer={<Button icon="directions" label={t('common.routeHere')} onPress={planRoute} />}
      {...sheetProps}
    >
      <SelectionHeader
        icon={icon}
        iconColor={color}
        label={label}
        title={name}
        titleVariant="subheading"
        shareMessage={createPoiShareMessage(poi, name)}
      />
      {Boolean(address) && <Text tone="secondary">{address}</Text>}
      <PoiActions poi={poi} />
      {category && <OpeningHoursCard poi={poi} />}
      <PoiCoupons poi={poi} />
      <PoiHazards poi={poi} />
      <OsmCredit />
    </Sheet>
  );
}
