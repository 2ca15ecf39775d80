export { cancelCode } from './cancelCode.js';
export { checkCode } from './checkCode.js';
export { getLeaderboard } from './getLeaderboard.js';
export { markCodeUsed } from './markCodeUsed.js';
export { markRedemptionUsed } from './markRedemptionUsed.js';
export { redeemCoupon } from './redeemCoupon.js';
export { saveCoupon } from './saveCoupon.js';
export { setCouponActive } from './setCouponActive.js';
