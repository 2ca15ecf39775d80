import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext.jsx';
import { isTransientError } from '../utils/errors.js';
import { useServerAction } from './useServerAction.js';

/**
 * Returns the `redemption` that a moderator looked up, and the actions that change its status. `isAlreadyUsed` is true
 * for a use that `markUsed` did not record. `onStale` is called when the server has refused an action and the code's
 * current status could not be loaded.
 */
export function useCheckedCode(initialRedemption, onStale) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { runAction, pendingActionName } = useServerAction();
  const [redemption, setRedemption] = useState(initialRedemption);
  const [hasChangedStatus, setHasChangedStatus] = useState(false);
  // One id for all attempts, so that a retry after a lost response is not refused as a second use.
  const [requestId] = useState(randomUUID);
  const { code, cost } = redemption;

  async function reloadRedemption() {
    try {
      setRedemption(await backend.callFunction('checkCode', { code }));
    } catch {
      onStale();
    }
  }

  async function changeStatus(action) {
    const { response, error } = await runAction(action);
    if (response) {
      setRedemption(response);
      setHasChangedStatus(true);
    }
    // A refusal means that the code was used, was cancelled or expired after the lookup.
    if (error && !isTransientError(error)) await reloadRedemption();
  }

  function markUsed() {
    return changeStatus({
      name: 'markUsed',
      functionName: 'markCodeUsed',
      request: { code, requestId },
      successTitle: t('codeCheck.markUsed.done'),
      confirmation: {
        icon: 'check-decagram',
        title: t('codeCheck.markUsed.title'),
        message: t('codeCheck.markUsed.message'),
        confirmLabel: t('codeCheck.markUsed.label'),
      },
    });
  }

  function cancelCode() {
    return changeStatus({
      name: 'cancel',
      functionName: 'cancelCode',
      request: { code },
      successTitle: t('codeCheck.cancel.done'),
      confirmation: {
        icon: 'cash-refund',
        tone: 'danger',
        title: t('codeCheck.cancel.title'),
        message: t('codeCheck.cancel.message', { points: t('common.points', { count: cost }) }),
        confirmLabel: t('codeCheck.cancel.label'),
      },
    });
  }

  const isAlreadyUsed = redemption.status === 'used' && !hasChangedStatus;
  return { redemption, isAlreadyUsed, pendingActionName, markUsed, cancelCode };
}
