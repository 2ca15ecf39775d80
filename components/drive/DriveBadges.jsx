import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { useDriveState } from '../../hooks/useDriveState.js';
import { useHasDriveFix } from '../../hooks/useHasDriveFix.js';
import { Badge } from '../ui/Badge.jsx';

/** Names each condition that limits the warnings. */
export function DriveBadges() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasFix = useHasDriveFix();
  const isOffRoute = useDriveState(({ drive }) => drive.phase === 'off_route');
  const isRerouting = useDriveState((state) => state.isRerouting);

  return (
    <View aria-live="polite" className="items-start gap-2">
      {!hasFix && <Badge isFloating icon="crosshairs-question" tone="warning" label={t('drive.noGps')} />}
      {isOffRoute && (
        <Badge
          isFloating
          icon="directions-fork"
          tone="warning"
          label={isRerouting ? t('drive.rerouting') : t('drive.offRoute')}
        />
      )}
      {!isOnline && <Badge isFloating icon="cloud-off-outline" label={t('common.offline')} />}
    </View>
  );
}
