import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePositionStore } from '../../context/PositionContext.jsx';
import { useSignInGate } from '../../context/SignInGateContext.jsx';
import { usePermission } from '../../hooks/usePermission.js';
import { showToast } from '../../services/toast.js';
import { IconButton } from '../ui/IconButton.jsx';

export function MapButtons({ isHeatmapVisible, onToggleHeatmap, onOpenLayers, onRecenter }) {
  const { t } = useTranslation();
  const { requireSignIn } = useSignInGate();
  const { status, enablePermission } = usePermission('location');
  const positionStore = usePositionStore();

  function handleRecenter() {
    onRecenter();
    if (status !== 'granted') enablePermission();
    else if (!positionStore.getState().position) {
      showToast({
        icon: 'crosshairs-question',
        title: t('map.noPosition.title'),
        message: t('map.noPosition.message'),
      });
    }
  }

  return (
    <View className="gap-2.5">
      <IconButton icon="layers-outline" label={t('map.layers')} isFloating onPress={onOpenLayers} />
      <IconButton
        icon="fire"
        label={t('map.heatmap')}
        isActive={isHeatmapVisible}
        isFloating
        onPress={onToggleHeatmap}
      />
      <IconButton
        icon="directions"
        label={t('map.route')}
        isFloating
        onPress={() => requireSignIn(() => router.navigate('/route-planner'))}
      />
      <IconButton icon="crosshairs-gps" label={t('map.recenter')} isFloating onPress={handleRecenter} />
    </View>
  );
}
