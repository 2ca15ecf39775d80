import { selectAvailableCoupons } from '../utils/partnerPois.js';
import { useCoupons } from './useCoupons.js';
import { useNowMs } from './useNowMs.js';

/** Coupons expire at the end of a day, and each new array makes the map cluster its POIs again. */
const EXPIRY_CHECK_INTERVAL_MS = 600_000;

/** Returns the coupons that are in stock and unexpired. A guest gets none. */
export function useAvailableCoupons() {
  return selectAvailableCoupons(useCoupons().coupons, useNowMs(EXPIRY_CHECK_INTERVAL_MS));
}
