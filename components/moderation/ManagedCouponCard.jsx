import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { getAvailabilityError } from '../../functions/src/domain/coupons.js';
import { TicketCard } from '../rewards/TicketCard.jsx';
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
  const { formatCalendarDate } = useFormat();
  const availability = getAvailabilityError(coupon, nowMs) ?? 'available';

  return (
    <TicketCard
      offer={coupon}
      subtitle={coupon.partner}
      onPress={() => router.navigate(`/moderation/coupons/${coupon.id}`)}
    >
      <View className="flex-row items-center gap-2.5">
        <PointsChip points={coupon.cost} />
        <Text variant="captionStrong" tone={AVAILABILITY_TONES[availability]} align="end" className="flex-1">
          {t(`moderation.availability.${availability}`, { date: formatCalendarDate(coupon.validUntil) })}
        </Text>
      </View>
      <CouponTotals coupon={coupon} />
    </TicketCard>
  );
}
