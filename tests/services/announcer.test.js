import { waitFor } from '@testing-library/react-native';
import { audioMock } from 'expo-audio';
import { notificationsMock } from 'expo-notifications';
import { finishUtterance, getSpokenTexts, speechMock } from 'expo-speech';
import { AppState, Vibration } from 'react-native';
import { createAnnouncer } from '../../services/announcer.js';
import * as notifications from '../../services/notifications.js';
import * as speech from '../../services/speech.js';
import { formatSpokenWarning } from '../../utils/warningText.js';

let vibrateSpy;

beforeEach(() => {
  vibrateSpy = jest.spyOn(Vibration, 'vibrate').mockClear();
  AppState.currentState = 'active';
});

function createTestAnnouncer(languageCode = 'en') {
  return createAnnouncer({ speech, notifications }, languageCode);
}

function createFormatter(categories = ['pothole_crack'], distanceM = 300) {
  const warnings = categories.map((category) => ({ hazard: { category }, distanceM }));
  return (t) => formatSpokenWarning({ warnings, isOnRoute: true }, t);
}

/** Starts an announcement and waits until the engine has it. `completion` resolves when its audio has ended. */
async function startAnnouncement(announcer, formatText = createFormatter()) {
  const expectedCount = speechMock.utterances.length + 1;
  const completion = announcer.announceText(formatText);
  await waitFor(() => expect(speechMock.utterances).toHaveLength(expectedCount), { interval: 1 });
  return { completion };
}

it.each([
  ['en', ['accident'], 487, 'Accident in 500 metres.'],
  ['en', ['traffic_light'], 140, 'Broken traffic light in 150 metres.'],
  ['en', ['accident'], 40, 'Caution! Accident.'],
  ['en', ['pothole_crack', 'pothole_crack'], 300, 'Several potholes in 300 metres.'],
  ['en', ['pothole_crack', 'accident'], 300, 'Pothole and Accident in 300 metres.'],
  ['en', ['accident', 'construction', 'other'], 300, 'Accident and more hazards in 300 metres.'],
  ['de', ['pothole_crack'], 300, 'Schlagloch in 300 Metern.'],
])('speaks %s for %j at %i m as "%s"', async (language, categories, distanceM, text) => {
  await startAnnouncement(await createTestAnnouncer(language), createFormatter(categories, distanceM));

  expect(speechMock.utterances).toEqual([{ text, language }]);
});

it('speaks Arabic text with the Arabic voice when Kurdish has no voice', async () => {
  speechMock.voiceLanguages = ['ar-001', 'en-US'];

  await startAnnouncement(await createTestAnnouncer('ku'));

  expect(speechMock.utterances).toEqual([{ text: 'حفرة بعد ٣٠٠ متر.', language: 'ar' }]);
});

it.each([
  ['no voice', { voiceLanguages: [] }],
  ['a broken speech engine', { isEngineBroken: true }],
])('plays the tone and vibrates on a phone with %s', async (_name, speechFields) => {
  Object.assign(speechMock, speechFields);
  const announcer = await createTestAnnouncer();

  await announcer.announceText(createFormatter());

  expect(audioMock.playedToneCount).toBe(1);
  expect(vibrateSpy).toHaveBeenCalledTimes(1);
});

it('speaks in an audio session that is audible in silent mode and in the background', async () => {
  await startAnnouncement(await createTestAnnouncer());

  expect(audioMock).toMatchObject({
    isSessionActive: true,
    mode: { playsInSilentMode: true, shouldPlayInBackground: true },
  });
});

it('deactivates the audio session after the sentence', async () => {
  const { completion } = await startAnnouncement(await createTestAnnouncer());

  finishUtterance();
  await completion;

  expect(audioMock.isSessionActive).toBe(false);
});

it('replaces an unfinished sentence instead of queueing behind it', async () => {
  const announcer = await createTestAnnouncer();
  await startAnnouncement(announcer);

  await startAnnouncement(announcer, createFormatter(['accident']));

  expect(speechMock.queue).toHaveLength(1);
  expect(audioMock.isSessionActive).toBe(true);
});

it('does not speak a sentence that was stopped before it began', async () => {
  const announcer = await createTestAnnouncer();

  await Promise.all([announcer.announceText(createFormatter()), announcer.stopAudio()]);

  expect(getSpokenTexts()).toEqual([]);
});

it('vibrates when a phone call blocks the audio session', async () => {
  audioMock.isInPhoneCall = true;
  const announcer = await createTestAnnouncer();

  await announcer.announceText(createFormatter());

  expect(vibrateSpy).toHaveBeenCalledTimes(1);
});

it('shows a muted warning as a silent notification in the background', async () => {
  notifications.enableForegroundNotifications();
  AppState.currentState = 'background';
  const announcer = await createTestAnnouncer();

  await announcer.announceText(createFormatter(), { isMuted: true });

  await waitFor(() => {
    expect(notificationsMock.shownNotifications).toMatchObject([{ title: 'Pothole in 300 metres.', sound: false }]);
  });
});
