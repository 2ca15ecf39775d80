import { millisecondsInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useCoarsePosition } from '../../context/PositionContext.jsx';
import { useNowMs } from '../../hooks/useNowMs.js';
import { sortBranchesByDistance } from '../../utils/rewardLists.js';
import { getShortDateOptions } from '../../utils/shortDates.js';
import { PointsChip } from '../ui/PointsChip.jsx';
import { Text } from '../ui/Text.jsx';
import { TicketCard } from './TicketCard.jsx';

const MIN_NOTE_WIDTH = 84;

/** A coupon of the catalogue. `note` is text that replaces the stock, and `action` is its button. */
export function CouponCard({ coupon, note, action, onPress }) {
  const { t } = useTranslation();
  const { formatCalendarDate, formatDistance, joinDetails } = useFormat();
  const { fontScale } = useWindowDimensions();
  const [nearestBranch] = sortBranchesByDistance(coupon.branches, useCoarsePosition());
  const dateOptions = getShortDateOptions(coupon.validUntil, useNowMs(millisecondsInHour));
  const subtitle = joinDetails([
    coupon.partner,
    nearestBranch?.distanceM !== undefined && formatDistance(nearestBranch.distanceM),
    t('coupon.until', { date: formatCalendarDate(coupon.validUntil, dateOptions) }),
  ]);

  return (
    <TicketCard offer={coupon} subtitle={subtitle} onPressHeader={onPress}>
      <View className="flex-row flex-wrap items-center gap-2.5">
        <PointsChip points={coupon.cost} />
        {/* The note takes the spare width, so a growing `action` widens only when it wraps onto its own line. */}
        <View style={{ flexGrow: 1000, flexBasis: MIN_NOTE_WIDTH * fontScale }}>
          <Text variant="caption" tone="secondary">
            {note || t('coupon.stock', { count: coupon.stock })}
          </Text>
        </View>
        {action}
      </View>
    </TicketCard>
  );
}
