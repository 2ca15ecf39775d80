import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { Vazirmatn_400Regular } from '@expo-google-fonts/vazirmatn/400Regular';
import { Vazirmatn_700Bold } from '@expo-google-fonts/vazirmatn/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const FONT_FILES = {
  ...MaterialCommunityIcons.font,
  SpaceGrotesk_400Regular,
  SpaceGrotesk_700Bold,
  Vazirmatn_400Regular,
  Vazirmatn_700Bold,
};

/** Each weight is its own family: on Android, `fontWeight` on a font loaded at runtime selects a fallback font. */
export function getFontFamily({ isArabicScript, isBold }) {
  return `${isArabicScript ? 'Vazirmatn' : 'SpaceGrotesk'}_${isBold ? '700Bold' : '400Regular'}`;
}
