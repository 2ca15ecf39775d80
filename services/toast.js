import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

/**
 * Shows a banner at the top of the app, and announces it to screen readers.
 * `tone` is `info`, `success`, `warning`, `danger` or `points`.
 */
export function showToast({ title, message, tone = 'info', icon, onPress }) {
  const visibilityTime = onPress || tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: 'banner', props: { title, message, tone, icon, onPress }, visibilityTime });
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
}
