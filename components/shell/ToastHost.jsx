import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useDriveState } from '../../hooks/useDriveState.js';
import { FLOATING_SHADOW } from '../../utils/theme.js';
import { Row } from '../ui/Row.jsx';

/** A toast never covers Drive mode's warning. */
const NEXT_HAZARD_CARD_HEIGHT = 180;

const TONES = {
  info: { defaultIcon: 'information', iconTone: 'accentText' },
  success: { defaultIcon: 'check-circle', iconTone: 'success' },
  warning: { defaultIcon: 'alert', iconTone: 'warning' },
  danger: { defaultIcon: 'alert-circle', iconTone: 'danger' },
  points: { defaultIcon: 'star-four-points-circle', iconTone: 'points' },
};

function ToastBanner({ title, message, tone, icon, onPress, isVisible }) {
  const { defaultIcon, iconTone } = TONES[tone];

  function handlePress() {
    Toast.hide();
    onPress?.();
  }

  return (
    <View aria-hidden={!isVisible} className="w-full px-4">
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

const TOAST_CONFIG = {
  banner: ({ props, isVisible }) => props.title && <ToastBanner {...props} isVisible={isVisible} />,
};

/** Renders the toasts of `showToast`. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isDriving = useDriveState(({ drive }) => drive !== null);
  return (
    <Toast config={TOAST_CONFIG} type="banner" topOffset={insets.top + 8 + (isDriving ? NEXT_HAZARD_CARD_HEIGHT : 0)} />
  );
}
