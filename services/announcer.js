import { AppState, Vibration } from 'react-native';
import { getLanguage } from '../functions/src/domain/languages.js';
import { getSpeechTag, selectVoiceLanguageCode } from '../utils/voiceSelection.js';
import { i18n } from './i18n.js';

const VIBRATION_PATTERN_MS = [0, 300, 150, 300];

function getTranslator(languageCode) {
  return i18n.getFixedT(getLanguage(languageCode).locale);
}

/** For failures that leave nothing to recover: the card still shows, and the next announcement starts afresh. */
function ignoreError() {}

/**
 * Delivers one announcement at a time. A new one stops the previous one, so that none is queued and spoken late.
 * Its `voiceLanguageCode` is `languageCode`, a fallback, or null on a phone without a usable voice.
 */
export async function createAnnouncer({ speech, notifications }, languageCode) {
  const voiceLanguageCode = selectVoiceLanguageCode(languageCode, await speech.getVoices());
  let latestAnnouncementId = 0;

  function signalWithoutSpeech(formatText) {
    Vibration.vibrate(VIBRATION_PATTERN_MS);
    if (AppState.currentState !== 'background') return;
    const title = formatText(getTranslator(languageCode));
    notifications.showNotification({ title, data: {}, hasSound: false }).catch(ignoreError);
  }

  async function playAudio(formatText, announcementId) {
    await speech.stopSpeech();
    await speech.activateAudioSession();
    if (announcementId !== latestAnnouncementId) return;
    if (voiceLanguageCode === null) await speech.playTone();
    else await speech.speakText(formatText(getTranslator(voiceLanguageCode)), getSpeechTag(voiceLanguageCode));
  }

  return {
    voiceLanguageCode,

    /** Announces `formatText(t)`. It resolves when the audio ends, and never rejects. */
    async announceText(formatText, { isMuted = false } = {}) {
      const isSpoken = !isMuted && voiceLanguageCode !== null;
      if (!isSpoken) signalWithoutSpeech(formatText);
      if (isMuted) return;

      latestAnnouncementId += 1;
      const announcementId = latestAnnouncementId;
      try {
        await playAudio(formatText, announcementId);
      } catch {
        // The system refuses the audio session during a phone call, and a speech engine can fail at any time.
        if (isSpoken) signalWithoutSpeech(formatText);
      }
      if (announcementId === latestAnnouncementId) await speech.deactivateAudioSession().catch(ignoreError);
    },

    async stopAudio() {
      latestAnnouncementId += 1;
      await speech.stopSpeech();
      await speech.deactivateAudioSession().catch(ignoreError);
    },
  };
}
