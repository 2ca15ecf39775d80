import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useIsOnline } from '../context/ConnectivityContext.jsx';
import { useMapState } from '../context/MapContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { areBoundsCovered, getGeohashRanges } from '../functions/src/domain/geohashRanges.js';
import { isWithinBounds } from '../functions/src/domain/geometry.js';
import { isReportExpired } from '../functions/src/domain/reports.js';
import { subscribeToReports } from '../services/reportQueries.js';
import { useNowMs } from './useNowMs.js';

const NO_REPORTS = [];

function createCover(bounds, getRanges) {
  return { bounds, ranges: bounds && getRanges(bounds) };
}

function getStatus({ bounds, result, isOnline }) {
  if (!bounds) return 'idle';
  if (!isOnline) return 'offline';
  return result?.status ?? 'loading';
}

/**
 * Returns the live, unexpired `reports` in `bounds`; `null` reads nothing. `status` is `idle`, `loading`, `ready`,
 * `offline` or `error`. Unless it is `ready`, the reports are the last loaded ones. `isTruncated` means that a query
 * limit cut the result, and `loadedReports` adds the reports that were loaded around `bounds`.
 */
export function useReportsInBounds(bounds, getRanges = getGeohashRanges) {
  const { firestore } = useServices().backend;
  const replaceReports = useMapState((state) => state.replaceReports);
  const isOnline = useIsOnline();
  const nowMs = useNowMs();
  const [cover, setCover] = useState(() => createCover(bounds, getRanges));
  const [lastResult, setLastResult] = useState(null);
  const { ranges } = cover;
  const result = lastResult?.ranges === ranges ? lastResult : null;

  if (!shallow(bounds, cover.bounds)) {
    // The listeners stay while they cover the bounds. A truncated result is replaced, since smaller ranges may fit.
    const canKeepRanges = bounds && ranges && !result?.isTruncated && areBoundsCovered(bounds, ranges);
    setCover(canKeepRanges ? { bounds, ranges } : createCover(bounds, getRanges));
  }

  useEffect(() => {
    if (!ranges) return undefined;
    return subscribeToReports(firestore, ranges, {
      onChange(rangeResult) {
        replaceReports(ranges, rangeResult.reports);
        setLastResult({ ranges, status: 'ready', ...rangeResult });
      },
      onOffline: () => setLastResult({ ranges, status: 'offline' }),
      onError: () => setLastResult({ ranges, status: 'error' }),
    });
  }, [firestore, ranges, replaceReports]);

  const status = getStatus({ bounds, result, isOnline });
  const knownReports = useMapState((state) => {
    if (status === 'idle') return NO_REPORTS;
    return status === 'ready' ? result.reports : state.reports;
  });
  const isExpired = (report) => isReportExpired(report, nowMs);
  // The array keeps its identity across clock ticks, so that the markers are not clustered again.
  const loadedReports = knownReports.some(isExpired)
    ? knownReports.filter((report) => !isExpired(report))
    : knownReports;

  return {
    reports: loadedReports.filter((report) => isWithinBounds(report, bounds)),
    loadedReports,
    status,
    // It holds while the next result loads, so that a pan over a dense area does not toggle it.
    isTruncated: ['ready', 'loading'].includes(status) && Boolean(lastResult?.isTruncated),
    retry: () => setCover(createCover(bounds, getRanges)),
  };
}
