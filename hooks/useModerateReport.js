import { useTranslation } from 'react-i18next';
import { useModeratorAction } from './useModeratorAction.js';

/** Returns `moderateReport(request)`, which asks before a removal and shows the outcome, and its `pendingAction`. */
export function useModerateReport() {
  const { t } = useTranslation();
  const { runAction, pendingActionName } = useModeratorAction();
  const removalConfirmation = {
    icon: 'delete',
    tone: 'danger',
    title: t('moderation.removeTitle'),
    message: t('moderation.removeMessage'),
  };

  function moderateReport(request) {
    return runAction({
      name: request.action,
      label: t(`moderation.action.${request.action}`),
      functionName: 'moderateReport',
      request,
      successTitle: t(`moderation.done.${request.action}`),
      confirmation: request.action === 'remove' ? removalConfirmation : null,
    });
  }

  return { moderateReport, pendingAction: pendingActionName };
}
