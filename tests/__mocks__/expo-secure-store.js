const MAX_VALUE_BYTE_COUNT = 2048;

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const secureStoreMock = { values: new Map() };

function assertValidKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: "${key}"`);
}

export async function getItemAsync(key) {
  assertValidKey(key);
  return secureStoreMock.values.get(key) ?? null;
}

export const setItemAsync = jest.fn(async (key, value) => {
  assertValidKey(key);
  const byteCount = Buffer.byteLength(value);
  if (byteCount > MAX_VALUE_BYTE_COUNT) throw new Error(`value has ${byteCount} bytes, above ${MAX_VALUE_BYTE_COUNT}`);
  secureStoreMock.values.set(key, value);
});

export async function deleteItemAsync(key) {
  assertValidKey(key);
  secureStoreMock.values.delete(key);
}
