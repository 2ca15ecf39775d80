import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { useDriveState } from '../../hooks/useDriveState.js';
import { FLOATING_SHADOW } from '../../utils/theme.js';
import { IconTile } from '../ui/IconTile.jsx';
import { Text } from '../ui/Text.jsx';

const STATUS_STYLES = {
  arrived: { icon: 'flag-checkered', tone: 'accentText' },
  locating: { icon: 'crosshairs-question', tone: 'warning' },
  incomplete: { icon: 'cloud-alert', tone: 'warning' },
  clear: { icon: 'shield-check', tone: 'success' },
};

function getDriveStatus({ drive, hasAllRouteHazards }, isOnline) {
  if (drive.phase === 'arrived') return 'arrived';
  if (drive.position === null) return 'locating';
  const hasAllHazards = drive.phase === 'on_route' ? hasAllRouteHazards : isOnline;
  return hasAllHazards ? 'clear' : 'incomplete';
}

/** Replaces the next-hazard card while there is no hazard to show. */
export function DriveStatusCard() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const status = useDriveState((state) => getDriveStatus(state, isOnline));
  return (
    <View
      accessible
      aria-live="polite"
      className="min-h-28 flex-row items-center gap-4 rounded-[32px] border-2 border-border bg-card px-5 py-3.5"
      style={FLOATING_SHADOW}
    >
      <IconTile {...STATUS_STYLES[status]} size={64} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" maxFontSizeMultiplier={1.1}>
          {t(`drive.status.${status}.title`)}
        </Text>
        <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.4}>
          {t(`drive.status.${status}.message`)}
        </Text>
      </View>
    </View>
  );
}
