import { getBoundsAround } from '../../../../functions/src/domain/geometry.js';
import { MAX_NEAREST_POI_COUNT } from '../../../../functions/src/domain/geoSchemas.js';
import {
  BAGHDAD,
  createHouse,
  createNode,
  createOutline,
  createRoad,
  createTestGeo,
} from '../../../support/regions.js';

const bounds = getBoundsAround(BAGHDAD, 1000);

function listNames(pois) {
  return pois.map(({ name }) => name);
}

async function findPois(features, request = {}) {
  const geo = await createTestGeo([createRoad('Main Street'), ...features]);
  return geo.findPois({ bounds, ...request });
}

describe('findPois', () => {
  it('returns the allowed tags and no others', async () => {
    const node = createNode({
      shop: 'tyres',
      name: 'إطارات النور',
      'name:en': 'Noor Tyres',
      'addr:street': 'Side Street',
      'addr:housenumber': '4',
      phone: '+964 700 000 0100',
      website: 'noor.example',
      email: 'owner@noor.example',
    });

    expect(await findPois([node], { language: 'en' })).toEqual([
      {
        id: node.id,
        category: 'tyres',
        name: 'Noor Tyres',
        ...BAGHDAD,
        address: 'Side Street 4',
        phone: '+964 700 000 0100',
        website: 'https://noor.example/',
        timeZone: 'Asia/Baghdad',
        openIntervals: null,
      },
    ]);
  });

  it("gives a POI without an address the nearest street, but not a neighbour's house number", async () => {
    const pois = await findPois([createNode({ amenity: 'fuel' }, [0, 20]), createHouse('Main Street', '7', [10, 20])]);

    expect(pois).toMatchObject([{ name: null, address: 'Main Street' }]);
  });

  it('omits POIs outside the bounds', async () => {
    expect(await findPois([createNode({ amenity: 'fuel' }, [1100, 0])])).toEqual([]);
  });

  it('returns only the requested categories', async () => {
    const pois = await findPois([createNode({ amenity: 'fuel' }), createNode({ amenity: 'police' })], {
      categories: ['police'],
    });

    expect(pois).toMatchObject([{ category: 'police' }]);
  });

  it('omits private parking', async () => {
    const features = ['private', 'customers'].map((access) => createNode({ amenity: 'parking', access, name: access }));

    expect(listNames(await findPois(features))).toEqual(['customers']);
  });

  it('merges a node with its own building', async () => {
    const building = createOutline({ amenity: 'hospital', phone: '122' }, [-50, -50], [90, 90]);

    const pois = await findPois([building, createNode({ amenity: 'hospital', name: 'Shifa' })]);

    expect(pois).toMatchObject([{ name: 'Shifa', phone: '122', ...BAGHDAD }]);
  });

  it('keeps differently named nodes in one building apart', async () => {
    const nodes = ['Noor', 'Shifa'].map((name) => createNode({ amenity: 'pharmacy', name }));

    const pois = await findPois([createOutline({ amenity: 'pharmacy' }, [-50, -50], [50, 50]), ...nodes]);

    expect(listNames(pois).sort()).toEqual(['Noor', 'Shifa']);
  });

  it('returns a POI once when two regions contain it', async () => {
    const features = [createRoad(), createNode({ amenity: 'fuel' })];
    const geo = await createTestGeo(features, features);

    expect(await geo.findPois({ bounds })).toHaveLength(1);
  });

  it('moves the opening intervals on at local midnight', async () => {
    const geo = await createTestGeo([createRoad(), createNode({ amenity: 'fuel', opening_hours: '24/7' })]);
    const midnightMs = Date.parse('2027-01-08T00:00+03:00');
    await geo.findPois({ bounds, nowMs: midnightMs - 1 });

    const [poi] = await geo.findPois({ bounds, nowMs: midnightMs });

    expect(poi.openIntervals[0].startMs).toBe(midnightMs);
  });
});

describe('findNearestPois', () => {
  const dayShops = Array.from({ length: 40 }, (_, index) =>
    createNode({ shop: 'tyres', name: `Shop ${index}`, opening_hours: '09:00-17:00' }, [index * 10, 0]),
  );

  it('returns a limited number of POIs, nearest first', async () => {
    const geo = await createTestGeo([createRoad(), ...dayShops.toReversed()]);

    const pois = await geo.findNearestPois(BAGHDAD);

    expect(listNames(pois)).toEqual(dayShops.slice(0, MAX_NEAREST_POI_COUNT).map(({ tags }) => tags.name));
  });

  it('finds a hospital 60 km away, in the next region', async () => {
    const nextRegion = [
      createRoad('Far Road', [60_000, 0], [61_000, 0]),
      createNode({ amenity: 'hospital', name: 'Shifa' }, [60_000, 0]),
    ];
    const geo = await createTestGeo([createRoad(), ...dayShops], nextRegion);

    expect(listNames(await geo.findNearestPois({ ...BAGHDAD, categories: ['hospital'] }))).toEqual(['Shifa']);
  });

  it('looks past closed POIs and unknown hours for one that is open now', async () => {
    const nightShop = createNode({ shop: 'tyres', name: 'Night Shop', opening_hours: '24/7' }, [9000, 0]);
    const geo = await createTestGeo([createRoad(), ...dayShops, createNode({ shop: 'tyres' }), nightShop]);

    const pois = await geo.findNearestPois({
      ...BAGHDAD,
      isOpenNow: true,
      nowMs: Date.parse('2027-01-07T22:00+03:00'),
    });

    expect(listNames(pois)).toEqual(['Night Shop']);
  });
});
