import { useEffect, useRef } from 'react';
import { useMapStore } from '../context/MapContext.jsx';
import { usePositionStore } from '../context/PositionContext.jsx';
import { STREET_ZOOM } from '../utils/viewport.js';

/**
 * Drives the camera of the Map tab through `mapRef`. It moves to the first position, unless the user has chosen an area
 * by then, and keeps `selectedCoordinate` centred above the sheet.
 */
export function useHomeCamera({ selectedCoordinate, sheetHeight }) {
  const mapStore = useMapStore();
  const positionStore = usePositionStore();
  const mapRef = useRef(null);
  const isAwaitingPositionRef = useRef(true);
  const { lat, lng } = selectedCoordinate ?? {};

  useEffect(() => {
    function moveToAwaitedPosition({ position }) {
      if (!position || !isAwaitingPositionRef.current) return;
      isAwaitingPositionRef.current = false;
      mapRef.current.moveTo(position, { zoom: STREET_ZOOM, durationMs: 0 });
    }
    moveToAwaitedPosition(positionStore.getState());
    return positionStore.subscribe(moveToAwaitedPosition);
  }, [positionStore]);

  useEffect(() => {
    if (lat === undefined) return;
    isAwaitingPositionRef.current = false;
    mapRef.current.moveTo({ lat, lng }, { zoom: Math.max(mapStore.getState().viewport.zoom, STREET_ZOOM) });
  }, [lat, lng, sheetHeight, mapStore]);

  function handleViewportChange(viewport, { isGesture }) {
    if (isGesture) isAwaitingPositionRef.current = false;
    mapStore.getState().setViewport(viewport);
  }

  function moveCamera(coordinate, zoom) {
    mapRef.current.moveTo(coordinate, { zoom });
  }

  /** Moves to the user's position now, or as soon as there is one. */
  function centerOnPosition() {
    const { position } = positionStore.getState();
    if (position) moveCamera(position, Math.max(mapStore.getState().viewport.zoom, STREET_ZOOM));
    else isAwaitingPositionRef.current = true;
  }

  return { mapRef, handleViewportChange, moveCamera, centerOnPosition };
}
