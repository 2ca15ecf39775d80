import { createFakePush } from '../../../dev/fakePush.js';
import { backend, callFunction, createTestUser, getDocument } from '../../support/backend.js';

const TOKEN = 'android:device-1';

const getPushToken = async (user) => (await getDocument(`users/${user.uid}`)).pushToken;

describe('registerPushToken', () => {
  it('stores the token', async () => {
    const user = await createTestUser();

    await callFunction(user, 'registerPushToken', { token: TOKEN });

    expect(await getPushToken(user)).toBe(TOKEN);
  });

  it('passes the token to the PushSender', async () => {
    await callFunction(await createTestUser(), 'registerPushToken', { token: TOKEN });

    expect(backend.dependencies.pushSender.registeredTokens).toEqual([TOKEN]);
  });

  it('keeps the token when the request is retried', async () => {
    const user = await createTestUser({ pushToken: TOKEN });

    await callFunction(user, 'registerPushToken', { token: TOKEN });

    expect(await getPushToken(user)).toBe(TOKEN);
  });

  it('takes the token from the previous user of the device', async () => {
    const previousUser = await createTestUser({ pushToken: TOKEN });

    await callFunction(await createTestUser(), 'registerPushToken', { token: TOKEN });

    expect(await getPushToken(previousUser)).toBeNull();
  });

  it('stores the token when the PushSender fails', async () => {
    backend.dependencies.pushSender = createFakePush({ isFailing: true });
    const user = await createTestUser();

    await callFunction(user, 'registerPushToken', { token: TOKEN });

    expect(await getPushToken(user)).toBe(TOKEN);
  });

  it.each([
    ['missing', undefined],
    ['without a platform', 'device-1'],
    ['oversized', `ios:${'a'.repeat(2000)}`],
  ])('refuses a token that is %s', async (_description, token) => {
    const user = await createTestUser();

    await expect(callFunction(user, 'registerPushToken', { token })).rejects.toMatchObject({ reason: 'invalid_input' });
  });
});

describe('clearPushToken', () => {
  it('clears the token of this device', async () => {
    const user = await createTestUser({ pushToken: TOKEN });

    await callFunction(user, 'clearPushToken', { token: TOKEN });

    expect(await getPushToken(user)).toBeNull();
  });

  it('keeps the token of another device', async () => {
    const user = await createTestUser({ pushToken: TOKEN });

    await callFunction(user, 'clearPushToken', { token: 'ios:device-2' });

    expect(await getPushToken(user)).toBe(TOKEN);
  });
});
