import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../context/DialogContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { playSuccessHaptic } from '../services/haptics.js';
import { showToast } from '../services/toast.js';
import { useErrorToast } from './useErrorMessage.js';

/**
 * Returns `runAction({ name, functionName, request, confirmation?, successTitle? })` and the `pendingActionName` of the
 * action in progress, or null. `confirmation` is `{ icon, tone?, title, message, confirmLabel }`, for a dialog that
 * asks first. `runAction` shows a failure as a toast and resolves with `{ response }`, with `{ error }`, or with `{}`
 * when the dialog is declined.
 */
export function useServerAction() {
  const { t } = useTranslation();
  const { backend } = useServices();
  const showDialog = useDialog();
  const showError = useErrorToast();
  const [pendingActionName, setPendingActionName] = useState(null);

  function confirmAction({ confirmLabel, ...dialogContent }) {
    const actions = [
      { label: confirmLabel, value: true, variant: dialogContent.tone === 'danger' ? 'danger' : 'primary' },
      { label: t('common.notNow'), value: false, variant: 'secondary' },
    ];
    return showDialog({ ...dialogContent, actions });
  }

  async function sendRequest({ functionName, request, successTitle }) {
    try {
      const response = await backend.callFunction(functionName, request);
      playSuccessHaptic();
      if (successTitle) showToast({ tone: 'success', title: successTitle });
      return { response };
    } catch (error) {
      showError(error);
      return { error };
    }
  }

  async function runAction(action) {
    if (action.confirmation && !(await confirmAction(action.confirmation))) return {};
    setPendingActionName(action.name);
    const result = await sendRequest(action);
    setPendingActionName(null);
    return result;
  }

  return { runAction, pendingActionName };
}
