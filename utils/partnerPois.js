import { getAvailabilityError } from '../functions/src/domain/coupons.js';

function getBranchPoiId({ poiId, lat, lng }) {
  return poiId ?? `branch/${lat},${lng}`;
}

/** Returns the POI that shows `branch` on the map. `offer` is a coupon or a redemption. */
export function createBranchPoi(offer, branch) {
  const { name, address, lat, lng } = branch;
  return { id: getBranchPoiId(branch), category: offer.category, name, address, lat, lng, isPartner: true };
}

export function selectAvailableCoupons(coupons, nowMs) {
  return coupons.filter((coupon) => getAvailabilityError(coupon, nowMs) === null);
}

export function selectCouponsAtPoi(coupons, poi) {
  return coupons.filter((coupon) => coupon.branches.some((branch) => getBranchPoiId(branch) === poi.id));
}

/** Adds the branches of `coupons` to `pois`. A branch merges with its own gazetteer POI, so each has one marker. */
export function addPartnerPois(pois, coupons) {
  const branchPois = coupons.flatMap((coupon) => coupon.branches.map((branch) => createBranchPoi(coupon, branch)));
  const poisById = new Map(pois.map((poi) => [poi.id, poi]));
  for (const branchPoi of branchPois) poisById.set(branchPoi.id, { ...poisById.get(branchPoi.id), ...branchPoi });
  return [...poisById.values()];
}
