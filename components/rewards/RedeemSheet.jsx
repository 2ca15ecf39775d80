import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/AuthContext.jsx';
import { useLanguage } from '../../context/LanguageContext.jsx';
import { getLocalizedText } from '../../functions/src/domain/coupons.js';
import { useBlockingReason } from '../../hooks/useBlockingReason.js';
import { useCoupons } from '../../hooks/useCoupons.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { usePendingRedemptions } from '../../hooks/usePendingRedemptions.js';
import { useRedeemCoupon } from '../../hooks/useRedeemCoupon.js';
import { playSuccessHaptic } from '../../services/haptics.js';
import { POI_STYLES } from '../../utils/categoryStyles.js';
import { isTransientError } from '../../utils/errors.js';
import { Banner } from '../ui/Banner.jsx';
import { Button } from '../ui/Button.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { SheetHeader } from '../ui/SheetHeader.jsx';
import { Text } from '../ui/Text.jsx';
import { BlockingReasonText } from './BlockingReasonText.jsx';
import { RedeemSummary } from './RedeemSummary.jsx';

/** Confirms the purchase of `coupon` at the cost that the user saw, and opens the code as soon as it is issued. */
export function RedeemSheet({ coupon: selectedCoupon, onClose }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { profile } = useAuth();
  const getErrorMessage = useErrorMessage();
  const getBlockingReason = useBlockingReason();
  const redeemCoupon = useRedeemCoupon();
  const [expectedCost, setExpectedCost] = useState(selectedCoupon.cost);
  // The debit can arrive before the code, so a running attempt keeps showing the balance that it started from.
  const [{ isRunning, startPoints, error }, setAttempt] = useState({});

  const coupon = useCoupons().coupons.find(({ id }) => id === selectedCoupon.id) ?? {
    ...selectedCoupon,
    active: false,
  };
  const issuedId = usePendingRedemptions().unopenedRedemptions.find(({ couponId }) => couponId === coupon.id)?.id;
  const reason = isRunning ? null : getBlockingReason(coupon, expectedCost);
  const terms = getLocalizedText(coupon.terms, language);
  const { icon, color } = POI_STYLES[coupon.category];

  const openCode = useEffectEvent(() => {
    playSuccessHaptic();
    onClose();
    router.navigate(`/redemption/${issuedId}`);
  });
  useEffect(() => {
    if (issuedId) openCode();
  }, [issuedId]);

  function handleConfirm() {
    setAttempt({ isRunning: true, startPoints: profile.points });
    redeemCoupon(coupon, expectedCost).catch((requestError) => setAttempt({ error: requestError }));
  }

  function acceptNewCost() {
    setExpectedCost(coupon.cost);
    setAttempt({});
  }

  const footer = (
    <>
      {error && (!reason || isTransientError(error)) && (
        <Banner
          icon="alert-circle"
          tone="danger"
          message={isTransientError(error) ? t('redeem.interrupted') : getErrorMessage(error)}
        />
      )}
      {reason && <BlockingReasonText coupon={coupon} reason={reason} align="center" />}
      {reason === 'cost_changed' ? (
        <Button variant="secondary" label={t('redeem.showNewCost')} onPress={acceptNewCost} />
      ) : (
        <Button
          label={t('redeem.confirm')}
          isLoading={isRunning}
          isDisabled={Boolean(reason)}
          onPress={handleConfirm}
        />
      )}
    </>
  );

  return (
    <Sheet isModal onClose={onClose} footer={footer}>
      <SheetHeader
        icon={icon}
        iconColor={color}
        label={coupon.partner}
        title={getLocalizedText(coupon.title, language)}
        titleVariant="subheading"
      />
      {Boolean(terms) && (
        <Text variant="caption" tone="secondary">
          {terms}
        </Text>
      )}
      <RedeemSummary points={startPoints ?? profile.points} cost={expectedCost} />
    </Sheet>
  );
}
