import { useState } from 'react';

/** Returns a list's `refreshing` and `onRefresh` props. The spinner shows only for a refresh that the user pulled. */
export function usePullToRefresh(refresh) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
