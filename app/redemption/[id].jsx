import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { CodePanel } from '../../components/rewards/CodePanel.jsx';
import { MarkUsedButton } from '../../components/rewards/MarkUsedButton.jsx';
import { OfferDetails } from '../../components/rewards/OfferDetails.jsx';
import { RecordsState } from '../../components/rewards/RecordsState.jsx';
import { SignedInOnly } from '../../components/shell/SignedInOnly.jsx';
import { Screen } from '../../components/ui/Screen.jsx';
import { getRedemptionStatus } from '../../functions/src/domain/coupons.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { usePendingRedemptions } from '../../hooks/usePendingRedemptions.js';
import { useRedemptions } from '../../hooks/useRedemptions.js';

function RedemptionDetail({ redemption }) {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const status = getRedemptionStatus(redemption, nowMs);
  const releaseRedemptionId = useEffectEvent(usePendingRedemptions().releaseRedemptionId);

  useEffect(() => {
    releaseRedemptionId(redemption.id);
  }, [redemption.id]);

  return (
    <Screen
      label={t(`redemption.status.${status}`)}
      title={t('redemption.title')}
      footer={status === 'ready' && <MarkUsedButton redemptionId={redemption.id} />}
    >
      <CodePanel redemption={redemption} status={status} nowMs={nowMs} />
      <OfferDetails offer={redemption} />
    </Screen>
  );
}

export default function RedemptionScreen() {
  const { t } = useTranslation();
  const { id: redemptionId } = useLocalSearchParams();
  const { redemptions, status, retry } = useRedemptions();
  const redemption = redemptions.find(({ id }) => id === redemptionId);
  const screenProps = { label: t('tabs.rewards'), title: t('redemption.title') };
  if (redemption) return <RedemptionDetail redemption={redemption} />;

  return (
    <SignedInOnly {...screenProps} icon="qrcode">
      <Screen {...screenProps}>
        <RecordsState
          status={status}
          onRetry={retry}
          icon="qrcode-remove"
          title={t('redemption.notFoundTitle')}
          message={t('redemption.notFoundMessage')}
        />
      </Screen>
    </SignedInOnly>
  );
}
