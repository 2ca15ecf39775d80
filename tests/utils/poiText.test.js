import { createPhoneUrl } from '../../utils/poiText.js';

it.each([
  ['+49 6221 56-0', 'tel:+496221560'],
  ['+49 (0) 6221 / 123', 'tel:+496221123'],
  ['٠٧٧٠ ١٢٣ ٤٥٦٧', 'tel:07701234567'],
  ['*#06#', 'tel:06'],
])('dials "%s" as %s', (phone, expectedUrl) => {
  expect(createPhoneUrl(phone)).toBe(expectedUrl);
});
