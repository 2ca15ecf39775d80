import { useState } from 'react';
import { useAuth } from '../context/AuthContext.jsx';
import { useMapState } from '../context/MapContext.jsx';
import { isReportExpired } from '../functions/src/domain/reports.js';
import { useLiveDocument } from './useLiveQuery.js';
import { useNowMs } from './useNowMs.js';

/** Listens to `reports/{reportId}`. The rules refuse everyone but the author and moderators, which tells ownership. */
export function usePrivateReport(reportId) {
  const { uid } = useAuth();
  const { record, error } = useLiveDocument(uid && reportId ? `reports/${reportId}` : null);
  return {
    privateReport: record,
    isOwnReport: record?.authorId === uid,
    isLoading: Boolean(uid) && record === undefined && !error,
  };
}

function getStatus({ report, publicDocument, privateReport, nowMs }) {
  if (privateReport?.status === 'removed') return 'removed';
  if (report && isReportExpired(report, nowMs)) return 'expired';
  if (privateReport?.status === 'resolved') return 'resolved';
  if (publicDocument.record === null && !publicDocument.isFromCache) return 'ended';
  if (report) return 'active';
  return publicDocument.record === undefined && !publicDocument.error ? 'loading' : 'unavailable';
}

/**
 * Returns the live `report` of `reportId`, or its last known state, and its `status`: `loading`, `unavailable`,
 * `active`, `expired`, `resolved`, `removed`, or `ended` when the user may not read why it is no longer public.
 */
export function useReport(reportId) {
  const nowMs = useNowMs();
  const publicDocument = useLiveDocument(reportId ? `publicReports/${reportId}` : null);
  const { privateReport, isOwnReport } = usePrivateReport(reportId);
  const loadedReport = useMapState((state) => state.reports.find((report) => report.id === reportId));
  const currentReport = publicDocument.record ?? privateReport ?? loadedReport;

  // An ended report leaves all three sources, while its sheet still names it.
  const [retainedReport, setRetainedReport] = useState(null);
  if (currentReport && retainedReport?.id !== reportId) setRetainedReport(currentReport);
  const report = currentReport ?? (retainedReport?.id === reportId ? retainedReport : null);

  const status = getStatus({ report, publicDocument, privateReport, nowMs });
  // The note and photos of an ended report may be the reason for its removal.
  const isContentVisible = status === 'active' || Boolean(privateReport);
  return { report, status, isOwnReport, isContentVisible, retry: publicDocument.retry };
}
