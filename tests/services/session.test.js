import AsyncStorage from '@react-native-async-storage/async-storage';
import * as secureStorage from '../../services/secureStorage.js';
import { storeSessionUid } from '../../services/session.js';
import { getUserKey, readJson, writeJson } from '../../services/storage.js';

const UID = 'driver';
const services = { secureStorage };

beforeEach(async () => {
  await AsyncStorage.clear();
  await storeSessionUid(services, UID);
  await writeJson(getUserKey(UID, 'profile'), { displayName: 'Dilan' });
  await writeJson(getUserKey(UID, 'outbox'), { items: [{ id: 'unsent' }] });
  await secureStorage.setItem(getUserKey(UID, 'redemptionCodes'), '{}');
});

it('keeps the stored profile when Auth confirms the same user', async () => {
  await storeSessionUid(services, UID);

  expect(await readJson(getUserKey(UID, 'profile'))).toEqual({ displayName: 'Dilan' });
});

describe('when Auth drops the user without a sign-out', () => {
  beforeEach(() => storeSessionUid(services, null));

  it('removes the stored profile', async () => {
    expect(await readJson(getUserKey(UID, 'profile'))).toBeNull();
  });

  it('removes the coupon codes', async () => {
    expect(await secureStorage.getItem(getUserKey(UID, 'redemptionCodes'))).toBeNull();
  });

  it('keeps the unsent reports', async () => {
    expect(await readJson(getUserKey(UID, 'outbox'))).toEqual({ items: [{ id: 'unsent' }] });
  });
});
