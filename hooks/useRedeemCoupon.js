import { useServices } from '../context/ServicesContext.jsx';
import { createRedemptionFields } from '../functions/src/domain/coupons.js';
import { usePendingRedemptions } from './usePendingRedemptions.js';
import { useRedemptions } from './useRedemptions.js';

/** Returns `redeemCoupon(coupon, expectedCost)`, which resolves once the code is stored on the phone. */
export function useRedeemCoupon() {
  const { callFunction } = useServices().backend;
  const { addRedemption } = useRedemptions();
  const { reserveRedemptionId } = usePendingRedemptions();

  return async function redeemCoupon(coupon, expectedCost) {
    const redemptionId = await reserveRedemptionId(coupon.id);
    const { code } = await callFunction('redeemCoupon', { redemptionId, couponId: coupon.id, expectedCost });
    await addRedemption({ ...createRedemptionFields(coupon, code), id: redemptionId });
  };
}
