import { addRunningBalances, sortBranchesByDistance, sortCoupons, sortRedemptions } from '../../utils/rewardLists.js';

function getIds(items) {
  return items.map(({ id }) => id);
}

it.each([null, 'offline'])('sorts affordable coupons first when their blocking reason is %s', (affordableReason) => {
  const coupons = [
    { id: 'soldOut', cost: 10, reason: 'out_of_stock' },
    { id: 'unaffordable', cost: 300, reason: 'insufficient_points' },
    { id: 'affordable', cost: 90, reason: affordableReason },
    { id: 'cheapest', cost: 20, reason: affordableReason },
  ];

  expect(getIds(sortCoupons(coupons, ({ reason }) => reason))).toEqual([
    'cheapest',
    'affordable',
    'unaffordable',
    'soldOut',
  ]);
});

it('sorts ready codes first, by expiry', () => {
  const redemptions = [
    { id: 'used', status: 'used', expiresAtMs: 150 },
    { id: 'expiresLast', status: 'ready', expiresAtMs: 300 },
    { id: 'expired', status: 'ready', expiresAtMs: 50 },
    { id: 'expiresFirst', status: 'ready', expiresAtMs: 200 },
  ];

  expect(getIds(sortRedemptions(redemptions, 100))).toEqual(['expiresFirst', 'expiresLast', 'used', 'expired']);
});

describe('sortBranchesByDistance', () => {
  const branches = [
    { id: 'far', lat: 33.4, lng: 44.4 },
    { id: 'near', lat: 33.31, lng: 44.4 },
  ];

  it('puts the nearest branch first', () => {
    expect(getIds(sortBranchesByDistance(branches, { lat: 33.3, lng: 44.4 }))).toEqual(['near', 'far']);
  });

  it('returns the branches unchanged without a position', () => {
    expect(sortBranchesByDistance(branches, null)).toEqual(branches);
  });
});

it('derives the balance after each entry from the current balance', () => {
  const entries = addRunningBalances([{ delta: -5 }, { delta: 2 }, { delta: 10 }], 7);

  expect(entries.map(({ balance }) => balance)).toEqual([7, 12, 10]);
});
