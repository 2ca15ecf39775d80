import { DEFAULT_LANGUAGE_CODE, LANGUAGES } from '../../functions/src/domain/languages.js';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(group, prefix = '') {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenMessages(value, `${prefix}${name}.`),
  );
}

function loadMessages(code) {
  return new Map(flattenMessages(jest.requireActual(`../../locales/${code}.json`)));
}

/** Lists the placeholders with their formats. A plural form may spell its number out, so `count` is left out. */
function listPlaceholders(text) {
  return [...new Set(text.match(/{{.+?}}/g))]
    .filter((placeholder) => placeholder !== '{{count, number}}')
    .sort()
    .join();
}

const defaultMessages = loadMessages(DEFAULT_LANGUAGE_CODE);

describe.each(LANGUAGES)('locale $code', ({ code, locale, isRtl }) => {
  const messages = loadMessages(code);
  const listKeysWhere = (predicate) => [...messages.keys()].filter((key) => predicate(messages.get(key), key));

  it('has each key of the default language, with each plural form of its own', () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const expectedKeys = [...defaultMessages.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key) ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)) : key,
    );

    expect([...messages.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('uses the placeholders of the default language', () => {
    const getDefaultText = (key) => defaultMessages.get(key.replace(PLURAL_SUFFIX, '_other'));

    expect(listKeysWhere((text, key) => listPlaceholders(text) !== listPlaceholders(getDefaultText(key)))).toEqual([]);
  });

  it('has no empty text', () => {
    expect(listKeysWhere((text) => text === '')).toEqual([]);
  });

  it('has no middle dot in Arabic script, where it reads as the digit zero', () => {
    expect(listKeysWhere((text) => isRtl && text.includes('·'))).toEqual([]);
  });
});

it('has no Arabic yeh, kaf or ta marbuta in Sorani, which has its own letters', () => {
  const texts = [...loadMessages('ku').values()];

  expect(texts.filter((text) => /[\u064a\u0643\u0629]/.test(text))).toEqual([]);
});
