import { getErrorReason, isTransientError } from '../../utils/errors.js';

it.each([
  [{ code: 'functions/internal' }, 'no_connection'],
  [{ code: 'functions/deadline-exceeded' }, 'no_connection'],
  [{ code: 'functions/failed-precondition', details: { reason: 'out_of_stock' } }, 'out_of_stock'],
  [new TypeError('undefined is not a function'), 'unknown'],
])('gives %j the reason %s', (error, expectedReason) => {
  expect(getErrorReason(error)).toBe(expectedReason);
});

it('treats a call without a token as transient, because a failed token refresh causes it', () => {
  expect(isTransientError({ code: 'functions/unauthenticated', details: { reason: 'sign_in_required' } })).toBe(true);
});

it('treats a refusal as permanent', () => {
  expect(isTransientError({ code: 'functions/invalid-argument', details: { reason: 'invalid_photo' } })).toBe(false);
});
