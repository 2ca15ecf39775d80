import { addPartnerPois, selectCouponsAtPoi } from '../../utils/partnerPois.js';

const gazetteerBranch = { poiId: 'node/1', name: 'Karwan Tyres', lat: 1, lng: 2 };
const pinnedBranch = { poiId: null, name: 'Kiosk', lat: 3, lng: 4 };
const coupons = [
  { id: 'first', category: 'tyres', branches: [gazetteerBranch, pinnedBranch] },
  { id: 'second', category: 'tyres', branches: [pinnedBranch] },
];

it('gives one partner marker to a branch that is a gazetteer POI or has two coupons', () => {
  const pois = addPartnerPois([{ id: 'node/1', category: 'tyres' }], coupons);

  expect(pois).toMatchObject([
    { name: 'Karwan Tyres', isPartner: true },
    { name: 'Kiosk', isPartner: true },
  ]);
});

it("keeps the opening hours of a branch's gazetteer POI", () => {
  const [poi] = addPartnerPois([{ id: 'node/1', category: 'tyres', openIntervals: [] }], coupons);

  expect(poi).toMatchObject({ isPartner: true, openIntervals: [] });
});

it('selects the coupons that have a branch at the POI', () => {
  expect(selectCouponsAtPoi(coupons, { id: 'node/1' })).toEqual([coupons[0]]);
});
