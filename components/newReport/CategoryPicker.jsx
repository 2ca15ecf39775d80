import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { HAZARD_CATEGORIES } from '../../functions/src/domain/categories.js';
import { useTheme } from '../../hooks/useTheme.js';
import { playSelectionHaptic } from '../../services/haptics.js';
import { HAZARD_STYLES } from '../../utils/categoryStyles.js';
import { IconTile } from '../ui/IconTile.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { Text } from '../ui/Text.jsx';
import { Touchable } from '../ui/Touchable.jsx';

/** The window width per column at which the longest word of any label, "Schlagloch", fits at the normal font size. */
const MIN_COLUMN_WIDTH = 93;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 4;
const LABEL_STYLE = { fontSize: 12 };

function CategoryTile({ category, isSelected, isInvalid, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { color, icon } = HAZARD_STYLES[category];
  const surfaceStyle = isSelected
    ? { borderColor: color, backgroundColor: `${color}26` }
    : { borderColor: isInvalid ? `${colors.danger}66` : colors.border, backgroundColor: colors.card };

  return (
    <Touchable
      role="radio"
      aria-label={t(`hazard.${category}`)}
      aria-checked={isSelected}
      onPress={onPress}
      className="grow items-center gap-1 rounded-2xl border-2 px-0.5 pb-1.5 pt-2"
      style={surfaceStyle}
    >
      <IconTile icon={icon} color={color} size={36} isSolid />
      <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1.9} style={LABEL_STYLE}>
        {t(`hazard.${category}`)}
      </Text>
    </Touchable>
  );
}

export function CategoryPicker({ value, isInvalid, onChange }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = Math.min(Math.max(fittingColumnCount, MIN_COLUMN_COUNT), MAX_COLUMN_COUNT);

  function selectCategory(category) {
    playSelectionHaptic();
    onChange(category);
  }

  return (
    <View className="gap-2">
      <SectionLabel>{t('newReport.category')}</SectionLabel>
      <View role="radiogroup" className="-m-1 flex-row flex-wrap">
        {HAZARD_CATEGORIES.map((category) => (
          // A percentage that is rounded up would wrap the last column.
          <View key={category} className="p-1" style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}>
            <CategoryTile
              category={category}
              isSelected={category === value}
              isInvalid={isInvalid}
              onPress={() => selectCategory(category)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
