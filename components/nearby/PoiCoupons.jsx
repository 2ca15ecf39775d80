import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../context/LanguageContext.jsx';
import { getLocalizedText } from '../../functions/src/domain/coupons.js';
import { useAvailableCoupons } from '../../hooks/useAvailableCoupons.js';
import { POI_STYLES } from '../../utils/categoryStyles.js';
import { selectCouponsAtPoi } from '../../utils/partnerPois.js';
import { PointsChip } from '../ui/PointsChip.jsx';
import { Row } from '../ui/Row.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';

export function PoiCoupons({ poi }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const coupons = selectCouponsAtPoi(useAvailableCoupons(), poi);
  if (coupons.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('nearby.couponsHere')}</SectionLabel>
      {coupons.map((coupon) => (
        <Row
          key={coupon.id}
          icon={POI_STYLES.partner.icon}
          iconColor={POI_STYLES.partner.color}
          title={getLocalizedText(coupon.title, language)}
          trailing={<PointsChip points={coupon.cost} />}
          onPress={() => router.navigate(`/coupon/${coupon.id}`)}
        />
      ))}
    </>
  );
}
