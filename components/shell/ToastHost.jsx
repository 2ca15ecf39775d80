import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { FLOATING_SHADOW } from '../../utils/theme.js';
import { Row } from '../ui/Row.jsx';

const TONES = {
  info: { defaultIcon: 'information', iconTone: 'accentText' },
  success: { defaultIcon: 'check-circle', iconTone: 'success' },
  warning: { defaultIcon: 'alert', iconTone: 'warning' },
  danger: { defaultIcon: 'alert-circle', iconTone: 'danger' },
  points: { defaultIcon: 'star-four-points-circle', iconTone: 'points' },
};

function ToastBanner({ title, message, tone, icon, onPress }) {
  const { defaultIcon, iconTone } = TONES[tone];

  function handlePress() {
    Toast.hide();
    onPress?.();
  }

  return (
    <View className="w-full px-4">
      <Row
        icon={icon ?? defaultIcon}
        iconTone={iconTone}
        title={title}
        subtitle={message}
        trailing={onPress ? undefined : false}
        onPress={handlePress}
        style={FLOATING_SHADOW}
      />
    </View>
  );
}

const TOAST_CONFIG = { banner: ({ props }) => <ToastBanner {...props} /> };

/** Renders the toasts of `showToast`. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} />;
}
