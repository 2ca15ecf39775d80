import { useTranslation } from 'react-i18next';
import { useDialog } from '../context/DialogContext.jsx';

/** Returns `confirmDiscard()`, which asks before an unsent report is discarded and resolves with the answer. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const showDialog = useDialog();

  return () =>
    showDialog({
      icon: 'trash-can',
      tone: 'danger',
      title: t('outbox.discardTitle'),
      message: t('outbox.discardMessage'),
      actions: [
        { label: t('outbox.discardConfirm'), value: true, variant: 'danger' },
        { label: t('outbox.keep'), value: false, variant: 'secondary' },
      ],
    });
}
