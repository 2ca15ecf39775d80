import useSWR from 'swr';
import { useAuth } from '../context/AuthContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { getWeekStartMs } from '../functions/src/domain/leaderboards.js';
import { getUserKey } from '../services/storage.js';
import { useStoredState } from './useStoredState.js';

/** Returns the leaderboard of `period`, or its stored copy. It reloads when the user's score or the week changes. */
export function useLeaderboard(period, nowMs) {
  const { callFunction } = useServices().backend;
  const { uid, profile } = useAuth();
  const storageKey = getUserKey(uid, `leaderboard/${period}`);
  const [storedLeaderboard, storeLeaderboard] = useStoredState(storageKey);

  const { data, error, mutate } = useSWR(
    [storageKey, profile.earnedPoints, getWeekStartMs(nowMs)],
    () => callFunction('getLeaderboard', { period }),
    { onSuccess: storeLeaderboard },
  );

  const isStoredCopyCurrent = nowMs < (storedLeaderboard?.resetsAtMs ?? Infinity);
  return { leaderboard: data ?? (isStoredCopyCurrent ? storedLeaderboard : undefined), error, refresh: () => mutate() };
}
