// Hermes has no Intl.PluralRules; without it, i18next reduces Arabic's six plural forms to two.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { DEFAULT_LANGUAGE_CODE, getLanguage, LANGUAGES } from '../functions/src/domain/languages.js';

/** The app's i18next instance. Its `language` is a locale from the language table, such as `ckb-IQ`. */
export const i18n = createInstance();

/** Returns the code of the first supported language among the phone's preferred languages. */
export function getDeviceLanguageCode() {
  const matches = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language.locale.startsWith(`${languageCode}-`)),
  );
  return matches[0]?.code ?? DEFAULT_LANGUAGE_CODE;
}

/** Initialises i18next. `requireLocale('./en.json')` returns the contents of that file in `locales/`. */
export function initializeI18n(requireLocale) {
  const resources = LANGUAGES.map(({ code, locale }) => [locale, { translation: requireLocale(`./${code}.json`) }]);
  i18n.use(initReactI18next).init({
    lng: getLanguage(getDeviceLanguageCode()).locale,
    fallbackLng: getLanguage(DEFAULT_LANGUAGE_CODE).locale,
    resources: Object.fromEntries(resources),
    interpolation: { escapeValue: false },
  });
}
