import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDialog } from '../../context/DialogContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useDriveState } from '../../hooks/useDriveState.js';
import { DriveBadges } from './DriveBadges.jsx';
import { DriveMap } from './DriveMap.jsx';
import { DrivePanel } from './DrivePanel.jsx';
import { NextHazardCard } from './NextHazardCard.jsx';
import { QuickReportButton } from './QuickReportButton.jsx';
import { QuickReportSheet } from './QuickReportSheet.jsx';

const ESTIMATED_PANEL_HEIGHT = 120;

function KeepAwake() {
  // Android rejects the deactivation when the activity has already been destroyed.
  useKeepAwake('drive', { suppressDeactivateWarnings: true });
  return null;
}

export function DriveView() {
  const { t } = useTranslation();
  const { driveSession } = useServices();
  const insets = useSafeAreaInsets();
  const showDialog = useDialog();
  const hasArrived = useDriveState(({ drive }) => drive.phase === 'arrived');
  const [panelHeight, setPanelHeight] = useState(ESTIMATED_PANEL_HEIGHT);
  const [reportCoordinate, setReportCoordinate] = useState(null);

  async function confirmEndDrive() {
    const isConfirmed = await showDialog({
      icon: 'steering',
      title: t('drive.confirmEnd.title'),
      message: t('drive.confirmEnd.message'),
      actions: [
        { label: t('drive.confirmEnd.keepDriving'), value: false },
        { label: t('drive.confirmEnd.end'), value: true, variant: 'danger' },
      ],
    });
    if (isConfirmed) await driveSession.endDrive();
  }

  useBackHandler(confirmEndDrive, !hasArrived);

  return (
    <View className="flex-1">
      {!hasArrived && <KeepAwake />}
      <DriveMap bottomInset={panelHeight} />
      <View className="flex-1 gap-2 px-4" style={{ paddingTop: insets.top + 8 }}>
        <NextHazardCard />
        {!hasArrived && <DriveBadges />}
      </View>
      {!hasArrived && <QuickReportButton onPress={setReportCoordinate} />}
      <DrivePanel hasArrived={hasArrived} onHeightChange={setPanelHeight} />
      {reportCoordinate && <QuickReportSheet coordinate={reportCoordinate} onClose={() => setReportCoordinate(null)} />}
    </View>
  );
}
