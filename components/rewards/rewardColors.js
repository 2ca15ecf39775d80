export const REWARD_COLORS = {
  gradientEnd: '#4338ca',
  gold: '#fbbf24',
  silver: '#94a3b8',
  bronze: '#d97706',
  medalText: '#0f172a',
};
