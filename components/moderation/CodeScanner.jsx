import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext.jsx';
import { redemptionCodeSchema } from '../../functions/src/domain/redemptionCodes.js';
import { usePermission } from '../../hooks/usePermission.js';
import { playSelectionHaptic } from '../../services/haptics.js';
import { Banner } from '../ui/Banner.jsx';
import { Card } from '../ui/Card.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { StateView } from '../ui/StateView.jsx';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

function Viewfinder({ onScan, onClose }) {
  const { t } = useTranslation();
  const { CameraView } = useServices().photos;
  const [errorMessage, setErrorMessage] = useState(null);

  function handleBarcodeScanned({ data }) {
    const result = redemptionCodeSchema.safeParse(data);
    if (result.success) onScan(result.data);
    else setErrorMessage(t('codeCheck.foreignQrCode'));
  }

  return (
    <>
      {errorMessage && <Banner icon="alert" tone="danger" message={errorMessage} />}
      <View className="aspect-square w-full items-center justify-center overflow-hidden rounded-[32px] bg-card">
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={handleBarcodeScanned}
          onMountError={() => setErrorMessage(t('codeCheck.cameraFailed'))}
        />
        <View className="aspect-square w-3/5 rounded-3xl border-4 border-white" />
        <IconButton
          icon="close"
          label={t('codeCheck.stopScanning')}
          onPress={onClose}
          className="absolute end-3 top-3"
        />
      </View>
      {!errorMessage && <Banner icon="qrcode-scan" message={t('codeCheck.scanHint')} />}
    </>
  );
}

/** A button that turns into a camera view, and calls `onScan(code)` for the first QR code that holds a coupon code. */
export function CodeScanner({ onScan }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { status, requestPermission, openSystemSettings } = usePermission('camera');
  const [isScanning, setIsScanning] = useState(false);

  async function startScanning() {
    Keyboard.dismiss();
    setIsScanning(await requestPermission());
  }

  function handleScan(code) {
    playSelectionHaptic();
    setIsScanning(false);
    onScan(code);
  }

  if (isScanning && isFocused) return <Viewfinder onScan={handleScan} onClose={() => setIsScanning(false)} />;

  if (status === 'denied') {
    return (
      <Banner
        icon="camera-off"
        tone="warning"
        message={t('codeCheck.cameraDenied')}
        actionLabel={t('common.openSettings')}
        onAction={openSystemSettings}
      />
    );
  }

  return (
    <Card aria-label={t('codeCheck.scan')} onPress={startScanning} className="mt-2">
      <StateView icon="qrcode-scan" title={t('codeCheck.scan')} message={t('codeCheck.scanHint')} />
    </Card>
  );
}
