import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMapState } from '../../context/MapContext.jsx';
import { useAddress } from '../../hooks/useAddress.js';
import { getLocationText } from '../../utils/coordinateText.js';
import { BaseMap } from '../map/BaseMap.jsx';
import { PinMarker } from '../map/PinMarker.jsx';
import { Button } from '../ui/Button.jsx';
import { Row } from '../ui/Row.jsx';
import { useBottomPadding } from '../ui/Screen.jsx';

/** A map on which the user taps or drags a pin, and confirms it. It fills an unscrollable `Screen`. */
export function PinPicker({ onSelect }) {
  const { t } = useTranslation();
  const viewport = useMapState((state) => state.viewport);
  const paddingBottom = useBottomPadding();
  const [pin, setPin] = useState(null);
  const address = useAddress(pin);
  const name = pin && getLocationText({ ...pin, address });

  return (
    <View className="flex-1 gap-3 px-5" style={{ paddingBottom }}>
      <View className="flex-1 overflow-hidden rounded-2xl border-2 border-border">
        <BaseMap initialCenter={viewport.center} initialZoom={viewport.zoom} onPress={setPin}>
          {pin && <PinMarker coordinate={pin} label={t('search.pin.label')} onDragEnd={setPin} />}
        </BaseMap>
      </View>
      <Row icon={pin ? 'map-marker' : 'gesture-tap'} title={name ?? t('search.pin.hint')} />
      <Button label={t('search.pin.confirm')} isDisabled={!pin} onPress={() => onSelect({ ...pin, name, address })} />
    </View>
  );
}
