/** The simulated system state. Tests set and read its fields; it is reset before each test. */
export const audioMock = {};

beforeEach(() => {
  Object.assign(audioMock, { mode: {}, isSessionActive: false, isInPhoneCall: false, playedToneCount: 0 });
});

export async function setAudioModeAsync(mode) {
  if (!mode.playsInSilentMode && (mode.interruptionMode === 'duckOthers' || mode.shouldPlayInBackground)) {
    throw new Error('duckOthers and shouldPlayInBackground require playsInSilentMode');
  }
  audioMock.mode = mode;
}

export async function setIsAudioActiveAsync(isActive) {
  if (isActive && audioMock.isInPhoneCall) throw new Error('The audio session cannot be activated during a call');
  audioMock.isSessionActive = isActive;
}

export function createAudioPlayer() {
  const listeners = [];
  return {
    addListener: (_eventName, listener) => listeners.push(listener),
    play() {
      // Android ignores play() after setIsAudioActiveAsync(false).
      if (!audioMock.isSessionActive) return;
      audioMock.playedToneCount += 1;
      listeners.forEach((listener) => listener({ didJustFinish: true }));
    },
    remove() {},
    release() {},
  };
}
