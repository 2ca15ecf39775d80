import { useTranslation } from 'react-i18next';
import { useDialog } from '../../context/DialogContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useSignInGate } from '../../context/SignInGateContext.jsx';
import { FLAG_REASONS } from '../../functions/src/domain/votes.js';
import { useErrorToast } from '../../hooks/useErrorMessage.js';
import { useStoredVote } from '../../hooks/useReportVote.js';
import { showToast } from '../../services/toast.js';
import { IconButton } from '../ui/IconButton.jsx';

export function FlagButton({ reportId }) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { requireSignIn } = useSignInGate();
  const showDialog = useDialog();
  const showError = useErrorToast();
  const isFlagged = Boolean(useStoredVote(reportId, 'flag'));

  function showFlaggedToast() {
    showToast({
      tone: 'success',
      icon: 'flag',
      title: t('report.flag.flagged'),
      message: t('report.flag.reviewNotice'),
    });
  }

  async function flagReport() {
    const flagReason = await showDialog({
      icon: 'flag',
      tone: 'danger',
      title: t('report.flag.question'),
      actions: [
        ...FLAG_REASONS.map((reason) => ({ label: t(`flagReason.${reason}`), value: reason, variant: 'secondary' })),
        { label: t('common.cancel'), value: null, variant: 'plain' },
      ],
    });
    if (!flagReason) return;
    backend.callFunction('castVote', { reportId, kind: 'flag', flagReason }).then(showFlaggedToast, showError);
  }

  if (isFlagged)
    return <IconButton icon="flag" label={t('report.flag.flagged')} tone="danger" onPress={showFlaggedToast} />;
  return (
    <IconButton
      icon="flag-outline"
      label={t('report.flag.action')}
      tone="text"
      onPress={() => requireSignIn(flagReport)}
    />
  );
}
