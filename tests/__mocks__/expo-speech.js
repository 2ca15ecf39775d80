const DEVICE_LANGUAGE = 'en';

/** The simulated speech engine. Tests set and read its fields; it is reset before each test. */
export const speechMock = {};

beforeEach(() => {
  Object.assign(speechMock, {
    voiceLanguages: ['en-GB', 'de-DE', 'ar-001', 'tr-TR'],
    isEngineBroken: false,
    /** `{ text, language }` of each utterance that was handed to the engine. */
    utterances: [],
    /** The options of the utterances that have neither finished nor been stopped. */
    queue: [],
  });
});

export function getSpokenTexts() {
  return speechMock.utterances.map(({ text }) => text);
}

export function finishUtterance() {
  speechMock.queue.shift().onDone();
}

export async function getAvailableVoicesAsync() {
  if (speechMock.isEngineBroken) throw new Error('Unable to get voices');
  return speechMock.voiceLanguages.map((language) => ({ identifier: `voice-${language}`, language }));
}

export function speak(text, options) {
  if (speechMock.isEngineBroken) {
    options.onError(new Error('The speech engine failed'));
    return;
  }
  // Android does not parse a region, and substitutes the device language for a missing voice without an error.
  const hasVoice = speechMock.voiceLanguages.some((language) => language.split('-')[0] === options.language);
  speechMock.utterances.push({ text, language: hasVoice ? options.language : DEVICE_LANGUAGE });
  speechMock.queue.push(options);
}

export async function stop() {
  speechMock.queue.splice(0).forEach((options) => options.onStopped());
}
