import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox, useOutboxState } from '../../context/OutboxContext.jsx';
import { getExpiresAtMs, isReportExpired } from '../../functions/src/domain/reports.js';
import { useOutboxStatus } from '../../hooks/useOutboxStatus.js';
import { readDraft } from '../../services/reportDrafts.js';
import { showToast } from '../../services/toast.js';

const NEW_REPORT_PATH = '/report/new';

function announceSentItem({ payload: { category }, capturedAtMs }, outcome, t) {
  const isExpired = isReportExpired({ expiresAtMs: getExpiresAtMs(category, capturedAtMs) }, Date.now());
  const message = t(outcome === 'filed' && isExpired ? 'outbox.message.expired' : `hazard.${category}`);
  showToast({ tone: 'success', title: t(`outbox.outcome.${outcome}`), message });
}

/** Tells the user what became of a report after they left the form, and reopens a draft that the system interrupted. */
export function OutboxWatcher() {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const pathname = usePathname();
  const lastResult = useOutboxState((state) => state.lastResult);
  const describeStatus = useOutboxStatus();

  const announceResult = useEffectEvent(({ item, outcome }) => {
    if (outcome === 'filed' || outcome === 'confirmed') {
      if (item.isDelayed) announceSentItem(item, outcome, t);
    } else if (outcome !== 'pending') {
      showToast({ ...describeStatus(item), onPress: () => router.navigate('/settings/outbox') });
    }
  });

  const openDraft = useEffectEvent(() => {
    if (pathname !== NEW_REPORT_PATH) router.push(NEW_REPORT_PATH);
  });

  useEffect(() => {
    if (lastResult) announceResult(lastResult);
  }, [lastResult]);

  useEffect(() => {
    if (outbox.uid) readDraft(outbox).then((draft) => draft && openDraft());
  }, [outbox]);

  return null;
}
