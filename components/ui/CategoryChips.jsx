import { toggleCategory } from '../../utils/toggleCategory.js';
import { Chip } from './Chip.jsx';

/** One toggle chip for each of `categories`. `styles` has each one's icon and colour; `getLabel` returns its text. */
export function CategoryChips({ categories, styles, getLabel, selectedCategories, onChange, isFloating }) {
  return categories.map((category) => (
    <Chip
      key={category}
      icon={styles[category].icon}
      iconColor={styles[category].color}
      label={getLabel(category)}
      isSelected={selectedCategories.includes(category)}
      isFloating={isFloating}
      onPress={() => onChange(toggleCategory({ categories, selectedCategories, category }))}
    />
  ));
}
