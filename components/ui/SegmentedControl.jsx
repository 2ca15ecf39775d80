import { View } from 'react-native';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** Selects one of `segments`, each `{ value, label }`. */
export function SegmentedControl({ segments, value, onChange }) {
  return (
    <View role="tablist" className="flex-row rounded-[22px] border border-border bg-card p-1">
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            className={`min-h-12 flex-auto justify-center rounded-[18px] px-2 ${isSelected ? 'bg-accent' : 'bg-card'}`}
          >
            <Text variant="chip" tone={isSelected ? 'white' : 'secondary'} align="center" maxFontSizeMultiplier={1.3}>
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
