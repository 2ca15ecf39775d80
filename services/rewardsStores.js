import { createRecordStore } from './recordStore.js';
import { createCouponsQuery, createRedemptionsQuery } from './rewardsQueries.js';
import { getUserKey, readJson, writeJson } from './storage.js';

export function createCouponStore({ backend }, uid) {
  const storageKey = getUserKey(uid, 'coupons');
  return createRecordStore({
    recordsQuery: createCouponsQuery(backend.firestore),
    readRecords: () => readJson(storageKey),
    writeRecords: (coupons) => writeJson(storageKey, coupons),
  });
}

/** The codes are kept in secure storage, which is slow for large values, and all other fields in AsyncStorage. */
export function createRedemptionStore({ backend, secureStorage }, uid) {
  const fieldsKey = getUserKey(uid, 'redemptions');
  const codesKey = getUserKey(uid, 'redemptionCodes');

  async function readRecords() {
    const [redemptions, codesJson] = await Promise.all([readJson(fieldsKey), secureStorage.getItem(codesKey)]);
    if (!redemptions || !codesJson) return null;
    const codeById = JSON.parse(codesJson);
    return redemptions.filter(({ id }) => id in codeById).map((fields) => ({ ...fields, code: codeById[fields.id] }));
  }

  function writeRecords(redemptions) {
    const codeById = Object.fromEntries(redemptions.map(({ id, code }) => [id, code]));
    const fieldsWithoutCodes = redemptions.map(({ code, ...fields }) => fields);
    return Promise.all([
      secureStorage.setItem(codesKey, JSON.stringify(codeById)),
      writeJson(fieldsKey, fieldsWithoutCodes),
    ]);
  }

  return createRecordStore({ recordsQuery: createRedemptionsQuery(backend.firestore, uid), readRecords, writeRecords });
}
