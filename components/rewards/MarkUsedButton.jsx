import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { useDialog } from '../../context/DialogContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useErrorToast } from '../../hooks/useErrorMessage.js';
import { useRedemptions } from '../../hooks/useRedemptions.js';
import { playSuccessHaptic } from '../../services/haptics.js';
import { Button } from '../ui/Button.jsx';
import { Text } from '../ui/Text.jsx';

/** "Use now". Every attempt from this screen sends one `requestId`, so a retry is not refused as a second use. */
export function MarkUsedButton({ redemptionId }) {
  const { t } = useTranslation();
  const { callFunction } = useServices().backend;
  const { updateRedemption } = useRedemptions();
  const isOnline = useIsOnline();
  const showDialog = useDialog();
  const showError = useErrorToast();
  const [requestId] = useState(randomUUID);
  const [isSending, setIsSending] = useState(false);

  async function markUsed() {
    const { status, usedAtMs } = await callFunction('markRedemptionUsed', { redemptionId, requestId });
    playSuccessHaptic();
    await updateRedemption(redemptionId, { status, usedAtMs });
  }

  async function handlePress() {
    const isConfirmed = await showDialog({
      icon: 'account-tie',
      title: t('redemption.confirmUse.title'),
      message: t('redemption.confirmUse.message'),
      actions: [
        { label: t('redemption.confirmUse.action'), value: true },
        { label: t('common.notNow'), value: false, variant: 'secondary' },
      ],
    });
    if (!isConfirmed) return;
    setIsSending(true);
    await markUsed().catch(showError);
    setIsSending(false);
  }

  return (
    <>
      {!isOnline && (
        <Text variant="caption" tone="secondary" align="center">
          {t('redemption.offlineHint')}
        </Text>
      )}
      <Button label={t('redemption.useNow')} isLoading={isSending} isDisabled={!isOnline} onPress={handlePress} />
    </>
  );
}
