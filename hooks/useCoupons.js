import { useRewardsRecords } from '../context/RewardsContext.jsx';

/** Returns the active coupons, sold-out and expired ones included. A guest gets none. */
export function useCoupons() {
  const { records, status, retry } = useRewardsRecords('coupons');
  return { coupons: records, status, retry };
}
