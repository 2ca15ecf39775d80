import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useCategoryIconColor } from '../../hooks/useCategoryIconColor.js';
import { useDriveState } from '../../hooks/useDriveState.js';
import { WARNING_DISTANCE_M } from '../../utils/alertSelection.js';
import { HAZARD_STYLES } from '../../utils/categoryStyles.js';
import { FLOATING_SHADOW } from '../../utils/theme.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { DriveStatusCard } from './DriveStatusCard.jsx';

/** Filled with the category's colour when `isWarning`. The dark layer gives white text a contrast of 4.5 on each. */
function HazardCard({ hazard, distanceM, titleKey, isWarning }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { color, icon } = HAZARD_STYLES[hazard.category];
  const iconColor = useCategoryIconColor(color);
  const tone = isWarning ? 'white' : 'text';
  const surfaceClass = isWarning ? 'border-card/0 bg-[#00000026]' : 'border-border bg-card';

  return (
    <View accessible className="rounded-[32px]" style={[FLOATING_SHADOW, isWarning && { backgroundColor: color }]}>
      <View className={`min-h-28 flex-row items-center gap-4 rounded-[32px] border-2 px-5 py-3.5 ${surfaceClass}`}>
        <Icon name={icon} size={64} tone="white" color={isWarning ? undefined : iconColor} />
        <View className="flex-1">
          <Text variant="display" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
            {formatDistance(distanceM)}
          </Text>
          <Text variant="heading" tone={tone} numberOfLines={3} adjustsFontSizeToFit maxFontSizeMultiplier={1.1}>
            {t(titleKey, { hazard: t(`speech.hazard.${hazard.category}`) })}
          </Text>
        </View>
      </View>
    </View>
  );
}

function FollowingHazardChip({ hazard, distanceM }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { color, icon } = HAZARD_STYLES[hazard.category];
  const iconColor = useCategoryIconColor(color);
  return (
    <View
      accessible
      className="min-h-10 max-w-full flex-row items-center gap-2 self-start rounded-[20px] border border-border bg-card px-4 py-1.5"
      style={FLOATING_SHADOW}
    >
      <Text variant="chip">{t('drive.then')}</Text>
      <Icon name={icon} size={18} color={iconColor} />
      <Text variant="chip" className="shrink">
        {t('drive.hazardInDistance', {
          hazard: t(`speech.hazard.${hazard.category}`),
          distance: formatDistance(distanceM),
        })}
      </Text>
    </View>
  );
}

export function NextHazardCard() {
  const [nextHazard, followingHazard] = useDriveState(({ drive }) => drive.upcomingHazards);
  const isOnRoute = useDriveState(({ drive }) => drive.phase === 'on_route');
  if (!nextHazard) return <DriveStatusCard />;

  return (
    <>
      <HazardCard
        {...nextHazard}
        titleKey={isOnRoute ? 'drive.hazardAhead' : 'alerts.hazardNearby'}
        isWarning={!isOnRoute || nextHazard.distanceM <= WARNING_DISTANCE_M}
      />
      {followingHazard && <FollowingHazardChip {...followingHazard} />}
    </>
  );
}
