import { randomUUID } from 'expo-crypto';
import { useAuth } from '../context/AuthContext.jsx';
import { getUserKey, readJson } from '../services/storage.js';
import { useRedemptions } from './useRedemptions.js';
import { useStoredState } from './useStoredState.js';

/**
 * Keeps the idempotency key of each purchase on the phone, from before its first request until the user opens the code.
 * Until then every attempt at that coupon sends the same `redemptionId`, also after a restart, and is charged once.
 * `unopenedRedemptions` are the pending purchases that the server has completed.
 */
export function usePendingRedemptions() {
  const storageKey = getUserKey(useAuth().uid, 'pendingRedemptionIds');
  const [pendingIdByCouponId, setPendingIds] = useStoredState(storageKey, {});
  const { redemptions } = useRedemptions();

  // `pendingIdByCouponId` is empty while it loads, so each change starts from the stored value.
  async function readPendingIds() {
    return (await readJson(storageKey)) ?? {};
  }

  async function reserveRedemptionId(couponId) {
    const pendingIds = await readPendingIds();
    const redemptionId = pendingIds[couponId] ?? randomUUID();
    await setPendingIds({ ...pendingIds, [couponId]: redemptionId });
    return redemptionId;
  }

  async function releaseRedemptionId(redemptionId) {
    const pendingEntries = Object.entries(await readPendingIds());
    await setPendingIds(Object.fromEntries(pendingEntries.filter(([, pendingId]) => pendingId !== redemptionId)));
  }

  const unopenedRedemptions = redemptions.filter(({ id, couponId }) => pendingIdByCouponId[couponId] === id);
  return { unopenedRedemptions, reserveRedemptionId, releaseRedemptionId };
}
