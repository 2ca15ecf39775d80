import fc from 'fast-check';
import { applyLaterFix, createDraft, createFixPin, createManualPin } from '../../utils/reportDraft.js';

const NOW_MS = Date.UTC(2027, 0, 7);
const FIX = { lat: 33.3, lng: 44.4, accuracyM: 6, timeMs: NOW_MS };

function createDraftAt(fix) {
  return createDraft({ id: 'draft', pin: createFixPin(fix, NOW_MS), nowMs: NOW_MS });
}

it.each([
  ['a recent, accurate fix', FIX, 'gps'],
  ['a fix that is 10 minutes old', { ...FIX, timeMs: NOW_MS - 600_000 }, 'staleFix'],
  ['a fix within 800 m', { ...FIX, accuracyM: 800 }, 'inaccurateFix'],
])('classifies the pin of %s', (_description, fix, expectedSource) => {
  expect(createFixPin(fix, NOW_MS).source).toBe(expectedSource);
});

it('gives no pin for the fix of an approximate permission', () => {
  expect(createFixPin({ ...FIX, accuracyM: 2000 }, NOW_MS)).toBeNull();
});

describe('applyLaterFix', () => {
  it.each([null, { ...FIX, accuracyM: 800 }])('replaces the pin of the fix %j with an accurate one', (fix) => {
    const { pin } = applyLaterFix(createDraftAt(fix), { ...FIX, lat: 33.31, timeMs: NOW_MS + 5000 });

    expect(pin).toMatchObject({ lat: 33.31, source: 'gps' });
  });

  it('does not replace an uncertain pin after the user may have driven on', () => {
    const draft = createDraftAt({ ...FIX, accuracyM: 800 });

    expect(applyLaterFix(draft, { ...FIX, lat: 33.31, timeMs: NOW_MS + 120_000 })).toBe(draft);
  });

  it('never moves a placed or a reliable pin', () => {
    const pins = fc.constantFrom(createManualPin(FIX), createFixPin(FIX, NOW_MS));
    const fixes = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
      accuracyM: fc.integer({ min: 1, max: 100 }),
      timeMs: fc.integer({ min: NOW_MS, max: NOW_MS + 60_000 }),
    });

    fc.assert(
      fc.property(pins, fc.array(fc.option(fixes)), (pin, laterFixes) => {
        const draft = createDraft({ id: 'draft', pin, nowMs: NOW_MS });

        expect(laterFixes.reduce(applyLaterFix, draft).pin).toBe(pin);
      }),
    );
  });
});
