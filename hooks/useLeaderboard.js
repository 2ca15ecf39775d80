import { useAuth } from '../context/AuthContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { getWeekStartMs } from '../functions/src/domain/leaderboards.js';
import { getUserKey } from '../services/storage.js';
import { getLoadStatus } from '../utils/loadStatus.js';
import { useStoredRequest } from './useStoredRequest.js';

/** Returns the leaderboard of `period`, or its stored copy. It reloads when the user's score or the week changes. */
export function useLeaderboard(period, nowMs) {
  const { callFunction } = useServices().backend;
  const { uid, profile } = useAuth();
  const { data, error, isStoredCopy, refresh } = useStoredRequest(
    getUserKey(uid, `leaderboard/${period}`),
    () => callFunction('getLeaderboard', { period }),
    [profile.earnedPoints, getWeekStartMs(nowMs)],
  );

  const isPastWeek = isStoredCopy && period === 'weekly' && nowMs >= data.resetsAtMs;
  const leaderboard = isPastWeek ? undefined : data;
  const status = getLoadStatus({ isLoaded: Boolean(leaderboard), hasFailed: Boolean(error) });
  return { leaderboard, status, error, refresh };
}
