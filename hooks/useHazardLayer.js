import { useState } from 'react';
import { useIsOnline } from '../context/ConnectivityContext.jsx';
import { HAZARD_CATEGORIES } from '../functions/src/domain/categories.js';
import { isWithinBounds } from '../functions/src/domain/geometry.js';
import { STREET_ZOOM } from '../utils/viewport.js';
import { useHeatmapCells } from './useHeatmapCells.js';
import { useReportsInBounds } from './useReportsInBounds.js';

/** Below this zoom a phone shows a whole city, whose reports would exceed the query limits. */
export const MIN_PIN_ZOOM = 13;

/**
 * Returns the hazards that the map draws in `viewport`, with the category filter and the heat map toggle: `reports`
 * when zoomed in, `areaCells` with counts of active reports when zoomed out, and `heatCells` while the heat map is on.
 */
export function useHazardLayer({ bounds, zoom }) {
  const isOnline = useIsOnline();
  const [selectedCategories, setSelectedCategories] = useState([]);
  const [isHeatmapVisible, setIsHeatmapVisible] = useState(false);
  const categories = selectedCategories.length > 0 ? selectedCategories : HAZARD_CATEGORIES;

  // Pins would cover the heat map. Without a connection there are no counts, so the cached pins show at any zoom.
  const hasPins = isHeatmapVisible ? zoom >= STREET_ZOOM : zoom >= MIN_PIN_ZOOM || !isOnline;
  const hasCells = isHeatmapVisible || !hasPins;
  const reportResult = useReportsInBounds(hasPins ? bounds : null);
  const cellResult = useHeatmapCells(hasCells ? bounds : null, categories);
  const { status, retry } = hasCells ? cellResult : reportResult;

  const reports = reportResult.loadedReports.filter((report) => categories.includes(report.category));
  const areaCells = hasCells && !isHeatmapVisible ? cellResult.cells.filter((cell) => cell.activeCount > 0) : [];
  const heatCells = isHeatmapVisible ? cellResult.cells : [];
  const isVisible = (item) => isWithinBounds(item, bounds);

  return {
    reports,
    areaCells,
    heatCells,
    status,
    retry,
    isTruncated: reportResult.isTruncated,
    isEmpty: !reports.some(isVisible) && !areaCells.some(isVisible) && !heatCells.some(isVisible),
    categories,
    selectedCategories,
    setSelectedCategories,
    isHeatmapVisible,
    setIsHeatmapVisible,
  };
}
