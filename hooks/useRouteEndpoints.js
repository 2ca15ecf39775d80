import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useCoarsePosition } from '../context/PositionContext.jsx';
import { getDistanceM } from '../functions/src/domain/geometry.js';

/** Each change of the current location requests new routes, so it follows the phone in steps of this size. */
const REPLAN_DISTANCE_M = 500;

/** The endpoint that stands for the phone's position. Any other endpoint is `{ name, lat, lng }`. */
export const CURRENT_LOCATION = { isCurrentLocation: true };

function usePlanningPosition() {
  const position = useCoarsePosition();
  const isFocused = useIsFocused();
  const [planningPosition, setPlanningPosition] = useState(position);
  const hasMoved = position && (!planningPosition || getDistanceM(planningPosition, position) > REPLAN_DISTANCE_M);
  if (isFocused && hasMoved) setPlanningPosition(position);
  return planningPosition;
}

/**
 * Holds `endpoints`, the `origin` and `destination` that the user chose. `coordinates` has the same keys, with null for
 * an endpoint that is not chosen or whose position is not known.
 */
export function useRouteEndpoints(initialDestination) {
  const position = usePlanningPosition();
  const [endpoints, setEndpoints] = useState({ origin: CURRENT_LOCATION, destination: initialDestination });
  const getCoordinate = (endpoint) => (endpoint === CURRENT_LOCATION ? position : endpoint);

  return {
    endpoints,
    coordinates: { origin: getCoordinate(endpoints.origin), destination: getCoordinate(endpoints.destination) },
    setEndpoint: (endpointName, endpoint) => setEndpoints({ ...endpoints, [endpointName]: endpoint }),
    swapEndpoints: () => setEndpoints({ origin: endpoints.destination, destination: endpoints.origin }),
  };
}
