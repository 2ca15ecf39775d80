import { useState } from 'react';
import { useStore } from 'zustand';
import { useMapState } from '../context/MapContext.jsx';
import { usePositionStore } from '../context/PositionContext.jsx';
import { getSearchOrigin } from '../utils/searchOrigin.js';

/** Returns the result of `getSearchOrigin`. It keeps the first position, so results do not reorder in a moving car. */
export function useSearchOrigin() {
  const viewport = useMapState((state) => state.viewport);
  const [firstPosition, setFirstPosition] = useState(null);
  const position = useStore(usePositionStore(), (state) => firstPosition ?? state.position);
  if (position !== firstPosition) setFirstPosition(position);
  return getSearchOrigin(position, viewport);
}
