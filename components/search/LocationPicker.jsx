import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { getPoiName } from '../../utils/poiText.js';
import { Screen } from '../ui/Screen.jsx';
import { SegmentedControl } from '../ui/SegmentedControl.jsx';
import { LocationSearch } from './LocationSearch.jsx';
import { PinPicker } from './PinPicker.jsx';

/** A full-screen modal, open while mounted, that calls `onSelect({ name, address, lat, lng, id? })`. */
export function LocationPicker({ title, onSelect, onClose }) {
  const { t } = useTranslation();
  const [mode, setMode] = useState('search');
  const segments = [
    { value: 'search', label: t('search.title') },
    { value: 'pin', label: t('search.pin.title') },
  ];

  return (
    <Modal animationType="slide" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Screen label={t('search.pickerLabel')} title={title} onBack={onClose} isScrollable={false}>
        <View className="px-5 pb-3">
          <SegmentedControl segments={segments} value={mode} onChange={setMode} />
        </View>
        {mode === 'search' && (
          <LocationSearch onSelect={(result) => onSelect({ ...result, name: getPoiName(result, t) })} />
        )}
        {mode === 'pin' && <PinPicker onSelect={onSelect} />}
      </Screen>
    </Modal>
  );
}
