import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import pTimeout from 'p-timeout';

const WARNING_TONE = require('../assets/sounds/warning.wav');
const VOICE_LOOKUP_TIMEOUT_MS = 4000;
/** A tone that a phone call interrupts never reports that it finished. */
const TONE_TIMEOUT_MS = 3000;

/** Returns the installed voices. A speech engine that fails or does not answer has none. */
export function getVoices() {
  return pTimeout(Speech.getAvailableVoicesAsync(), { milliseconds: VOICE_LOOKUP_TIMEOUT_MS }).catch(() => []);
}

/** Makes speech and the tone audible in silent mode and in the background, and lowers other apps' audio. */
export async function activateAudioSession() {
  await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'duckOthers' });
  await setIsAudioActiveAsync(true);
}

/** Restores the volume of other apps' audio. */
export function deactivateAudioSession() {
  return setIsAudioActiveAsync(false);
}

/** Resolves when the utterance ends or is stopped. */
export function speakText(text, speechTag) {
  return new Promise((resolve, reject) => {
    Speech.speak(text, { language: speechTag, onDone: resolve, onStopped: resolve, onError: reject });
  });
}

export function stopSpeech() {
  return Speech.stop();
}

/** Resolves when the tone ends. */
export async function playTone() {
  const player = createAudioPlayer(WARNING_TONE, { keepAudioSessionActive: true });
  const playback = new Promise((resolve) => {
    player.addListener('playbackStatusUpdate', (status) => status.didJustFinish && resolve());
    player.play();
  });
  try {
    await pTimeout(playback, { milliseconds: TONE_TIMEOUT_MS });
  } finally {
    player.remove();
    player.release();
  }
}
