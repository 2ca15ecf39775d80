import {
  createHouse,
  createNode,
  createOutline,
  createRoad,
  createTestGeo,
  createWay,
  getCoordinate,
  HEIDELBERG,
} from '../../../support/regions.js';

let geo;

beforeAll(async () => {
  geo = await createTestGeo([
    createNode({ place: 'city', name: 'Zerin' }, [0, 350]),
    createNode({ place: 'neighbourhood', name: 'Old Town' }, [0, 200]),
    createRoad('Main Street'),
    createHouse('Main Street', '7', [0, 20]),
    createRoad('Side Street', [300, 0], [300, 200]),
    createHouse('Side Street', '1', [280, 15]),
    createWay({ highway: 'motorway', ref: 'A 5;E 35' }, [-900, -500], [-900, 500]),

    createOutline({ place: 'quarter', name: 'المنصور', 'name:en': 'Mansour' }, [800, -1000], [2800, 1000]),
    createOutline({ place: 'neighbourhood', name: 'محلة 617' }, [1900, -300], [2500, 300]),
    createRoad('617-36', [2000, 0], [2400, 0]),
    createHouse('617-36', '٩', [2000, 10]),
  ]);
});

function reverseGeocode(position, language = 'en') {
  return geo.reverseGeocode({ ...getCoordinate(position), language });
}

it('names the house within 50 m', async () => {
  expect(await reverseGeocode([30, 0])).toBe('Main Street 7, Old Town');
});

it('falls back to the road, also between two distant nodes of it', async () => {
  expect(await reverseGeocode([-200, 10])).toBe('Main Street, Old Town');
});

it("falls back to the neighbourhood, although the city's centre is nearer", async () => {
  expect(await reverseGeocode([0, 400])).toBe('Old Town');
});

it('names a motorway by its number', async () => {
  expect(await reverseGeocode([-900, 0])).toBe('A 5, Old Town');
});

it('does not give a point on the road the address of a side street', async () => {
  expect(await reverseGeocode([270, 0])).toBe('Main Street, Old Town');
});

it('prefers the boundary around a point to a nearer neighbourhood centre', async () => {
  expect(await reverseGeocode([850, 200])).toBe('Mansour');
});

it.each([
  ['ar', 'محلة 617، زقاق 36، دار 9، المنصور'],
  ['en', 'Mahalla 617, Zuqaq 36, House 9, Mansour'],
])('spells out an Iraqi address in %s', async (language, expectedAddress) => {
  expect(await reverseGeocode([2000, 0], language)).toBe(expectedAddress);
});

it('names the mahalla where no street is named', async () => {
  expect(await reverseGeocode([2200, 200])).toBe('Mahalla 617, Mansour');
});

it('returns null outside coverage', async () => {
  expect(await reverseGeocode(HEIDELBERG)).toBeNull();
});
