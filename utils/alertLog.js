import { millisecondsInMinute } from 'date-fns/constants';

const ALERT_INTERVAL_MS = 30 * millisecondsInMinute;

/** The absolute value keeps a clock that was set back from suppressing alerts for the whole difference. */
function isRecent({ alertedAtMs }, nowMs) {
  return Math.abs(nowMs - alertedAtMs) < ALERT_INTERVAL_MS;
}

/** Creates the log that limits each report to one alert in 30 minutes. An entry is `{ reportId, alertedAtMs }`. */
export function createAlertLog({ initialEntries = [], onChange } = {}) {
  const entryByReportId = new Map(initialEntries.map((entry) => [entry.reportId, entry]));

  return {
    hasRecentAlert(reportId, nowMs) {
      return entryByReportId.has(reportId) && isRecent(entryByReportId.get(reportId), nowMs);
    },

    recordAlerts(reportIds, nowMs) {
      for (const reportId of reportIds) entryByReportId.set(reportId, { reportId, alertedAtMs: nowMs });
      onChange?.([...entryByReportId.values()].filter((entry) => isRecent(entry, nowMs)));
    },
  };
}
