import useSWRImmutable from 'swr/immutable';
import { useIsOnline } from '../context/ConnectivityContext.jsx';
import { useLanguage } from '../context/LanguageContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';

/** Returns the address of `coordinate`. It is null while it loads, offline, after a failure and outside coverage. */
export function useAddress(coordinate) {
  const { backend } = useServices();
  const { language } = useLanguage();
  const isOnline = useIsOnline();
  const request = coordinate && isOnline ? { lat: coordinate.lat, lng: coordinate.lng, language } : null;
  const { data } = useSWRImmutable(request && ['reverseGeocode', request], (key) => backend.callFunction(...key), {
    shouldRetryOnError: false,
  });
  return data ?? null;
}
