import { useState } from 'react';

function findHazard(route, hazardId) {
  return route?.warnings.find(({ hazard }) => hazard.id === hazardId)?.hazard;
}

/** Holds the selected one of the ranked `routes`, by default the first, and the selected hazard on it, if any. */
export function useRouteSelection(routes) {
  const [selection, setSelection] = useState({});
  const selectedRoute = routes.find((route) => route.polyline === selection.polyline) ?? routes[0];
  const selectedHazard =
    selectedRoute?.polyline === selection.polyline ? findHazard(selectedRoute, selection.hazardId) : undefined;

  /** Selects `hazard` and a route that passes it, or clears the selection of the hazard when it is already selected. */
  function toggleHazard(hazard) {
    const { polyline } = [selectedRoute, ...routes].find((route) => findHazard(route, hazard.id));
    setSelection({ polyline, hazardId: hazard === selectedHazard ? null : hazard.id });
  }

  return { selectedRoute, selectedHazard, selectRoute: ({ polyline }) => setSelection({ polyline }), toggleHazard };
}
