import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat, useLanguage } from '../../context/LanguageContext.jsx';
import { getAvailabilityError, getLocalizedText } from '../../functions/src/domain/coupons.js';
import { POI_STYLES } from '../../utils/categoryStyles.js';
import { Card } from '../ui/Card.jsx';
import { IconTile } from '../ui/IconTile.jsx';
import { PointsChip } from '../ui/PointsChip.jsx';
import { Text } from '../ui/Text.jsx';
import { CouponTotals } from './CouponTotals.jsx';

const AVAILABILITY_TONES = {
  available: 'success',
  out_of_stock: 'warning',
  coupon_expired: 'danger',
  coupon_retired: 'secondary',
};

/** A coupon in the moderator's catalogue. A press opens its editor. */
export function ManagedCouponCard({ coupon, nowMs }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { formatCalendarDate } = useFormat();
  const availability = getAvailabilityError(coupon, nowMs) ?? 'available';

  return (
    <Card className="gap-3" onPress={() => router.navigate(`/moderation/coupons/${coupon.id}`)}>
      <View className="flex-row items-center gap-3">
        <IconTile {...POI_STYLES[coupon.category]} />
        <View className="flex-1">
          <Text variant="strong">{getLocalizedText(coupon.title, language)}</Text>
          <Text variant="caption" tone="secondary">
            {coupon.partner}
          </Text>
          <Text variant="captionStrong" tone={AVAILABILITY_TONES[availability]}>
            {t(`moderation.availability.${availability}`, { date: formatCalendarDate(coupon.validUntil) })}
          </Text>
        </View>
        <PointsChip points={coupon.cost} />
      </View>
      <View className="h-px bg-border" />
      <CouponTotals coupon={coupon} />
    </Card>
  );
}
