import { router } from 'expo-router';
import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { loadMapStore } from '../services/mapStore.js';
import { useSignOutEffect } from './AuthContext.jsx';
import { useServices } from './ServicesContext.jsx';

const MapContext = createContext(null);

export function MapProvider({ children }) {
  const [store, setStore] = useState(null);

  useEffect(() => {
    loadMapStore().then(setStore);
  }, []);

  useSignOutEffect(() => store?.getState().resetMap());

  return store && <MapContext value={store}>{children}</MapContext>;
}

/** Returns the store of `loadMapStore`, for handlers that read it without subscribing. */
export function useMapStore() {
  return useContext(MapContext);
}

export function useMapState(selector) {
  return useStore(useMapStore(), selector);
}

/** Returns `showOnMap(selection)`, which opens the Map tab on the selected report or POI and its sheet. */
export function useShowOnMap() {
  const setSelection = useMapState((state) => state.setSelection);
  const { driveSession } = useServices();
  return function showOnMap(selection) {
    setSelection(selection);
    // Leaving Drive mode would end the drive, so the sheet waits beneath it.
    if (driveSession.getState().drive) return;
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
  };
}
