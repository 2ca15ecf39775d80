import { SAMPLE_TOWN_CENTER } from '../../dev/sampleRegion/center.js';
import { COUPON_LIMITS } from '../../functions/src/domain/couponSchemas.js';
import { getBoundsAround, offsetCoordinate } from '../../functions/src/domain/geometry.js';
import { MAX_NOTE_LENGTH, MAX_PHOTO_BYTES, MAX_PHOTO_COUNT } from '../../functions/src/domain/reports.js';
import { createSaveCouponRequest } from './coupons.js';
import { createSubmission } from './reports.js';

const UNKNOWN_ID = 'unknown-id';
const UNKNOWN_CODE = '7K3M-92QD-X4TB';
const PUSH_TOKEN = 'android:test-token';

/**
 * One entry for each callable:
 * - `request` passes validation and sets every field. None of its ids exists.
 * - `optionalPaths` are the fields that may be missing or null.
 * - `outOfRange` has, by path, a value just beyond that field's limit.
 * - `unknownIdReason` is the refusal of `request`, for a callable that looks an id up.
 */
export const CALLABLES = {
  requestSignInCode: { access: 'guest', request: { email: 'driver@example.test', language: 'en' } },
  verifySignInCode: {
    access: 'guest',
    request: { challengeId: UNKNOWN_ID, code: '123456' },
    outOfRange: { code: '1234567' },
    unknownIdReason: 'expired_code',
  },
  searchAddress: {
    access: 'guest',
    request: { query: 'Bazaar', language: 'en', biasCoordinate: SAMPLE_TOWN_CENTER },
    optionalPaths: ['biasCoordinate'],
  },
  findPois: {
    access: 'guest',
    request: { bounds: getBoundsAround(SAMPLE_TOWN_CENTER, 500), categories: ['fuel'], language: 'en' },
    optionalPaths: ['categories'],
  },
  findNearestPois: {
    access: 'guest',
    request: { ...SAMPLE_TOWN_CENTER, categories: ['fuel'], language: 'en', isOpenNow: true },
    optionalPaths: ['categories', 'isOpenNow'],
  },
  reverseGeocode: { access: 'user', request: { ...SAMPLE_TOWN_CENTER, language: 'en' } },
  findRoutes: {
    access: 'user',
    request: {
      origin: { ...SAMPLE_TOWN_CENTER, headingDegrees: 90 },
      destination: offsetCoordinate(SAMPLE_TOWN_CENTER, { eastM: 500 }),
    },
    optionalPaths: ['origin.headingDegrees'],
    outOfRange: { 'origin.headingDegrees': 361 },
  },
  uploadPhoto: {
    access: 'user',
    request: { reportId: UNKNOWN_ID, photoIndex: 0, photoBase64: '/9j/' },
    outOfRange: { photoIndex: MAX_PHOTO_COUNT, photoBase64: Buffer.alloc(MAX_PHOTO_BYTES + 1).toString('base64') },
  },
  submitReport: {
    access: 'user',
    request: createSubmission({ note: 'Right lane', photoCount: 1, captureAgeMs: 0, allowDuplicate: true }),
    optionalPaths: ['note', 'photoCount', 'captureAgeMs', 'allowDuplicate'],
    outOfRange: { lat: 90.1, lng: -180.1, photoCount: MAX_PHOTO_COUNT + 1, note: 'a'.repeat(MAX_NOTE_LENGTH + 1) },
    unknownIdReason: 'photo_missing',
  },
  updateReportNote: {
    access: 'user',
    request: { reportId: UNKNOWN_ID, note: 'Right lane' },
    optionalPaths: ['note'],
    unknownIdReason: 'report_not_found',
  },
  deleteReport: {
    access: 'user',
    request: { reportId: UNKNOWN_ID },
    outOfRange: { reportId: 'reports/id' },
    unknownIdReason: 'report_not_found',
  },
  castVote: {
    access: 'user',
    request: { reportId: UNKNOWN_ID, kind: 'flag', flagReason: 'duplicate' },
    optionalPaths: ['flagReason'],
    unknownIdReason: 'report_ended',
  },
  getLeaderboard: { access: 'user', request: { period: 'weekly' } },
  redeemCoupon: {
    access: 'user',
    request: { redemptionId: UNKNOWN_ID, couponId: UNKNOWN_ID, expectedCost: 50 },
    outOfRange: { expectedCost: 0 },
    unknownIdReason: 'coupon_not_found',
  },
  markRedemptionUsed: {
    access: 'user',
    request: { redemptionId: UNKNOWN_ID, requestId: UNKNOWN_ID },
    unknownIdReason: 'code_not_found',
  },
  registerPushToken: { access: 'user', request: { token: PUSH_TOKEN } },
  clearPushToken: { access: 'user', request: { token: PUSH_TOKEN } },
  exportUserData: {
    access: 'user',
    request: { cursor: { reports: UNKNOWN_ID } },
    optionalPaths: ['cursor', 'cursor.reports'],
    outOfRange: { 'cursor.reports': '__reserved__' },
  },
  deleteAccount: { access: 'token', request: {} },
  moderateReport: {
    access: 'moderator',
    request: { reportId: UNKNOWN_ID, action: 'remove', isQueueDecision: true },
    optionalPaths: ['isQueueDecision'],
    unknownIdReason: 'report_not_found',
  },
  saveCoupon: {
    access: 'moderator',
    request: createSaveCouponRequest({
      perUserLimit: 1,
      branches: [{ ...SAMPLE_TOWN_CENTER, name: 'Old Town', address: 'Bazaar Street 18', poiId: 'node/1' }],
    }),
    optionalPaths: ['terms.en', 'perUserLimit', 'stockDelta', 'branches.0.address', 'branches.0.poiId'],
    outOfRange: { cost: COUPON_LIMITS.maxCost + 1, perUserLimit: 0, validUntil: '2099-02-30' },
  },
  setCouponActive: {
    access: 'moderator',
    request: { couponId: UNKNOWN_ID, active: false },
    unknownIdReason: 'coupon_not_found',
  },
  checkCode: { access: 'moderator', request: { code: UNKNOWN_CODE }, unknownIdReason: 'code_not_found' },
  cancelCode: { access: 'moderator', request: { code: UNKNOWN_CODE }, unknownIdReason: 'code_not_found' },
  markCodeUsed: {
    access: 'moderator',
    request: { code: UNKNOWN_CODE, requestId: UNKNOWN_ID },
    unknownIdReason: 'code_not_found',
  },
};

/** Returns `{ functionName, ...entry }` for each entry of `CALLABLES` that satisfies `predicate`. */
export function listCallables(predicate = () => true) {
  return Object.entries(CALLABLES)
    .map(([functionName, entry]) => ({ functionName, ...entry }))
    .filter(predicate);
}
