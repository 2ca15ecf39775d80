import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../context/DialogContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { playSuccessHaptic } from '../services/haptics.js';
import { showToast } from '../services/toast.js';
import { useErrorToast } from './useErrorMessage.js';

/**
 * Returns `runAction(action)` and the `pendingActionName` of the action in progress. An action is
 * `{ name, label, functionName, request, successTitle, confirmation? }`; `confirmation` holds the content of a dialog
 * that asks first. `runAction` shows the outcome as a toast and resolves with `{ response }`, `{ error }`, or `{}` when
 * the dialog is declined.
 */
export function useModeratorAction() {
  const { t } = useTranslation();
  const { backend } = useServices();
  const showDialog = useDialog();
  const showError = useErrorToast();
  const [pendingActionName, setPendingActionName] = useState(null);

  function confirmAction({ label, confirmation }) {
    const actions = [
      { label, value: true, variant: confirmation.tone === 'danger' ? 'danger' : 'primary' },
      { label: t('common.notNow'), value: false, variant: 'secondary' },
    ];
    return showDialog({ ...confirmation, actions });
  }

  async function runAction(action) {
    if (action.confirmation && !(await confirmAction(action))) return {};
    setPendingActionName(action.name);
    const [{ value: response, reason: error }] = await Promise.allSettled([
      backend.callFunction(action.functionName, action.request),
    ]);
    setPendingActionName(null);
    if (error) {
      showError(error);
      return { error };
    }
    playSuccessHaptic();
    showToast({ tone: 'success', title: action.successTitle });
    return { response };
  }

  return { runAction, pendingActionName };
}
