import { callFunction, createTestUser } from '../../support/backend.js';

it('names the invalid field in the message', async () => {
  await expect(callFunction(null, 'searchAddress', { query: 7, language: 'en' })).rejects.toThrow('at query');
});

it('keeps the message short for a request with thousands of invalid fields', async () => {
  const cursor = Object.fromEntries(Array.from({ length: 5000 }, (_value, index) => [`collection${index}`, index]));

  const refusal = await callFunction(await createTestUser(), 'exportUserData', { cursor }).catch((error) => error);

  expect(refusal.message.length).toBeLessThan(1100);
});
