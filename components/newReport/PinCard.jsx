import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormat } from '../../context/LanguageContext.jsx';
import { usePositionStore } from '../../context/PositionContext.jsx';
import { usePermission } from '../../hooks/usePermission.js';
import { getLocationText } from '../../utils/coordinateText.js';
import { createFixPin, createManualPin, isFixUsable } from '../../utils/reportDraft.js';
import { LocationPicker } from '../search/LocationPicker.jsx';
import { Banner } from '../ui/Banner.jsx';
import { Icon } from '../ui/Icon.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { Text } from '../ui/Text.jsx';
import { PinMap } from './PinMap.jsx';

const SOURCE_STYLES = {
  none: { icon: 'gesture-tap', iconTone: 'accentText', hintTone: 'secondary' },
  gps: { icon: 'crosshairs-gps', iconTone: 'success', hintTone: 'secondary' },
  manual: { icon: 'map-marker-check', iconTone: 'success', hintTone: 'secondary' },
  staleFix: { icon: 'crosshairs-question', iconTone: 'warning', hintTone: 'warning' },
  inaccurateFix: { icon: 'crosshairs-question', iconTone: 'warning', hintTone: 'warning' },
};

/** The map with the report's pin, its address, and how reliable the pin is. */
export function PinCard({ pin, category, address, isInvalid, onChange }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { status: permissionStatus, enablePermission } = usePermission('location');
  const positionStore = usePositionStore();
  const hasUsableFix = useStore(positionStore, (state) => isFixUsable(state.position));
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const source = pin?.source ?? 'none';
  const { icon, iconTone, hintTone } = SOURCE_STYLES[source];

  const placePin = (coordinate) => onChange(createManualPin(coordinate));

  function resetPin() {
    onChange(createFixPin(positionStore.getState().position, Date.now()));
  }

  function handleSelectLocation(coordinate) {
    setIsSearchOpen(false);
    placePin(coordinate);
  }

  return (
    <>
      <View className={`overflow-hidden rounded-2xl border-2 bg-card ${isInvalid ? 'border-danger' : 'border-border'}`}>
        <PinMap pin={pin} category={category} onMove={placePin} />
        <View className="absolute end-2 top-2 gap-2">
          <IconButton
            isFloating
            icon="magnify"
            label={t('newReport.searchLocation')}
            onPress={() => setIsSearchOpen(true)}
          />
          {source === 'manual' && hasUsableFix && (
            <IconButton isFloating icon="crosshairs-gps" label={t('newReport.useMyPosition')} onPress={resetPin} />
          )}
        </View>
        <View aria-live="polite" className="flex-row items-center gap-3 px-3.5 py-2.5">
          <Icon name={icon} tone={iconTone} />
          <View className="flex-1">
            <Text variant="strong">{pin ? getLocationText({ ...pin, address }) : t('newReport.location')}</Text>
            <Text variant="caption" tone={hintTone}>
              {t(`newReport.pinHint.${source}`, { accuracy: formatDistance(pin?.accuracyM ?? 0) })}
            </Text>
          </View>
        </View>
      </View>
      {!pin && permissionStatus && permissionStatus !== 'granted' && (
        <Banner
          icon="crosshairs-off"
          message={t('newReport.locationOff')}
          actionLabel={t('newReport.enableLocation')}
          onAction={enablePermission}
        />
      )}
      {isSearchOpen && (
        <LocationPicker
          title={t('newReport.location')}
          onSelect={handleSelectLocation}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </>
  );
}
