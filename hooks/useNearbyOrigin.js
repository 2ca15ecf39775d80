import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useMapState } from '../context/MapContext.jsx';
import { useCoarsePosition } from '../context/PositionContext.jsx';

/**
 * Returns the `origin` of the Nearby lists: the user's position, or the map's centre without one. It stays fixed while
 * another screen is in front, so a hidden list requests nothing.
 */
export function useNearbyOrigin() {
  const isFocused = useIsFocused();
  const position = useCoarsePosition();
  const currentOrigin = useMapState((state) => position ?? state.viewport.center);
  const [origin, setOrigin] = useState(currentOrigin);
  if (isFocused && origin !== currentOrigin) setOrigin(currentOrigin);
  return { origin, isOwnPosition: position !== null };
}
