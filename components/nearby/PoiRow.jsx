import { useTranslation } from 'react-i18next';
import { useAvailableCoupons } from '../../hooks/useAvailableCoupons.js';
import { selectCouponsAtPoi } from '../../utils/partnerPois.js';
import { getPoiName, getPoiStyle } from '../../utils/poiText.js';
import { Row } from '../ui/Row.jsx';
import { OpeningStatus } from './OpeningStatus.jsx';

/** A POI's name, opening status, coupons and number of hazards near it. Other props go to `Row`. */
export function PoiRow({ poi, hazardCount = 0, ...rowProps }) {
  const { t } = useTranslation();
  const couponCount = selectCouponsAtPoi(useAvailableCoupons(), poi).length;
  const { icon, color } = getPoiStyle({ category: poi.category, isPartner: couponCount > 0 });
  const details = [
    couponCount > 0 && t('nearby.couponCount', { count: couponCount }),
    hazardCount > 0 && t('nearby.hazardCount', { count: hazardCount }),
  ];
  return (
    <Row
      icon={icon}
      iconColor={color}
      title={getPoiName(poi, t)}
      subtitle={<OpeningStatus poi={poi} details={details} />}
      {...rowProps}
    />
  );
}
