import { useTranslation } from 'react-i18next';
import { useFormat } from '../context/LanguageContext.jsx';
import { showToast } from '../services/toast.js';
import { getErrorReason } from '../utils/errors.js';

/** Returns `getErrorMessage(error)`, the translated text for a failed callable or Firestore request. */
export function useErrorMessage() {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();

  return function getErrorMessage(error) {
    const retryAfter = formatDuration(error.details?.retryAfterMs ?? 0);
    return t([`errors.${getErrorReason(error)}`, 'errors.unknown'], { ...error.details, retryAfter });
  };
}

/** Returns `showError(error)`, which shows that text as a toast. */
export function useErrorToast() {
  const getErrorMessage = useErrorMessage();
  return (error) => showToast({ tone: 'danger', title: getErrorMessage(error) });
}
