import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Text as NativeText } from 'react-native';
import { LANGUAGES } from '../../functions/src/domain/languages.js';
import { useTheme } from '../../hooks/useTheme.js';
import { getFontFamily } from './fonts.js';

// `maxScale` bounds the system font scale: text that is already large needs less than the 200% that body text gets.
const VARIANTS = {
  display: { fontSize: 52, isBold: true, letterSpacing: -1.5, maxScale: 1.2 },
  title: { fontSize: 30, isBold: true, isUppercase: true, letterSpacing: -1, maxScale: 1.2 },
  heading: { fontSize: 22, isBold: true, isUppercase: true, letterSpacing: -0.6, maxScale: 1.4 },
  subheading: { fontSize: 19, isBold: true, letterSpacing: -0.3, maxScale: 1.6 },
  strong: { fontSize: 15, isBold: true },
  body: { fontSize: 15 },
  caption: { fontSize: 13 },
  captionStrong: { fontSize: 13, isBold: true },
  button: { fontSize: 13, isBold: true, isUppercase: true, letterSpacing: 1, maxScale: 1.6 },
  chip: { fontSize: 12, isBold: true, isUppercase: true, maxScale: 1.6 },
  label: { fontSize: 11, isBold: true, isUppercase: true, letterSpacing: 1.8 },
};

// On the phone, `left` means the start of the layout direction.
const ALIGN_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };
const ARABIC_LETTER = /[\u0621-\u064a]/;
/** Arabic script has no capitals, so its labels need a larger size to be as legible. */
const MIN_ARABIC_FONT_SIZE = 13.5;

function getTypography(variant, { isArabicScript, usesUppercase }) {
  const { fontSize, isBold, isUppercase, letterSpacing } = VARIANTS[variant];
  const font = { fontSize, fontFamily: getFontFamily({ isArabicScript, isBold }), includeFontPadding: false };
  // Letter spacing breaks the joins of Arabic script, whose marks also need a taller line.
  const arabicFontSize = Math.max(fontSize, MIN_ARABIC_FONT_SIZE);
  if (isArabicScript) return { ...font, fontSize: arabicFontSize, lineHeight: Math.round(arabicFontSize * 1.55) };
  // In a line below 1.21 times the font size, iOS cuts the dots off Ä and İ.
  const lineHeight = Math.round(fontSize * (fontSize > 20 ? 1.22 : 1.35));
  return { ...font, lineHeight, letterSpacing, textTransform: isUppercase && usesUppercase ? 'uppercase' : 'none' };
}

/**
 * All text in the app. `tone` is a colour token; `className` is for layout only. With `aria-live`, which React Native's
 * own Text ignores, screen readers announce the text when it appears or changes.
 */
export function Text({ variant = 'body', tone = 'text', align = 'start', className = '', style, children, ...props }) {
  const { colors } = useTheme();
  const { i18n } = useTranslation();
  const { isRtl, usesUppercase } = LANGUAGES.find((language) => language.locale === i18n.language);
  const plainText = typeof children === 'string' ? children : '';
  const isArabicScript = isRtl || ARABIC_LETTER.test(plainText);
  const { lineHeight, ...fontStyle } = getTypography(variant, { isArabicScript, usesUppercase });
  // Fitting does not scale `lineHeight`, so a frame that is a rounding error too low gives the smallest font size.
  const lineStyle = !props.adjustsFontSizeToFit && { lineHeight };
  const announcement = props['aria-live'] && plainText;

  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <NativeText
      className={`${ALIGN_CLASSES[align]} ${className}`}
      style={[fontStyle, lineStyle, { color: colors[tone] }, style]}
      maxFontSizeMultiplier={VARIANTS[variant].maxScale ?? 2}
      {...props}
    >
      {children}
    </NativeText>
  );
}
