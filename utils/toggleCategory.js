/** Returns `selectedCategories` with `category` removed if it is present, and otherwise added in list order. */
export function toggleCategory({ categories, selectedCategories, category }) {
  if (selectedCategories.includes(category)) return selectedCategories.filter((selected) => selected !== category);
  return categories.filter((candidate) => candidate === category || selectedCategories.includes(candidate));
}
