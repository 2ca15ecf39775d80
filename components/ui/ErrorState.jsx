import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { StateView } from './StateView.jsx';

/** The state of a failed request, with a retry button. Without `error`, it says that there is no connection. */
export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <StateView
      icon="cloud-off-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={error ? getErrorMessage(error) : t('errors.no_connection')}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}
