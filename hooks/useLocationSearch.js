import useSWR from 'swr';
import { useDebounce } from 'use-debounce';
import { useLanguage } from '../context/LanguageContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { MAX_SEARCH_QUERY_LENGTH } from '../functions/src/domain/geoSchemas.js';
import { searchLocations } from '../services/poiRequests.js';
import { roundCoordinate } from '../utils/roundCoordinate.js';
import { useSearchOrigin } from './useSearchOrigin.js';

const DEBOUNCE_MS = 200;
const SWR_OPTIONS = { keepPreviousData: true, shouldRetryOnError: false };

function getStatus({ query, isPending, results, error }) {
  if (query === '') return 'idle';
  if (query.length > MAX_SEARCH_QUERY_LENGTH) return 'too_long';
  if (isPending) return results?.length > 0 ? 'ready' : 'loading';
  return error ? 'error' : 'ready';
}

/**
 * Searches for `text` as it is typed, preferring results near `origin` (see `getSearchOrigin`). Responses are keyed by
 * query, so a slow earlier one never replaces a newer one. The previous `results` stay while `isPending`.
 */
export function useLocationSearch(text) {
  const { backend } = useServices();
  const { language } = useLanguage();
  const origin = useSearchOrigin();
  const query = text.trim();
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  const isValidQuery = debouncedQuery !== '' && debouncedQuery.length <= MAX_SEARCH_QUERY_LENGTH;
  const request = { query: debouncedQuery, language, biasCoordinate: origin && roundCoordinate(origin.coordinate) };
  const fetchResults = () => searchLocations(backend, request);
  const { data, error, isLoading, mutate } = useSWR(isValidQuery && ['search', request], fetchResults, SWR_OPTIONS);
  const isPending = query !== debouncedQuery || isLoading;
  const status = getStatus({ query, isPending, results: data, error });

  return { status, isPending, results: status === 'ready' ? (data ?? []) : [], origin, error, retry: () => mutate() };
}
