import { getLanguage } from '../domain/languages.js';

export function isArabicScript(text) {
  return /\p{Script=Arabic}/u.test(text);
}

/**
 * Returns the name in `language`; otherwise the first name in that language's script; otherwise the local name.
 *
 * @param {{ local: string }} names Also has one property for each language code that has a name.
 */
export function selectName(names, language) {
  if (names[language]) return names[language];
  const usesArabicScript = isArabicScript(getLanguage(language).nativeName);
  const fallbackNames = [names.local, names.en, names.ar].filter(Boolean);
  return fallbackNames.find((name) => isArabicScript(name) === usesArabicScript) ?? names.local;
}
