import { getRedemptionStatus } from '../functions/src/domain/coupons.js';
import { getDistanceM } from '../functions/src/domain/geometry.js';

function getCatalogueGroupIndex(blockingReason) {
  if (blockingReason === null || blockingReason === 'offline') return 0;
  return blockingReason === 'insufficient_points' ? 1 : 2;
}

/** Sorts coupons as affordable, unaffordable and unavailable, each by ascending cost. Going offline moves none. */
export function sortCoupons(coupons, getBlockingReason) {
  const getGroupIndex = (coupon) => getCatalogueGroupIndex(getBlockingReason(coupon));
  return [...coupons].sort((first, second) => getGroupIndex(first) - getGroupIndex(second) || first.cost - second.cost);
}

/** Puts the ready codes first, earliest expiry on top. The others keep their order. */
export function sortRedemptions(redemptions, nowMs) {
  const isReady = (redemption) => getRedemptionStatus(redemption, nowMs) === 'ready';
  const readyRedemptions = redemptions.filter(isReady).sort((first, second) => first.expiresAtMs - second.expiresAtMs);
  return [...readyRedemptions, ...redemptions.filter((redemption) => !isReady(redemption))];
}

/** Returns `branches` with `distanceM`, nearest first, or unchanged when `position` is null. */
export function sortBranchesByDistance(branches, position) {
  if (!position) return branches;
  return branches
    .map((branch) => ({ ...branch, distanceM: getDistanceM(position, branch) }))
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** Adds the `balance` after each of `entries`, which are sorted newest first. */
export function addRunningBalances(entries, currentBalance) {
  let laterDeltaSum = 0;
  return entries.map((entry) => {
    const balance = currentBalance - laterDeltaSum;
    laterDeltaSum += entry.delta;
    return { ...entry, balance };
  });
}
