import { LANGUAGES } from '../../functions/src/domain/languages.js';

export { playTone, speakText, stopSpeech } from '../../services/speech.js';

/** Returns the voices of a stock phone, which has no Kurdish one. A headless browser has none. */
export async function getVoices() {
  return LANGUAGES.filter(({ code }) => code !== 'ku').map(({ locale }) => ({ language: locale }));
}

// A browser has no audio session.
export async function activateAudioSession() {}
export async function deactivateAudioSession() {}
