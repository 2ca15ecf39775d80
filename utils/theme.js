/** The colour tokens. `tailwind.config.js` turns each into a class (`bg-card`); `useTheme` returns the raw values. */
export const THEME_COLORS = {
  light: {
    background: '#ffffff',
    card: '#f8fafc',
    border: '#e2e8f0',
    text: '#0f172a',
    secondary: '#64748b',
    accent: '#2563eb',
    accentText: '#2563eb',
    success: '#15803d',
    warning: '#b45309',
    danger: '#dc2626',
    points: '#f59e0b',
    white: '#ffffff',
  },
  dark: {
    background: '#0a0a0a',
    card: '#111111',
    border: '#1e293b',
    text: '#ffffff',
    secondary: '#94a3b8',
    accent: '#2563eb',
    accentText: '#60a5fa',
    success: '#22c55e',
    warning: '#fbbf24',
    danger: '#f87171',
    points: '#f59e0b',
    white: '#ffffff',
  },
};

/** Shadows of the controls that float above the map or a list. */
export const FLOATING_SHADOW = { boxShadow: '0 4px 12px rgba(15, 23, 42, 0.16)' };
export const ACCENT_SHADOW = { boxShadow: '0 6px 18px rgba(37, 99, 235, 0.45)' };

/** The colours of the gradient card and of medals, which are the same in both themes. */
export const REWARD_COLORS = {
  gradientEnd: '#4338ca',
  gold: '#fbbf24',
  silver: '#94a3b8',
  bronze: '#d97706',
  medalText: '#0f172a',
};
