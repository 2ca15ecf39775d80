/**
 * The supported languages. `code` is stored in `User.language` and names the file in `locales/`; `locale` is the BCP 47
 * tag for plural rules, numbers and dates. Kurdish is Sorani, whose tag is `ckb`: Intl treats `ku` as Latin-script.
 * `usesUppercase` is false for Turkish because the phone's text transform turns "i" into "I" instead of "İ".
 */
export const LANGUAGES = [
  { code: 'ar', locale: 'ar-IQ', nativeName: 'العربية', isRtl: true, usesUppercase: false },
  { code: 'ku', locale: 'ckb-IQ', nativeName: 'کوردی', isRtl: true, usesUppercase: false },
  { code: 'de', locale: 'de-DE', nativeName: 'Deutsch', isRtl: false, usesUppercase: true },
  { code: 'en', locale: 'en-GB', nativeName: 'English', isRtl: false, usesUppercase: true },
  { code: 'tr', locale: 'tr-TR', nativeName: 'Türkçe', isRtl: false, usesUppercase: false },
];

export const LANGUAGE_CODES = LANGUAGES.map((language) => language.code);
export const DEFAULT_LANGUAGE_CODE = 'en';

/** Returns the table row of `code`, or the default language's row for an unsupported code. */
export function getLanguage(code) {
  return LANGUAGES.find((language) => language.code === code) ?? getLanguage(DEFAULT_LANGUAGE_CODE);
}
