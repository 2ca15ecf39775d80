import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { getRedemptionStatus } from '../../functions/src/domain/coupons.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { usePendingRedemptions } from '../../hooks/usePendingRedemptions.js';
import { Banner } from '../ui/Banner.jsx';
import { Screen } from '../ui/Screen.jsx';
import { CodePanel } from './CodePanel.jsx';
import { MarkUsedButton } from './MarkUsedButton.jsx';
import { OfferDetails } from './OfferDetails.jsx';

/** The screen of one code. Opening it completes the purchase, so the next Redeem of that coupon buys a new code. */
export function RedemptionDetail({ redemption }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const nowMs = useNowMs();
  const status = getRedemptionStatus(redemption, nowMs);
  const isReady = status === 'ready';
  const releaseRedemptionId = useEffectEvent(usePendingRedemptions().releaseRedemptionId);

  useEffect(() => {
    releaseRedemptionId(redemption.id);
  }, [redemption.id]);

  return (
    <Screen
      label={t(`redemption.status.${status}`)}
      title={t('redemption.title')}
      footer={isReady && <MarkUsedButton redemptionId={redemption.id} />}
    >
      <CodePanel redemption={redemption} status={status} nowMs={nowMs} />
      {isReady && !isOnline && <Banner icon="cloud-off-outline" tone="warning" message={t('redemption.offlineHint')} />}
      <OfferDetails offer={redemption} />
    </Screen>
  );
}
