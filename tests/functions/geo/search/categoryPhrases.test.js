import { POI_CATEGORIES } from '../../../../functions/src/domain/categories.js';
import { LANGUAGE_CODES } from '../../../../functions/src/domain/languages.js';
import { listCategoryReadings } from '../../../../functions/src/geo/search/categoryPhrases.js';
import { tokenizeText } from '../../../../functions/src/geo/search/tokenize.js';

function isCategoryQuery(query, expectedCategory) {
  const readings = listCategoryReadings(tokenizeText(query));
  return readings.some(({ category, otherWords }) => category === expectedCategory && otherWords.length === 0);
}

it.each(LANGUAGE_CODES)("reads each of the app's category labels in %s as that category", (language) => {
  const labels = jest.requireActual(`../../../../locales/${language}.json`).poi;

  expect(POI_CATEGORIES.filter((category) => !isCategoryQuery(labels[category], category))).toEqual([]);
});

it.each(['nächster Parkplatz', 'Parkplatz in meiner Nähe', 'yakındaki otopark'])(
  'ignores the proximity words of "%s"',
  (query) => {
    expect(isCategoryQuery(query, 'parking')).toBe(true);
  },
);
