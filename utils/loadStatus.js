/** Returns `ready`, `error` or `loading`. Loaded data stays `ready` when a later refresh fails. */
export function getLoadStatus({ isLoaded, hasFailed }) {
  if (isLoaded) return 'ready';
  return hasFailed ? 'error' : 'loading';
}
