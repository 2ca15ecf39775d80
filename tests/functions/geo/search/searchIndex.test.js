import fc from 'fast-check';
import { getDistanceM } from '../../../../functions/src/domain/geometry.js';
import { MAX_SEARCH_RESULT_COUNT } from '../../../../functions/src/domain/geoSchemas.js';
import {
  BAGHDAD,
  createHouse,
  createNode,
  createRoad,
  createTestGeo,
  getCoordinate,
  HEIDELBERG,
} from '../../../support/regions.js';

async function findFirstResult(geo, query, request = {}) {
  const [firstResult] = await geo.searchAddress({ query, language: 'de', biasCoordinate: BAGHDAD, ...request });
  return firstResult;
}

function expectPosition(result, position) {
  expect(getDistanceM(result, getCoordinate(position))).toBeLessThan(1);
}

describe('spelling', () => {
  const cases = [
    ['ss for ß', 'hauptstrasse', 'Hauptstraße'],
    ['Str. for Straße', 'Wormser Str.', 'Wormser Straße'],
    ['oe for ö', 'Roemerstraße', 'Römerstraße'],
    ['u for ü', 'Bruckenstraße', 'Brückenstraße'],
    ['a split compound', 'Voß Straße', 'Voßstraße'],
    ['a joined compound', 'Gaibergerstraße', 'Gaiberger Straße'],
    ['spaces for hyphens', 'Max Joseph Straße', 'Max-Joseph-Straße'],
    ['a missing letter', 'Petrstaler Straße', 'Peterstaler Straße'],
    ['swapped letters in a short word', 'Pölck', 'Plöck'],
    ['a prefix', 'Curiestra', 'Curiestraße'],
    ['words in another order', 'Schlierbach Grundschule', 'Grundschule Schlierbach'],
    ['i for dotless ı', 'Kizilay', 'Kızılay'],
    ['alef without hamza', 'اربيل', 'أربيل'],
    ['Arabic for Kurdish kaf', 'كركوك', 'کرکوک'],
    ['Persian for Arabic yeh', 'الجمیلی', 'الجميلي'],
    ['ha for ta marbuta', 'مدرسه الماجده', 'مدرسة الماجدة'],
    ['diacritics', 'جَامِع الحُجَّة', 'جامع الحجة'],
    ['an omitted article', 'سكن اردنيين', 'سكن الأردنيين'],
    ['Abd without a space', 'عبدالرزاق', 'مطعم عبد الرزاق'],
    ['Arabic-Indic digits', 'جامع ١٧ رمضان', 'جامع 17 رمضان'],
    ['direction marks', '\u200fتبوك\u200e', 'تبوك'],
  ];
  let geo;
  beforeAll(async () => {
    geo = await createTestGeo(cases.map(([, , name]) => createNode({ name })));
  });

  it.each(cases)('accepts %s', async (_description, query, expectedName) => {
    expect(await findFirstResult(geo, query)).toMatchObject({ name: expectedName });
  });

  it.each(['zzzzqq', '?!', '🚗', '__proto__', 'constructor'])('finds nothing for %s', async (query) => {
    expect(await geo.searchAddress({ query })).toEqual([]);
  });

  it('answers any text', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 60 }), async (query) =>
        Array.isArray(await geo.searchAddress({ query })),
      ),
    );
  });
});

describe('addresses', () => {
  let geo;
  beforeAll(async () => {
    geo = await createTestGeo([
      createRoad('Hauptstraße'),
      ...['9', '9a', '9/1', '11;13', '20-24', '128'].map((number, index) =>
        createHouse('Hauptstraße', number, [index * 50, 10]),
      ),
      createNode({ place: 'village', name: 'Eppelheim' }, [5000, 0]),
      createNode({ 'addr:street': 'Hauptstraße', 'addr:housenumber': '9', 'addr:postcode': '69214' }, [5000, 10]),
      createRoad('617-36', [0, 900], [200, 900]),
      createHouse('617-36', '9', [20, 910]),
      createRoad('617-9', [0, 1000], [200, 1000]),
      createHouse('617-9', '36', [20, 1010]),
    ]);
  });

  it.each([
    ['Hauptstraße 9', [0, 10]],
    ['9 Hauptstraße', [0, 10]],
    ['Hauptstr.9', [0, 10]],
    ['Hauptstraße Nr. 9', [0, 10]],
    ['Hauptstraße 9, Deutschland', [0, 10]],
    ['Hauptstraße 9 A', [50, 10]],
    ['Hauptstraße 9/1', [100, 10]],
    ['Hauptstraße 13', [150, 10]],
    ['Hauptstraße 22', [200, 10]],
    ['Hauptstraße 9, 69214 Eppelheim', [5000, 10]],
    ['Eppelheim Hauptstraße 9', [5000, 10]],
    ['617-36', [100, 900]],
    ['۶۱۷-۳۶', [100, 900]],
    ['محلة 617 زقاق 36 دار 9', [20, 910]],
    ['دار 9 زقاق 36 محلة 617', [20, 910]],
    ['م٦١٧ ز٩ د٣٦', [20, 1010]],
  ])('locates %s', async (query, expectedPosition) => {
    expectPosition(await findFirstResult(geo, query), expectedPosition);
  });

  it.each(['12', '129', '21'])(
    'returns the street, not a similar number, for the unmapped house %s',
    async (number) => {
      expect(await findFirstResult(geo, `Hauptstraße ${number}`)).toMatchObject({
        kind: 'street',
        name: 'Hauptstraße',
      });
    },
  );

  it('finds nothing for an unmapped numeric street', async () => {
    expect(await geo.searchAddress({ query: '617-37' })).toEqual([]);
  });

  it.each(['ar', 'ku', 'de', 'en', 'tr'])(
    'finds an Iraqi address again by its displayed name in %s',
    async (language) => {
      const result = await findFirstResult(geo, '617-36 9', { language });

      expect(await findFirstResult(geo, result.name, { language })).toEqual({ ...result, kind: 'address' });
    },
  );
});

describe('categories', () => {
  let geo;
  beforeAll(async () => {
    geo = await createTestGeo([
      createNode({ amenity: 'pharmacy', name: 'Hof-Apotheke' }, [900, 0]),
      createNode({ amenity: 'pharmacy', opening_hours: '24/7' }, [100, 0]),
      createNode({ amenity: 'pharmacy', name: 'Engel' }, [5000, 0]),
      createNode({ place: 'suburb', name: 'Rohrbach' }, [5000, 100]),
      createNode({ amenity: 'fuel', name: 'Shell' }, [50, 0]),
      createNode({ amenity: 'fuel', brand: 'Aral' }, [700, 0]),
    ]);
  });

  it.each(['Apotheke', 'صيدلية', 'دەرمانخانە', 'eczane', 'pharm', 'pharmacy near me'])(
    'returns the nearest pharmacy for %s',
    async (query) => {
      expectPosition(await findFirstResult(geo, query), [100, 0]);
    },
  );

  it('narrows a category by a neighbourhood', async () => {
    expect(await findFirstResult(geo, 'Apotheke in Rohrbach')).toMatchObject({ name: 'Engel' });
  });

  it('narrows a category by a name', async () => {
    expect(await findFirstResult(geo, 'Tankstelle Aral')).toMatchObject({ name: 'Aral' });
  });

  it('returns the fields of the POI', async () => {
    expect(await findFirstResult(geo, 'Apotheke')).toMatchObject({
      kind: 'poi',
      category: 'pharmacy',
      name: null,
      timeZone: 'Asia/Baghdad',
      openIntervals: [{ startMs: expect.any(Number), endMs: expect.any(Number) }],
    });
  });
});

describe('ranking', () => {
  it('returns the nearest of hundreds of equal names', async () => {
    const geo = await createTestGeo(
      Array.from({ length: 400 }, (_, index) => createNode({ name: 'Rewe' }, [index * 100, 0])),
    );

    expectPosition(await findFirstResult(geo, 'Rewe', { biasCoordinate: getCoordinate([30_010, 0]) }), [30_000, 0]);
  });

  it('ranks a distant exact name above a near partial one', async () => {
    const geo = await createTestGeo([createNode({ name: 'Zoo Café' }), createNode({ name: 'Zoo' }, [9000, 0])]);

    expect(await findFirstResult(geo, 'Zoo')).toMatchObject({ name: 'Zoo' });
  });

  it('ranks a street above the bus stop that is named after it', async () => {
    const geo = await createTestGeo([
      createNode({ name: 'Plöck', highway: 'bus_stop' }),
      createRoad('Plöck', [0, 0], [2000, 0]),
    ]);

    expect(await findFirstResult(geo, 'Plöck')).toMatchObject({ kind: 'street' });
  });

  it.each([
    ['حي المنصور', 'المنصور'],
    ['المنصور', 'حي المنصور'],
  ])('ranks the quarter above a shop for %s, although it is mapped as %s', async (query, name) => {
    const geo = await createTestGeo([createNode({ name: query }), createNode({ place: 'quarter', name })]);

    expect(await findFirstResult(geo, query)).toMatchObject({ kind: 'area' });
  });

  it('finds a name in one language and returns it in the requested one', async () => {
    const geo = await createTestGeo([createNode({ name: 'ساحة التحرير', 'name:en': 'Liberation Square' })]);

    expect(await findFirstResult(geo, 'Liberation', { language: 'ar' })).toMatchObject({ name: 'ساحة التحرير' });
  });

  it('finds a name in another region than the nearest', async () => {
    const geo = await createTestGeo([createRoad('شارع فلسطين')], [createNode({ name: 'Schloss' }, HEIDELBERG)]);

    expect(await findFirstResult(geo, 'Schloss')).toMatchObject(HEIDELBERG);
  });

  it('omits results from another country when there is a local one', async () => {
    const geo = await createTestGeo([createNode({ shop: 'tyres' })], [createNode({ shop: 'tyres' }, HEIDELBERG)]);

    expect(await geo.searchAddress({ query: 'tyres', biasCoordinate: BAGHDAD })).toMatchObject([BAGHDAD]);
  });

  it('limits the result count', async () => {
    const geo = await createTestGeo(Array.from({ length: 30 }, (_, index) => createNode({ name: `Schule ${index}` })));

    expect(await geo.searchAddress({ query: 'Schule' })).toHaveLength(MAX_SEARCH_RESULT_COUNT);
  });
});
