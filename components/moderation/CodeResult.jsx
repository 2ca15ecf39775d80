import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useModeratorAction } from '../../hooks/useModeratorAction.js';
import { isTransientError } from '../../utils/errors.js';
import { Button } from '../ui/Button.jsx';
import { Screen } from '../ui/Screen.jsx';
import { CodeDetails } from './CodeDetails.jsx';
import { OfflineNotice } from './OfflineNotice.jsx';

/** The screen of a checked code. A ready code can be marked used, and any unused code cancelled with a refund. */
export function CodeResult({ initialRedemption, onClose }) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const isOnline = useIsOnline();
  const { runAction, pendingActionName } = useModeratorAction();
  const [redemption, setRedemption] = useState(initialRedemption);
  // One id for all attempts, so that a retry after a lost response is not refused as a second use.
  const [requestId] = useState(randomUUID);
  const { code } = redemption;

  useBackHandler(onClose);

  async function changeStatus({ name, icon, tone, ...call }) {
    const points = t('common.points', { count: redemption.cost });
    const { response, error } = await runAction({
      ...call,
      name,
      label: t(`codeCheck.${name}.label`),
      successTitle: t(`codeCheck.${name}.done`),
      confirmation: {
        icon,
        tone,
        title: t(`codeCheck.${name}.title`),
        message: t(`codeCheck.${name}.message`, { points }),
      },
    });
    if (response) setRedemption(response);
    // A refusal means that the code was used, was cancelled or expired after the lookup.
    if (error && !isTransientError(error))
      await backend.callFunction('checkCode', { code }).then(setRedemption, onClose);
  }

  const markUsedAction = {
    name: 'markUsed',
    functionName: 'markCodeUsed',
    request: { code, requestId },
    icon: 'check-decagram',
  };
  const cancelAction = {
    name: 'cancel',
    functionName: 'cancelCode',
    request: { code },
    icon: 'cash-refund',
    tone: 'danger',
  };
  const actions = { ready: [markUsedAction, cancelAction], expired: [cancelAction], used: [], cancelled: [] }[
    redemption.status
  ];
  const footer = (
    <>
      {actions.map((action) => (
        <Button
          key={action.name}
          label={t(`codeCheck.${action.name}.label`)}
          variant={action.tone}
          isLoading={pendingActionName === action.name}
          isDisabled={!isOnline || pendingActionName !== null}
          onPress={() => changeStatus(action)}
        />
      ))}
      {redemption.status !== 'ready' && <Button label={t('codeCheck.checkAnother')} onPress={onClose} />}
    </>
  );

  return (
    <Screen label={t('moderation.title')} title={t('codeCheck.title')} onBack={onClose} footer={footer}>
      <OfflineNotice />
      <CodeDetails redemption={redemption} />
    </Screen>
  );
}
