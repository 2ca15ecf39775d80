import { useState } from 'react';
import { getBoundsAround } from '../functions/src/domain/geometry.js';
import { MIN_NEARBY_REPORT_COUNT, NEARBY_RADII_M, selectNearest } from '../utils/proximity.js';
import { useReportsInBounds } from './useReportsInBounds.js';

/**
 * Returns the result of `useReportsInBounds` with the `reports` of `categories` within `radiusM` of `origin`, nearest
 * first. The radius grows until the list fills a screen, so a dense city costs no more reads than a village.
 */
export function useNearestReports(origin, categories) {
  const [radiusIndex, setRadiusIndex] = useState(0);
  const [radiusM, nextRadiusM] = NEARBY_RADII_M.slice(radiusIndex);
  const result = useReportsInBounds(getBoundsAround(origin, radiusM));
  const matches = result.reports.filter((report) => categories.includes(report.category));
  const reports = selectNearest(matches, origin, radiusM);

  if (result.status === 'ready' && reports.length < MIN_NEARBY_REPORT_COUNT && nextRadiusM)
    setRadiusIndex(radiusIndex + 1);

  return { ...result, reports, radiusM, nextRadiusM, increaseRadius: () => setRadiusIndex(radiusIndex + 1) };
}
