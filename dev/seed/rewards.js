import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { REPORT_POINTS } from '../../functions/src/domain/points.js';
import { createGeo } from '../../functions/src/geo/createGeo.js';
import { applyPoints } from '../../functions/src/rewards/applyPoints.js';
import { SAMPLE_REGIONS_DIRECTORY } from '../paths.js';
import { SAMPLE_TOWN_CENTER } from '../sampleRegion/center.js';
import { SAMPLE_COUPONS } from './sampleCoupons.js';

const DRIVER_BALANCE = 240;
const [CAR_WASH_COUPON, PARKING_COUPON] = SAMPLE_COUPONS;

async function findBranches(geo, { category, branchNames }) {
  const pois = await geo.findNearestPois({ ...SAMPLE_TOWN_CENTER, categories: [category], language: 'en' });
  return pois
    .filter((poi) => branchNames.includes(poi.name))
    .map(({ id, name, address, lat, lng }) => ({ poiId: id, name, address, lat, lng }));
}

async function createCoupons({ moderatorUid, callAsUser }) {
  const geo = createGeo({ dataDirectory: SAMPLE_REGIONS_DIRECTORY });
  for (const coupon of SAMPLE_COUPONS) {
    await callAsUser(moderatorUid, 'saveCoupon', {
      ...coupon,
      editId: randomUUID(),
      validUntil: formatISO(addDays(Date.now(), coupon.validDayCount), { representation: 'date' }),
      timeZone: 'Asia/Baghdad',
      branches: await findBranches(geo, coupon),
    });
  }
}

/** Raises the driver's balance to at least `minPoints`, with ledger entries for reports older than the seeded ones. */
async function earnDriverPoints(minPoints, { driverUid, dependencies: { firestore } }) {
  const driverReference = firestore.doc(`users/${driverUid}`);
  const entryCount = Math.ceil((minPoints - (await driverReference.get()).get('points')) / REPORT_POINTS);
  for (let index = 0; index < entryCount; index += 1) {
    const nowMs = Date.now() - (40 + 3 * index) * millisecondsInDay;
    const change = { delta: REPORT_POINTS, reason: 'report', refId: `seed-past-report-${index}`, nowMs };
    await firestore.runTransaction(async (transaction) =>
      applyPoints(transaction, { ...change, userSnapshot: await transaction.get(driverReference) }),
    );
  }
}

function redeemAsDriver({ couponId, cost }, { redemptionId, ageMs }, { driverUid, callAsUser }) {
  return callAsUser(driverUid, 'redeemCoupon', { redemptionId, couponId, expectedCost: cost }, { ageMs });
}

/** Creates the catalogue, and leaves the driver with about 240 points, one ready code and one used code. */
export async function seedRewards(context) {
  await createCoupons(context);
  await earnDriverPoints(DRIVER_BALANCE + CAR_WASH_COUPON.cost + PARKING_COUPON.cost, context);
  await redeemAsDriver(PARKING_COUPON, { redemptionId: 'seed-used-code', ageMs: 3 * millisecondsInDay }, context);
  await redeemAsDriver(CAR_WASH_COUPON, { redemptionId: 'seed-ready-code', ageMs: millisecondsInHour / 4 }, context);

  const request = { redemptionId: 'seed-used-code', requestId: randomUUID() };
  await context.callAsUser(context.driverUid, 'markRedemptionUsed', request, { ageMs: 2 * millisecondsInDay });
}
