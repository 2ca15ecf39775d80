import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useCheckedCode } from '../../hooks/useCheckedCode.js';
import { Button } from '../ui/Button.jsx';
import { Screen } from '../ui/Screen.jsx';
import { CodeDetails } from './CodeDetails.jsx';
import { OfflineNotice } from './OfflineNotice.jsx';

const CANCELLABLE_STATUSES = ['ready', 'expired'];

/** The screen of a checked code. A ready code can be marked used, and any unused code cancelled with a refund. */
export function CodeResult({ initialRedemption, onClose }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { redemption, isAlreadyUsed, pendingActionName, markUsed, cancelCode } = useCheckedCode(
    initialRedemption,
    onClose,
  );
  const isDisabled = !isOnline || pendingActionName !== null;

  useBackHandler(onClose);

  const footer =
    redemption.status === 'ready' ? (
      <Button
        label={t('codeCheck.markUsed.label')}
        isLoading={pendingActionName === 'markUsed'}
        isDisabled={isDisabled}
        onPress={markUsed}
      />
    ) : (
      <Button label={t('codeCheck.checkAnother')} onPress={onClose} />
    );

  return (
    <Screen label={t('moderation.title')} title={t('codeCheck.title')} onBack={onClose} footer={footer}>
      <OfflineNotice />
      <CodeDetails redemption={redemption} isAlreadyUsed={isAlreadyUsed} />
      {CANCELLABLE_STATUSES.includes(redemption.status) && (
        <Button
          label={t('codeCheck.cancel.label')}
          variant="danger"
          isCompact
          isLoading={pendingActionName === 'cancel'}
          isDisabled={isDisabled}
          onPress={cancelCode}
        />
      )}
    </Screen>
  );
}
