import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../context/ServicesContext.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { Touchable } from '../ui/Touchable.jsx';

function CameraButton({ icon, label, ...props }) {
  return (
    <Touchable aria-label={label} className="h-14 w-14 items-center justify-center rounded-full bg-white/15" {...props}>
      <Icon name={icon} size={26} tone="white" />
    </Touchable>
  );
}

/** The full-screen camera. It is open while mounted, so that only one camera preview is ever active. */
export function CameraModal({ onCapture, onError, onClose }) {
  const { t } = useTranslation();
  const { CameraView } = useServices().photos;
  const insets = useSafeAreaInsets();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);

  function takePicture() {
    setIsReady(false);
    cameraRef.current.takePictureAsync().then(({ uri }) => onCapture(uri), onError);
  }

  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      <View
        className="flex-1 gap-4 bg-black"
        style={{ paddingTop: insets.top + 12, paddingBottom: insets.bottom + 20 }}
      >
        <View className="flex-1 justify-center overflow-hidden">
          {/* The preview has the sensor's aspect ratio, so the photo contains nothing that the user did not see. */}
          <View className="aspect-[3/4] w-full">
            <CameraView
              ref={cameraRef}
              facing="back"
              flash={isFlashOn ? 'on' : 'off'}
              style={StyleSheet.absoluteFill}
              onCameraReady={() => setIsReady(true)}
              onMountError={onError}
            />
          </View>
        </View>
        <Text variant="caption" tone="white" align="center" className="px-5" maxFontSizeMultiplier={1.4}>
          {t('camera.hint')}
        </Text>
        <View className="flex-row items-center justify-evenly">
          <CameraButton icon="close" label={t('common.close')} onPress={onClose} />
          <Touchable
            aria-label={t('camera.shutter')}
            disabled={!isReady}
            onPress={takePicture}
            className="h-20 w-20 rounded-full border-4 border-white p-1"
          >
            <View className={`flex-1 rounded-full ${isReady ? 'bg-white' : 'bg-white/30'}`} />
          </Touchable>
          <CameraButton
            role="switch"
            aria-checked={isFlashOn}
            icon={isFlashOn ? 'flash' : 'flash-off'}
            label={t('camera.flash')}
            onPress={() => setIsFlashOn(!isFlashOn)}
          />
        </View>
      </View>
    </Modal>
  );
}
