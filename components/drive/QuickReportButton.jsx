import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDriveState } from '../../hooks/useDriveState.js';
import { useHasDriveFix } from '../../hooks/useHasDriveFix.js';
import { showToast } from '../../services/toast.js';
import { NewReportButton } from '../shell/NewReportButton.jsx';

/** Calls `onPress(position)` at the first tap, since the vehicle has left the hazard behind by the second. */
export function QuickReportButton({ onPress }) {
  const { t } = useTranslation();
  const position = useDriveState(({ drive }) => drive.position);
  const hasFix = useHasDriveFix();

  function handlePress() {
    if (hasFix) onPress(position);
    else showToast({ tone: 'warning', title: t('drive.noGps'), message: t('drive.reportNeedsGps') });
  }

  return (
    <View className="m-4 self-end">
      <NewReportButton size={72} onPress={handlePress} />
    </View>
  );
}
