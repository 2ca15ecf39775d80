// A draft is `{ id, capturedAtMs, pin, category, note, photoPaths, isPickerOpen }`. Its `pin` is null, or
// `{ lat, lng, source, accuracyM? }` with one of these sources:
// - `gps`: a recent, accurate fix
// - `staleFix` or `inaccurateFix`: a fix that the user has to check
// - `manual`: placed by the user

const MAX_FIX_AGE_MS = 30_000;
const MAX_RELIABLE_ACCURACY_M = 50;
/** An approximate location permission gives fixes that are kilometres off, which are no use as a pin. */
const MAX_USABLE_ACCURACY_M = 1000;

function getFixSource({ accuracyM, timeMs }, capturedAtMs) {
  if (Math.abs(timeMs - capturedAtMs) > MAX_FIX_AGE_MS) return 'staleFix';
  return accuracyM <= MAX_RELIABLE_ACCURACY_M ? 'gps' : 'inaccurateFix';
}

export function isFixUsable(position) {
  return (position?.accuracyM ?? Infinity) <= MAX_USABLE_ACCURACY_M;
}

/** Returns the pin for a hazard seen at `capturedAtMs`, or null without a usable `position`. */
export function createFixPin(position, capturedAtMs) {
  if (!isFixUsable(position)) return null;
  const { lat, lng, accuracyM } = position;
  return { lat, lng, accuracyM, source: getFixSource(position, capturedAtMs) };
}

export function createManualPin({ lat, lng }) {
  return { lat, lng, source: 'manual' };
}

export function isPinUncertain(pin) {
  return pin.source === 'staleFix' || pin.source === 'inaccurateFix';
}

export function createDraft({ id, pin, nowMs }) {
  return { id, capturedAtMs: nowMs, pin, category: null, note: '', photoPaths: [], isPickerOpen: false };
}

/** Returns `draft` with a missing or uncertain pin improved by `position`. A fix never moves any other pin. */
export function applyLaterFix(draft, position) {
  const pin = createFixPin(position, draft.capturedAtMs);
  const isImprovement = pin && (!draft.pin || (isPinUncertain(draft.pin) && !isPinUncertain(pin)));
  return isImprovement ? { ...draft, pin } : draft;
}

/** Returns whether losing `draft` would cost the user more than a tap. */
export function hasDraftContent({ note, photoPaths }) {
  return note.trim() !== '' || photoPaths.length > 0;
}

/** Returns whether `draft` is worth reopening after the app has ended. */
export function isDraftStarted(draft) {
  return draft.isPickerOpen || draft.category !== null || hasDraftContent(draft);
}

/** Returns the first required field that `draft` lacks, or undefined. */
export function getMissingField(draft) {
  return ['pin', 'category'].find((field) => draft[field] === null);
}
