import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../context/AuthContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { getVoteId } from '../functions/src/domain/votes.js';
import { playSelectionHaptic } from '../services/haptics.js';
import { showToast } from '../services/toast.js';
import { useErrorToast } from './useErrorMessage.js';
import { useLiveDocument } from './useLiveQuery.js';
import { usePrivateReport } from './useReport.js';

/** Returns the user's `votes` document for a vote of `kind`: undefined for a guest and while loading, null if none. */
export function useStoredVote(reportId, kind) {
  const { uid } = useAuth();
  return useLiveDocument(uid && `votes/${getVoteId({ reportId, userId: uid, kind })}`).record;
}

/**
 * Returns the user's confirm or dismiss vote on `report`, and the report's counts. Both reflect `castVote(kind)` at
 * once, and roll back with a toast if it fails.
 */
export function useReportVote(report) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const showError = useErrorToast();
  const { isOwnReport, isLoading } = usePrivateReport(report.id);
  const storedVote = useStoredVote(report.id, 'confirm');
  const [sentVote, setSentVote] = useState(null);

  const pendingVote = !storedVote && sentVote?.reportId === report.id ? sentVote : null;
  const storedCounts = { confirm: report.confirmCount, dismiss: report.dismissCount };
  const ownVoteKind = (storedVote ?? pendingVote)?.kind ?? null;

  async function castVote(kind) {
    playSelectionHaptic();
    setSentVote({ reportId: report.id, kind, count: storedCounts[kind] + 1 });
    try {
      await backend.callFunction('castVote', { reportId: report.id, kind });
      showToast({ tone: 'success', title: t('report.voteSent') });
    } catch (error) {
      setSentVote(null);
      showError(error);
    }
  }

  return {
    canVote: !isLoading && !isOwnReport && storedVote === null && !ownVoteKind,
    isOwnReport,
    ownVoteKind,
    voteCounts: pendingVote ? { ...storedCounts, [pendingVote.kind]: pendingVote.count } : storedCounts,
    castVote,
  };
}
