export const REPORT_POINTS = 10;
export const CONFIRM_POINTS = 2;
export const MAX_CONFIRM_POINTS_PER_REPORT = 20;
export const REMOVAL_PENALTY_POINTS = 10;

const LEVEL_SCALE_POINTS = 50;
const SPENDING_REASONS = ['redeem', 'refund'];

export function calculateLevel(points) {
  return Math.floor(Math.sqrt(points / LEVEL_SCALE_POINTS)) + 1;
}

function getLevelThreshold(level) {
  return LEVEL_SCALE_POINTS * (level - 1) ** 2;
}

/** Returns the level of a balance, the points missing for the next level, and the progress towards it in [0, 1). */
export function getLevelProgress(points) {
  const level = calculateLevel(points);
  const threshold = getLevelThreshold(level);
  const nextThreshold = getLevelThreshold(level + 1);
  return { level, missingPoints: nextThreshold - points, progress: (points - threshold) / (nextThreshold - threshold) };
}

/** Returns the total that `confirmCount` confirmations of one report earn its author. */
export function calculateConfirmPoints(confirmCount) {
  return Math.min(confirmCount * CONFIRM_POINTS, MAX_CONFIRM_POINTS_PER_REPORT);
}

/** Returns whether a points entry with `reason` counts on the leaderboards. */
export function isRankedReason(reason) {
  return !SPENDING_REASONS.includes(reason);
}
