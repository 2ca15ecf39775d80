import AsyncStorage from '@react-native-async-storage/async-storage';
import { secureStoreMock, setItemAsync } from 'expo-secure-store';
import fc from 'fast-check';
import { getItem, removeKeysWithPrefix, setItem } from '../../services/secureStorage.js';

const FIREBASE_KEY = 'firebase:authUser:api-key:[DEFAULT]';

beforeEach(async () => {
  secureStoreMock.values.clear();
  await AsyncStorage.clear();
});

it('returns any stored text, under a key and at a size that SecureStore rejects', async () => {
  const property = fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 3000, size: 'max' }), async (text) => {
    await setItem(FIREBASE_KEY, text);

    expect(await getItem(FIREBASE_KEY)).toBe(text);
  });

  await fc.assert(property, { numRuns: 20 });
});

it('keeps the previous value when a write fails', async () => {
  await setItem(FIREBASE_KEY, 'previous');
  setItemAsync.mockRejectedValueOnce(new Error('The Keychain is unavailable'));

  await expect(setItem(FIREBASE_KEY, 'x'.repeat(3000))).rejects.toThrow();

  expect(await getItem(FIREBASE_KEY)).toBe('previous');
});

it('discards the Keychain entries of a previous install', async () => {
  await setItem(FIREBASE_KEY, 'token');

  await AsyncStorage.clear();

  expect(await getItem(FIREBASE_KEY)).toBeNull();
});

it('erases only the values whose key has the prefix', async () => {
  await Promise.all([setItem('user/a/codes', 'erased'), setItem('user/b/codes', 'kept')]);

  await removeKeysWithPrefix('user/a/');

  const chunks = [...secureStoreMock.values].filter(([key]) => key !== 'index').map(([, chunk]) => chunk);
  expect(chunks).toEqual(['kept']);
});
