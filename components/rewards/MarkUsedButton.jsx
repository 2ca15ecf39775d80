import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { useRedemptions } from '../../hooks/useRedemptions.js';
import { useServerAction } from '../../hooks/useServerAction.js';
import { Button } from '../ui/Button.jsx';

/** "Use now". Every attempt from this screen sends one `requestId`, so a retry is not refused as a second use. */
export function MarkUsedButton({ redemptionId }) {
  const { t } = useTranslation();
  const { updateRedemption } = useRedemptions();
  const { runAction, pendingActionName } = useServerAction();
  const isOnline = useIsOnline();
  const [requestId] = useState(randomUUID);

  async function markUsed() {
    const { response } = await runAction({
      name: 'markUsed',
      functionName: 'markRedemptionUsed',
      request: { redemptionId, requestId },
      confirmation: {
        icon: 'account-tie',
        title: t('redemption.confirmUse.title'),
        message: t('redemption.confirmUse.message'),
        confirmLabel: t('redemption.confirmUse.action'),
      },
    });
    if (response) await updateRedemption(redemptionId, { status: response.status, usedAtMs: response.usedAtMs });
  }

  return (
    <Button
      label={t('redemption.useNow')}
      icon={isOnline ? undefined : 'cloud-off-outline'}
      isLoading={pendingActionName !== null}
      isDisabled={!isOnline}
      onPress={markUsed}
    />
  );
}
