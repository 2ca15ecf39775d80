import { useAuth } from '../context/AuthContext.jsx';
import { useIsOnline } from '../context/ConnectivityContext.jsx';
import { getRedemptionError } from '../functions/src/domain/coupons.js';
import { useNowMs } from './useNowMs.js';
import { useRedemptions } from './useRedemptions.js';

/** Returns `getBlockingReason(coupon, expectedCost?)`: the reason the server would refuse with, `offline`, or null. */
export function useBlockingReason() {
  const { points } = useAuth().profile;
  const { redemptions } = useRedemptions();
  const nowMs = useNowMs();
  const connectionReason = useIsOnline() ? null : 'offline';

  return (coupon, expectedCost) =>
    getRedemptionError({ coupon, points, redemptions, nowMs, expectedCost }) ?? connectionReason;
}
