import { getLoadStatus } from '../../utils/loadStatus.js';

it.each([
  { isLoaded: false, hasFailed: false, expectedStatus: 'loading' },
  { isLoaded: false, hasFailed: true, expectedStatus: 'error' },
  { isLoaded: true, hasFailed: false, expectedStatus: 'ready' },
  { isLoaded: true, hasFailed: true, expectedStatus: 'ready' },
])('returns $expectedStatus for isLoaded $isLoaded and hasFailed $hasFailed', ({ expectedStatus, ...state }) => {
  expect(getLoadStatus(state)).toBe(expectedStatus);
});
