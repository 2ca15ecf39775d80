import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getLanguage } from '../domain/languages.js';

/** Returns an i18next `t` function for the app's locale file of `language`. It returns plain, unescaped text. */
export async function loadTranslator(localesDirectory, language) {
  const { createInstance } = await import('i18next');
  const { code, locale } = getLanguage(language);
  const translation = JSON.parse(await readFile(path.join(localesDirectory, `${code}.json`), 'utf8'));
  return createInstance().init({
    lng: locale,
    resources: { [locale]: { translation } },
    interpolation: { escapeValue: false },
  });
}
