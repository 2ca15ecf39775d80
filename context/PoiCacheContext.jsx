import { createContext, useContext, useState } from 'react';
import { useStore } from 'zustand';
import { createPoiCache } from '../services/poiCache.js';
import { createPoiRequests } from '../services/poiRequests.js';
import { useSignOutEffect } from './AuthContext.jsx';
import { useServices } from './ServicesContext.jsx';

const PoiCacheContext = createContext(null);

export function PoiCacheProvider({ children }) {
  const { backend } = useServices();
  const [cache] = useState(createPoiCache);
  const [requests] = useState(() => createPoiRequests(backend, cache));
  useSignOutEffect(cache.clearEntries);
  return <PoiCacheContext value={{ cache, requests }}>{children}</PoiCacheContext>;
}

export function usePoiRequests() {
  return useContext(PoiCacheContext).requests;
}

/** Subscribes to a part of the cache's state, `{ entries }`. */
export function usePoiCacheState(selector) {
  return useStore(useContext(PoiCacheContext).cache.store, selector);
}
