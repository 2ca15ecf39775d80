import { doc, updateDoc } from 'firebase/firestore';
import pTimeout, { TimeoutError } from 'p-timeout';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../context/AuthContext.jsx';
import { useIsOnline } from '../context/ConnectivityContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { showToast } from '../services/toast.js';

const SAVE_TIMEOUT_MS = 5000;

/**
 * Returns `updateSettings(fields)`, which resolves with whether the server saved the fields and shows a toast when it
 * did not. Firestore keeps an unsent write in memory only, and never settles it while the server is unreachable.
 */
export function useUpdateSettings() {
  const { t } = useTranslation();
  const { firestore } = useServices().backend;
  const { uid } = useAuth();
  const isOnline = useIsOnline();

  function reportFailure(messageKey) {
    showToast({ tone: 'danger', title: t('profile.notSaved'), message: t(messageKey) });
    return false;
  }

  return async function updateSettings(fields) {
    if (!isOnline) return reportFailure('errors.no_connection');
    try {
      await pTimeout(updateDoc(doc(firestore, 'users', uid), fields), { milliseconds: SAVE_TIMEOUT_MS });
      return true;
    } catch (error) {
      return reportFailure(error instanceof TimeoutError ? 'profile.savePending' : 'errors.unknown');
    }
  };
}
