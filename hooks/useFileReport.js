import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../context/ConnectivityContext.jsx';
import { useOutbox } from '../context/OutboxContext.jsx';
import { REPORT_POINTS } from '../functions/src/domain/points.js';
import { playSuccessHaptic } from '../services/haptics.js';
import { showToast } from '../services/toast.js';

/**
 * Returns `fileReport({ category, lat, lng, … })`, which puts a report into the Outbox and tells the user.
 * It resolves with the report's id, or with null when the phone could not store the report.
 */
export function useFileReport() {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const isOnline = useIsOnline();

  function getToastHeading({ duplicate, duplicateAnswer }) {
    if (duplicateAnswer === 'confirm') return { tone: 'success', title: t('newReport.toast.confirmed') };
    if (duplicate?.isOwnReport) return { tone: 'success', title: t('newReport.toast.saved') };
    return { tone: 'points', title: t('newReport.reward', { points: REPORT_POINTS }) };
  }

  return async function fileReport(fields) {
    const report = { id: randomUUID(), capturedAtMs: Date.now(), ...fields };
    try {
      await outbox.enqueueReport(report);
    } catch {
      showToast({ tone: 'danger', title: t('newReport.toast.notSaved'), message: t('newReport.toast.freeStorage') });
      return null;
    }
    playSuccessHaptic();
    showToast({
      ...getToastHeading(report),
      message: t(isOnline ? 'newReport.toast.thanks' : 'newReport.toast.offline'),
    });
    return report.id;
  };
}
