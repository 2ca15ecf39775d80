import { Chip } from './Chip.jsx';

/** One toggle chip for each of `categories`. `styles` has each one's icon and colour; `getLabel` returns its text. */
export function CategoryChips({ categories, styles, getLabel, selectedCategories, onChange, isFloating }) {
  function toggleCategory(toggledCategory) {
    const isSelected = (category) => selectedCategories.includes(category);
    onChange(
      categories.filter((category) => (category === toggledCategory ? !isSelected(category) : isSelected(category))),
    );
  }

  return categories.map((category) => (
    <Chip
      key={category}
      icon={styles[category].icon}
      iconColor={styles[category].color}
      label={getLabel(category)}
      isSelected={selectedCategories.includes(category)}
      isFloating={isFloating}
      onPress={() => toggleCategory(category)}
    />
  ));
}
