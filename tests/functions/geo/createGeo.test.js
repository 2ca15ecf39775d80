import { cp, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SAMPLE_TOWN_CENTER } from '../../../dev/sampleRegion/center.js';
import { getBoundsAround, offsetCoordinate } from '../../../functions/src/domain/geometry.js';
import {
  BAGHDAD,
  createNode,
  createRoad,
  createTemporaryDirectory,
  createTestGeo,
  getCoordinate,
  HEIDELBERG,
} from '../../support/regions.js';

const OUTSIDE_COVERAGE = { details: { reason: 'outside_coverage' } };

let createGeo;

beforeAll(async () => {
  ({ createGeo } = await testHost.importModule('functions/src/geo/createGeo.js'));
});

describe('coverage', () => {
  const desertRoad = createRoad('Desert Road', [0, 0], [40_000, 40_000]);

  it('includes the middle of a long road segment', async () => {
    const geo = await createTestGeo([desertRoad]);

    expect(await geo.findNearestPois(getCoordinate([20_000, 20_000]))).toEqual([]);
  });

  it("excludes a part of the region's bounding box that has no roads", async () => {
    const geo = await createTestGeo([desertRoad]);

    await expect(geo.findNearestPois(getCoordinate([30_000, 10_000]))).rejects.toMatchObject(OUTSIDE_COVERAGE);
  });

  it('includes bounds that cross the antimeridian', async () => {
    const taveuni = { lat: -16.8, lng: -179.999 };
    const geo = await createTestGeo([
      createRoad('Coast Road', taveuni, { ...taveuni, lat: -16.81 }),
      createNode({ amenity: 'fuel' }, taveuni),
    ]);

    expect(await geo.findPois({ bounds: getBoundsAround(taveuni, 1000) })).toHaveLength(1);
  });

  it('is empty before the first import', async () => {
    const geo = createGeo({ dataDirectory: path.join(await createTemporaryDirectory(), 'regions') });

    expect(await geo.reverseGeocode(BAGHDAD)).toBeNull();
  });
});

describe('loading', () => {
  it('reads a file again after a failure', async () => {
    const geo = await createTestGeo([createRoad('Main Street')]);
    const streetsPath = path.join(geo.dataDirectory, 'region-0/streets.json');
    await rename(streetsPath, `${streetsPath}.moved`);
    await expect(geo.reverseGeocode(BAGHDAD)).rejects.toMatchObject({ code: 'ENOENT' });

    await rename(`${streetsPath}.moved`, streetsPath);

    expect(await geo.reverseGeocode(BAGHDAD)).toBe('Main Street');
  });

  it('asks for a new import of a region in another format', async () => {
    const geo = await createTestGeo([createRoad()]);
    await writeFile(path.join(geo.dataDirectory, 'region-0/region.json'), JSON.stringify({ formatVersion: 0 }));

    await expect(geo.reverseGeocode(BAGHDAD)).rejects.toThrow(/region-0 has formatVersion 0.*import the region again/);
  });
});

describe('findRoutes', () => {
  it('needs only the coverage and the road graph of a region', async () => {
    const { SAMPLE_REGIONS_DIRECTORY } = await testHost.importModule('dev/paths.js');
    const dataDirectory = await createTemporaryDirectory();
    for (const entryPath of ['zerin/region.json', 'zerin/roadGraph']) {
      await cp(path.join(SAMPLE_REGIONS_DIRECTORY, entryPath), path.join(dataDirectory, entryPath), {
        recursive: true,
      });
    }
    const destination = offsetCoordinate(SAMPLE_TOWN_CENTER, { eastM: 1000 });

    const routes = await createGeo({ dataDirectory }).findRoutes({
      origin: SAMPLE_TOWN_CENTER,
      destination,
      hazardCoordinates: [],
    });

    expect(routes[0].distanceM).toBeGreaterThan(900);
  });

  it('refuses a trip between two regions', async () => {
    const geo = await createTestGeo([createRoad()], [createRoad('Plöck', HEIDELBERG, { ...HEIDELBERG, lng: 8.71 })]);

    await expect(geo.findRoutes({ origin: BAGHDAD, destination: HEIDELBERG })).rejects.toMatchObject(OUTSIDE_COVERAGE);
  });
});
