import { useTranslation } from 'react-i18next';
import { HAZARD_CATEGORIES } from '../../functions/src/domain/categories.js';
import { HAZARD_STYLES } from '../../utils/categoryStyles.js';
import { Chip, ChipRow } from '../ui/Chip.jsx';

/** The hazard filter chips. Empty `selectedCategories` mean all. */
export function CategoryFilter({ selectedCategories, onChange }) {
  const { t } = useTranslation();

  function toggleCategory(category) {
    const otherCategories = selectedCategories.filter((selectedCategory) => selectedCategory !== category);
    onChange(selectedCategories.includes(category) ? otherCategories : [...otherCategories, category]);
  }

  return (
    <ChipRow>
      <Chip
        label={t('common.all')}
        isSelected={selectedCategories.length === 0}
        isFloating
        onPress={() => onChange([])}
      />
      {HAZARD_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`hazardFilter.${category}`)}
          icon={HAZARD_STYLES[category].icon}
          iconColor={HAZARD_STYLES[category].color}
          isSelected={selectedCategories.includes(category)}
          isFloating
          onPress={() => toggleCategory(category)}
        />
      ))}
    </ChipRow>
  );
}
