/** Creates a server clock that follows real time until `setNowMs` or `advanceMs` fixes it. */
export function createTestClock() {
  let fixedNowMs = null;
  const getNowMs = () => fixedNowMs ?? Date.now();
  return {
    getNowMs,
    setNowMs(nowMs) {
      fixedNowMs = nowMs;
    },
    advanceMs(durationMs) {
      fixedNowMs = getNowMs() + durationMs;
    },
  };
}

export function createRecordingLogger() {
  const entries = [];
  const createLogMethod = (severity) => (message, details) => entries.push({ severity, message, details });
  return { entries, info: createLogMethod('info'), warn: createLogMethod('warn'), error: createLogMethod('error') };
}
