import { createContext, useContext, useEffect, useState } from 'react';
import { getLanguage } from '../functions/src/domain/languages.js';
import { getDeviceLanguageCode, i18n } from '../services/i18n.js';
import { readJson, writeJson } from '../services/storage.js';
import { createFormatters } from '../utils/createFormatters.js';
import { useServices } from './ServicesContext.jsx';

const LANGUAGE_KEY = 'language';

const LanguageContext = createContext(null);

async function activateLanguage(language, layoutDirection) {
  const { locale, isRtl } = getLanguage(language);
  await i18n.changeLanguage(locale);
  const { isRestartRequired } = await layoutDirection.applyLayoutDirection(isRtl);
  const formatters = createFormatters({ locale, isRtl }, i18n.getFixedT(locale));
  return { language, locale, formatters, isRestartRequired, isRtl: layoutDirection.isLayoutRtl() };
}

export function LanguageProvider({ children }) {
  const { layoutDirection } = useServices();
  const [state, setState] = useState(null);

  useEffect(() => {
    readJson(LANGUAGE_KEY)
      .then((storedLanguage) => activateLanguage(storedLanguage ?? getDeviceLanguageCode(), layoutDirection))
      .then(setState);
  }, [layoutDirection]);

  async function changeLanguage(language) {
    await writeJson(LANGUAGE_KEY, language);
    setState(await activateLanguage(language, layoutDirection));
  }

  return state && <LanguageContext value={{ ...state, changeLanguage }}>{children}</LanguageContext>;
}

/** Returns `{ language, locale, isRtl, isRestartRequired, changeLanguage }`. `isRtl` is the layout's direction. */
export function useLanguage() {
  return useContext(LanguageContext);
}

/** Returns the current language's formatters (see `createFormatters`). */
export function useFormat() {
  return useLanguage().formatters;
}
