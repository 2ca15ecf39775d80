import { getLanguage } from '../functions/src/domain/languages.js';

/** Stock speech engines have no Sorani voice, and Arabic is the second language of most of its speakers. */
const FALLBACK_CODES_BY_LANGUAGE_CODE = { ku: ['ar', 'en'] };
const DEFAULT_FALLBACK_CODES = ['en'];

function getPrimarySubtag(languageTag) {
  return languageTag.split(/[-_]/)[0].toLowerCase();
}

/** Returns the tag for the speech engine. It has no region, because Android does not parse one. */
export function getSpeechTag(languageCode) {
  return getPrimarySubtag(getLanguage(languageCode).locale);
}

/** Returns `languageCode` or the first fallback for which one of `voices` is installed, or null. */
export function selectVoiceLanguageCode(languageCode, voices) {
  const installedTags = new Set(voices.map((voice) => getPrimarySubtag(voice.language)));
  const candidateCodes = [languageCode, ...(FALLBACK_CODES_BY_LANGUAGE_CODE[languageCode] ?? DEFAULT_FALLBACK_CODES)];
  return candidateCodes.find((code) => installedTags.has(getSpeechTag(code))) ?? null;
}
