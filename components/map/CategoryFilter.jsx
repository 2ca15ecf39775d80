import { useTranslation } from 'react-i18next';
import { HAZARD_CATEGORIES } from '../../functions/src/domain/categories.js';
import { HAZARD_STYLES } from '../../utils/categoryStyles.js';
import { CategoryChips } from '../ui/CategoryChips.jsx';
import { Chip, ChipRow } from '../ui/Chip.jsx';

/** The hazard filter chips. Empty `selectedCategories` mean all. */
export function CategoryFilter({ selectedCategories, onChange, isFloating = true }) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Chip
        label={t('common.all')}
        isSelected={selectedCategories.length === 0}
        isFloating={isFloating}
        onPress={() => onChange([])}
      />
      <CategoryChips
        categories={HAZARD_CATEGORIES}
        styles={HAZARD_STYLES}
        getLabel={(category) => t(`hazardFilter.${category}`)}
        selectedCategories={selectedCategories}
        isFloating={isFloating}
        onChange={onChange}
      />
    </ChipRow>
  );
}
