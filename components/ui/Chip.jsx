import { ScrollView } from 'react-native';
import { useCategoryIconColor } from '../../hooks/useCategoryIconColor.js';
import { FLOATING_SHADOW } from '../../utils/theme.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** A filter pill. It is 40 high; `hitSlop` extends the touch target to 48. */
export function Chip({ label, icon, iconColor, isSelected = false, isFloating = false, ...props }) {
  const surfaceClass = isSelected ? 'border-accent bg-accent' : 'border-border bg-card';
  const tone = isSelected ? 'white' : 'text';
  const categoryColor = useCategoryIconColor(iconColor);
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={4}
      className={`min-h-10 max-w-full flex-row items-center gap-1.5 rounded-full border px-3.5 ${surfaceClass}`}
      style={isFloating ? FLOATING_SHADOW : undefined}
      {...props}
    >
      {icon && <Icon name={icon} size={18} tone={tone} color={isSelected ? undefined : categoryColor} />}
      <Text variant="chip" tone={tone} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

/** A full-width scrolling row of chips, with its own screen padding and room for their shadows. */
export function ChipRow({ className = '', children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className={`shrink-0 grow-0 ${className}`}
      contentContainerClassName="gap-2 px-5 py-3"
    >
      {children}
    </ScrollView>
  );
}
