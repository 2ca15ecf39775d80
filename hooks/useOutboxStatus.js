import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../context/ConnectivityContext.jsx';
import { useFormat } from '../context/LanguageContext.jsx';
import { useOutboxState } from '../context/OutboxContext.jsx';
import { REPORT_RATE_LIMIT } from '../functions/src/domain/reports.js';
import { MAX_ATTEMPT_COUNT } from '../utils/outboxItems.js';
import { useDuplicatePrompt } from './useDuplicatePrompt.js';

const STATUS_STYLES = {
  pending: { icon: 'clock-outline', tone: 'warning' },
  limited: { icon: 'timer-sand', tone: 'warning' },
  duplicate: { icon: 'map-marker-multiple', tone: 'warning' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

/** Returns `describeStatus(item)`, which gives the `{ icon, tone, label, title, message }` of an Outbox item. */
export function useOutboxStatus() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isOnline = useIsOnline();
  const sendingItemId = useOutboxState((state) => state.sendingItemId);
  const getDuplicatePrompt = useDuplicatePrompt();

  function getPendingMessage({ id, attempts }) {
    if (!isOnline) return t('outbox.message.offline');
    if (id === sendingItemId || attempts === 0) return t('outbox.message.sending');
    return t('outbox.message.retrying', { attempts, maxAttemptCount: MAX_ATTEMPT_COUNT });
  }

  function getMessage(item) {
    if (item.status === 'pending') return getPendingMessage(item);
    if (item.status === 'limited') {
      const messageKey =
        item.lastError === 'daily_limit_reached' ? 'outbox.message.dailyLimit' : 'outbox.message.rateLimit';
      return t(messageKey, { limit: REPORT_RATE_LIMIT.maxEventCount, time: formatDateTime(item.nextAttemptAtMs) });
    }
    if (item.status === 'duplicate' && !item.lastError) return getDuplicatePrompt(item.duplicate).message;
    return t([`errors.${item.lastError}`, 'errors.unknown']);
  }

  return function describeStatus(item) {
    const label = t(`outbox.status.${item.status}`);
    const title = item.status === 'duplicate' ? getDuplicatePrompt(item.duplicate).title : t('outbox.outcome.unsent');
    return { ...STATUS_STYLES[item.status], label, title, message: getMessage(item) };
  };
}
