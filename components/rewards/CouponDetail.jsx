import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAuth } from '../../context/AuthContext.jsx';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useBlockingReason } from '../../hooks/useBlockingReason.js';
import { POI_STYLES } from '../../utils/categoryStyles.js';
import { Button } from '../ui/Button.jsx';
import { Icon } from '../ui/Icon.jsx';
import { IconTile } from '../ui/IconTile.jsx';
import { PointsChip } from '../ui/PointsChip.jsx';
import { ProgressBar } from '../ui/ProgressBar.jsx';
import { Screen } from '../ui/Screen.jsx';
import { Text } from '../ui/Text.jsx';
import { BlockingReasonText } from './BlockingReasonText.jsx';
import { OfferDetails } from './OfferDetails.jsx';
import { OfferPanel } from './OfferPanel.jsx';
import { RedeemSheet } from './RedeemSheet.jsx';

function CouponFacts({ coupon: { cost, stock, perUserLimit, validUntil } }) {
  const { t } = useTranslation();
  const { formatCalendarDate, joinDetails } = useFormat();
  const availability = [
    stock > 0 ? t('coupon.stock', { count: stock }) : t('coupon.blocked.out_of_stock'),
    perUserLimit && t('coupon.perUserLimit', { perUserLimit }),
  ];

  return (
    <View className="gap-0.5">
      <View className="mb-1 flex-row items-center justify-center gap-2">
        <Icon name="star-four-points-circle" size={26} tone="points" />
        <Text variant="heading" className="shrink">
          {t('common.points', { count: cost })}
        </Text>
      </View>
      <Text variant="caption" tone="secondary" align="center">
        {joinDetails(availability)}
      </Text>
      <Text variant="caption" tone="secondary" align="center">
        {t('coupon.validUntil', { date: formatCalendarDate(validUntil) })}
      </Text>
    </View>
  );
}

export function CouponDetail({ coupon, screenProps }) {
  const { t } = useTranslation();
  const { points } = useAuth().profile;
  const getBlockingReason = useBlockingReason();
  const [isConfirming, setIsConfirming] = useState(false);
  const reason = getBlockingReason(coupon);

  const footer = (
    <>
      {reason && <BlockingReasonText coupon={coupon} reason={reason} align="center" />}
      <Button label={t('coupon.redeem')} isDisabled={Boolean(reason)} onPress={() => setIsConfirming(true)} />
    </>
  );

  return (
    <>
      <Screen {...screenProps} headerAction={<PointsChip points={points} />} footer={footer}>
        <OfferPanel offer={coupon} picture={<IconTile {...POI_STYLES[coupon.category]} size={120} />}>
          <CouponFacts coupon={coupon} />
          {reason === 'insufficient_points' && (
            <ProgressBar progress={points / coupon.cost} label={t('rewards.yourPoints')} fillClassName="bg-points" />
          )}
        </OfferPanel>
        <OfferDetails offer={coupon} />
      </Screen>
      {isConfirming && <RedeemSheet coupon={coupon} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
