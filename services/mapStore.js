import { createStore } from 'zustand';
import { isGeohashInRanges } from '../functions/src/domain/geohashRanges.js';
import { estimateViewport } from '../utils/viewport.js';
import { readJson, removeKey, writeJson } from './storage.js';

export const VIEWPORT_STORAGE_KEY = 'map.viewport';
export const REPORTS_STORAGE_KEY = 'map.reports';
/** More than the queries of one view return, and few enough to cluster while the next view loads. */
const MAX_LOADED_REPORT_COUNT = 2000;
/** At most 1 MB. Android limits AsyncStorage to 6 MB, which the Outbox shares. */
const MAX_STORED_REPORT_COUNT = 500;

/** Until a position or a last area is known, the map spans Germany to Iraq, clear of its buttons. */
const DEFAULT_VIEWPORT = estimateViewport({ center: { lat: 42, lng: 32 }, zoom: 3 });

/**
 * Creates the map's store from the last session's viewport and reports, and stores their changes.
 *
 * - `reports`: the last loaded reports of every area, most recently loaded first. Some may have expired since.
 * - `selection`: null, `{ type: 'report', reportId }`, `{ type: 'poi', poi }` or
 *   `{ type: 'list', coordinate, reports, pois }`
 * - `resetCount`: the number of `resetMap` calls
 */
export async function loadMapStore() {
  const [storedViewport, storedReports] = await Promise.all([
    readJson(VIEWPORT_STORAGE_KEY),
    readJson(REPORTS_STORAGE_KEY),
  ]);

  return createStore((set, get) => ({
    viewport: storedViewport ?? DEFAULT_VIEWPORT,
    reports: storedReports ?? [],
    selection: null,
    resetCount: 0,
    setSelection: (selection) => set({ selection }),
    clearSelection: () => set({ selection: null }),
    setViewport(viewport) {
      set({ viewport });
      writeJson(VIEWPORT_STORAGE_KEY, viewport);
    },
    /** Replaces the reports in geohash `ranges` with the server's current `rangeReports`. */
    replaceReports(ranges, rangeReports) {
      const otherReports = get().reports.filter((report) => !isGeohashInRanges(report.geohash, ranges));
      const reports = [...rangeReports, ...otherReports].slice(0, MAX_LOADED_REPORT_COUNT);
      set({ reports });
      writeJson(REPORTS_STORAGE_KEY, reports.slice(0, MAX_STORED_REPORT_COUNT));
    },
    /** Erases the viewport and the reports, which tell where the phone has been. */
    resetMap() {
      set({ viewport: DEFAULT_VIEWPORT, reports: [], selection: null, resetCount: get().resetCount + 1 });
      removeKey(VIEWPORT_STORAGE_KEY);
      removeKey(REPORTS_STORAGE_KEY);
    },
  }));
}
