/**
 * The supported languages. `code` is stored in `User.language` and names the file in `locales/`; `locale` is the BCP 47
 * tag for plural rules, numbers and dates. Kurdish is Sorani, whose tag is `ckb`: Intl treats `ku` as Latin-script.
 */
export const LANGUAGES = [
  { code: 'ar', locale: 'ar-IQ', nativeName: 'العربية', isRtl: true },
  { code: 'ku', locale: 'ckb-IQ', nativeName: 'کوردی', isRtl: true },
  { code: 'de', locale: 'de-DE', nativeName: 'Deutsch', isRtl: false },
  { code: 'en', locale: 'en-GB', nativeName: 'English', isRtl: false },
  { code: 'tr', locale: 'tr-TR', nativeName: 'Türkçe', isRtl: false },
];

export const LANGUAGE_CODES = LANGUAGES.map((language) => language.code);
export const DEFAULT_LANGUAGE_CODE = 'en';

export function getLanguage(code) {
  return LANGUAGES.find((language) => language.code === code);
}
