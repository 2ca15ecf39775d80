import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../ui/IconButton.jsx';
import { Text } from '../ui/Text.jsx';
import { RemotePhoto } from './RemotePhoto.jsx';

/** Shows the photo at `index` full screen, with pinch and double-tap zoom. */
export function PhotoViewer({ photoUrls, index, onChangeIndex, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const total = photoUrls.length;

  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: 'black' }}>
        <Zoomable key={photoUrls[index]} isDoubleTapEnabled style={{ flex: 1 }}>
          <RemotePhoto url={photoUrls[index]} contentFit="contain" allowDownscaling={false} hasErrorText />
        </Zoomable>
        <View className="absolute end-5" style={{ top: insets.top + 12 }}>
          <IconButton icon="close" label={t('report.photo.close')} tone="text" onPress={onClose} />
        </View>
        {total > 1 && (
          <View className="absolute inset-x-5 flex-row items-center gap-3" style={{ bottom: insets.bottom + 16 }}>
            <IconButton
              icon="chevron-left"
              label={t('report.photo.previous')}
              tone="text"
              onPress={() => onChangeIndex((index + total - 1) % total)}
            />
            <Text variant="strong" tone="white" align="center" aria-live="polite" className="flex-1">
              {t('report.photo.position', { number: index + 1, total })}
            </Text>
            <IconButton
              icon="chevron-right"
              label={t('report.photo.next')}
              tone="text"
              onPress={() => onChangeIndex((index + 1) % total)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}
