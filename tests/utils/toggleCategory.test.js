import { toggleCategory } from '../../utils/toggleCategory.js';

const selection = { categories: ['fuel', 'repair', 'police'], selectedCategories: ['fuel', 'police'] };

it('adds an unselected category in list order', () => {
  expect(toggleCategory({ ...selection, category: 'repair' })).toEqual(['fuel', 'repair', 'police']);
});

it('removes a selected category', () => {
  expect(toggleCategory({ ...selection, category: 'fuel' })).toEqual(['police']);
});
