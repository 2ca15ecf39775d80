import { useState } from 'react';
import { useIsOnline } from '../context/ConnectivityContext.jsx';
import { useMapState } from '../context/MapContext.jsx';
import { HAZARD_CATEGORIES } from '../functions/src/domain/categories.js';
import { isWithinBounds } from '../functions/src/domain/geometry.js';
import { useHeatmapCells } from './useHeatmapCells.js';
import { useReportsInBounds } from './useReportsInBounds.js';

/** Below this zoom a phone shows a whole city, whose reports would exceed the query limits. */
export const MIN_PIN_ZOOM = 13;

const NO_CELLS = [];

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
 * when zoomed in, `areaCells` with counts of active reports when zoomed out, or `heatCells` while the heat map is on.
 */
export function useHazardLayer({ bounds, zoom }) {
  const isOnline = useIsOnline();
  const [selectedCategories, setSelectedCategories] = useState([]);
  const [isHeatmapVisible, setIsHeatmapVisible] = useState(false);
  const categories = selectedCategories.length > 0 ? selectedCategories : HAZARD_CATEGORIES;

  // Without a connection there are no counts, so the cached pins show at any zoom.
  const hasPins = !isHeatmapVisible && (zoom >= MIN_PIN_ZOOM || !isOnline);
  const reportResult = useFilteredReports(hasPins ? bounds : null, categories);
  const cellResult = useFilteredCells(hasPins ? null : bounds, categories);
  const { status, retry } = hasPins ? reportResult : cellResult;
  const areaCells = hasPins || isHeatmapVisible ? NO_CELLS : cellResult.activeCells;
  const heatCells = isHeatmapVisible ? cellResult.cells : NO_CELLS;

  // The cells lag by a few minutes, so a loaded report counts even while no pins are drawn.
  const hasReports = useMapState((state) =>
    state.reports.some((report) => categories.includes(report.category) && isWithinBounds(report, bounds)),
  );
  const hasCells = [...areaCells, ...heatCells].some((cell) => isWithinBounds(cell, bounds));

  return {
    reports: reportResult.reports,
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
