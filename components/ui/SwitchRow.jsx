import { Switch, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { Row } from './Row.jsx';

/** A `Row` that is one switch: the whole row is the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const { colors } = useTheme();
  const indicator = (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch value={isOn} trackColor={{ false: colors.secondary, true: colors.accent }} thumbColor={colors.white} />
    </View>
  );
  return <Row role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} trailing={indicator} {...rowProps} />;
}
