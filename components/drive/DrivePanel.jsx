import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../context/ServicesContext.jsx';
import { useDriveState } from '../../hooks/useDriveState.js';
import { Button } from '../ui/Button.jsx';
import { MuteButton } from './MuteButton.jsx';
import { PassedHazardPrompt } from './PassedHazardPrompt.jsx';
import { TripSummary } from './TripSummary.jsx';

export function DrivePanel({ hasArrived, onHeightChange }) {
  const { t } = useTranslation();
  const { driveSession } = useServices();
  const insets = useSafeAreaInsets();
  const passedHazard = useDriveState(({ drive }) => drive.passedHazard);

  return (
    <View
      className="gap-4 rounded-t-[32px] border-t-2 border-border bg-background px-5 pt-5"
      style={{ paddingBottom: insets.bottom + 16 }}
      onLayout={(event) => onHeightChange(Math.round(event.nativeEvent.layout.height))}
    >
      {passedHazard && <PassedHazardPrompt key={passedHazard.id} hazard={passedHazard} />}
      <View className="flex-row items-center gap-2.5">
        <TripSummary />
        {!hasArrived && <MuteButton />}
        <Button
          variant={hasArrived ? 'primary' : 'secondary'}
          label={hasArrived ? t('drive.done') : t('drive.end')}
          onPress={() => driveSession.endDrive()}
          className={hasArrived ? 'min-w-28' : 'min-w-[68px]'}
        />
      </View>
    </View>
  );
}
