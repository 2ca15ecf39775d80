import { router } from 'expo-router';

/** Returns to the previous screen, or opens the map when a link opened the current one. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
