import { useState } from 'react';
import { useIsOnline } from '../context/ConnectivityContext.jsx';
import { useMapState } from '../context/MapContext.jsx';
import { HAZARD_CATEGORIES } from '../functions/src/domain/categories.js';
import { isWithinBounds } from '../functions/src/domain/geometry.js';
import { MAX_ZOOM } from '../utils/viewport.js';
import { useHeatmapCells } from './useHeatmapCells.js';
import { useReportsInBounds } from './useReportsInBounds.js';

/** Below this zoom a phone shows a whole city, whose reports would exceed the query limits. */
const MIN_PIN_ZOOM = 13;

const NO_ITEMS = [];

function useFilteredReports(bounds, categories) {
  const { loadedReports, status, isTruncated, retry } = useReportsInBounds(bounds);
  return {
    reports: loadedReports.filter((report) => categories.includes(report.category)),
    status,
    isTruncated,
    retry,
  };
}

function useFilteredCells(bounds, categories) {
  const { cells, status, retry } = useHeatmapCells(bounds, categories);
  return { cells, activeCells: cells.filter((cell) => cell.activeCount > 0), status, retry };
}

/**
 * Returns the hazards that the map draws in a viewport, with the category filter and the heat map toggle: `reports`
 * when zoomed in, `areaCells` with counts of active reports when zoomed out or truncated, or `heatCells`.
 */
export function useHazardLayer({ bounds, zoom }) {
  const isOnline = useIsOnline();
  const [selectedCategories, setSelectedCategories] = useState([]);
  const [isHeatmapVisible, setIsHeatmapVisible] = useState(false);
  const categories = selectedCategories.length > 0 ? selectedCategories : HAZARD_CATEGORIES;

  // Without a connection there are no counts, so the cached pins show at any zoom.
  const shouldLoadReports = !isHeatmapVisible && (zoom >= MIN_PIN_ZOOM || !isOnline);
  const reportResult = useFilteredReports(shouldLoadReports ? bounds : null, categories);
  // A truncated result holds one corner of the view, and the rest would look free of hazards.
  const shouldLoadCells = !shouldLoadReports || (reportResult.isTruncated && zoom < MAX_ZOOM);
  const cellResult = useFilteredCells(shouldLoadCells ? bounds : null, categories);
  const { status, retry } = shouldLoadReports ? reportResult : cellResult;
  const areaCells = shouldLoadCells && !isHeatmapVisible ? cellResult.activeCells : NO_ITEMS;
  const heatCells = isHeatmapVisible ? cellResult.cells : NO_ITEMS;

  // The cells lag by a few minutes, so a loaded report counts even while no pins are drawn.
  const hasReports = useMapState((state) =>
    state.reports.some((report) => categories.includes(report.category) && isWithinBounds(report, bounds)),
  );
  const hasCells = [...areaCells, ...heatCells].some((cell) => isWithinBounds(cell, bounds));

  return {
    reports: areaCells.length > 0 ? NO_ITEMS : reportResult.reports,
    areaCells,
    heatCells,
    status,
    retry,
    isTruncated: reportResult.isTruncated,
    isEmpty: !hasReports && !hasCells,
    categories,
    selectedCategories,
    setSelectedCategories,
    isHeatmapVisible,
    setIsHeatmapVisible,
  };
}
