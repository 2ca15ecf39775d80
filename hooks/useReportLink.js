import { useEffect, useEffectEvent } from 'react';
import { useMapState } from '../context/MapContext.jsx';
import { useStoredState } from './useStoredState.js';

/**
 * Returns `[linkedReportId, setLinkedReportId]` for a link that the map has not opened yet. It is stored because on a
 * fresh install Welcome comes first, where choosing a right-to-left language reloads the app.
 */
export function useLinkedReportId() {
  return useStoredState('linkedReportId', null);
}

/** Selects the linked report on the map, once. */
export function useReportLink() {
  const [linkedReportId, setLinkedReportId] = useLinkedReportId();
  const setSelection = useMapState((state) => state.setSelection);

  const selectReport = useEffectEvent((reportId) => {
    setSelection({ type: 'report', reportId });
    setLinkedReportId(null);
  });

  useEffect(() => {
    if (linkedReportId) selectReport(linkedReportId);
  }, [linkedReportId]);
}
