import { selectName } from '../../../functions/src/geo/names.js';

it.each([
  ['the name in the language', { local: 'Schloss', en: 'Castle' }, 'en', 'Castle'],
  ['the local name when it has the script of the language', { local: 'Schloss', en: 'Castle' }, 'de', 'Schloss'],
  ['the English name instead of Arabic script', { local: 'القلعة', en: 'Citadel' }, 'de', 'Citadel'],
  ['the Arabic name instead of Latin script', { local: 'Citadel', ar: 'القلعة' }, 'ku', 'القلعة'],
  ['the local name when there is no other', { local: 'القلعة' }, 'tr', 'القلعة'],
])('selects %s', (_description, names, language, expectedName) => {
  expect(selectName(names, language)).toBe(expectedName);
});
