const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const LARGE_PHONE = { width: 430, height: 932 };

export const VARIANTS = {
  light: { language: 'en', colorScheme: 'light', viewport: PHONE },
  dark: { language: 'en', colorScheme: 'dark', viewport: PHONE },
  arabic: { language: 'ar', colorScheme: 'light', viewport: PHONE },
  german320: { language: 'de', colorScheme: 'light', viewport: SMALL_PHONE },
  kurdish320: { language: 'ku', colorScheme: 'dark', viewport: SMALL_PHONE },
  german430: { language: 'de', colorScheme: 'dark', viewport: LARGE_PHONE },
  kurdish430: { language: 'ku', colorScheme: 'light', viewport: LARGE_PHONE },
  turkish: { language: 'tr', colorScheme: 'light', viewport: PHONE },
  largeText: { language: 'en', colorScheme: 'light', viewport: PHONE, fontScale: 2 },
};

export const DEFAULT_VARIANT_NAMES = ['light', 'dark', 'arabic'];
