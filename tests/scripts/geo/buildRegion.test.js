import { once } from 'node:events';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { SAMPLE_TOWN_CENTER } from '../../../dev/sampleRegion/center.js';
import { BAGHDAD, createRoad, createTemporaryDirectory, createTestGeo } from '../../support/regions.js';

let sampleBytes;
let geo;

beforeAll(async () => {
  sampleBytes = await readFile(require.resolve('../../../dev/sampleRegion/sampleTown.osm.pbf'));
});

beforeEach(async () => {
  geo = await createTestGeo([createRoad('Previous Street')]);
});

async function importRegion(source, regionName = 'region-0') {
  const { buildRegion } = await testHost.importModule('scripts/geo/buildRegion.js');
  return buildRegion({ source, regionName, outputDirectory: geo.dataDirectory });
}

async function writeExtract(bytes) {
  const extractPath = path.join(await createTemporaryDirectory(), 'city.osm.pbf');
  await writeFile(extractPath, bytes);
  return extractPath;
}

async function expectPreviousRegion() {
  expect(await readdir(geo.dataDirectory)).toEqual(['region-0']);
  expect(await geo.reverseGeocode(BAGHDAD)).toBe('Previous Street');
}

it('replaces the previous region of that name', async () => {
  await importRegion(await writeExtract(sampleBytes));

  expect(await geo.reverseGeocode(SAMPLE_TOWN_CENTER)).toContain('Old Town');
  expect(await geo.reverseGeocode(BAGHDAD)).toBeNull();
});

it.each([
  ['a truncated file', (bytes) => bytes.subarray(0, -100), 'is truncated or damaged'],
  ['a file with overwritten bytes', (bytes) => Buffer.from(bytes).fill(7, 5000, 6000), 'is truncated or damaged'],
  ['an XML file', () => '<?xml version="1.0"?><osm></osm>', 'is not an .osm.pbf extract'],
  ['an empty file', () => '', 'is not an .osm.pbf extract'],
])('refuses %s by name and keeps the previous region', async (_description, createBytes, expectedMessage) => {
  const extractPath = await writeExtract(createBytes(sampleBytes));

  await expect(importRegion(extractPath)).rejects.toThrow(`${extractPath} ${expectedMessage}`);
  await expectPreviousRegion();
});

it('refuses an extract without roads', async () => {
  await expect(importRegion(require.resolve('./fixtures/clipped.osm.pbf'))).rejects.toThrow(
    'clipped.osm.pbf has no roads',
  );
});

it('refuses an extract whose ways hold their own coordinates', async () => {
  await expect(importRegion(require.resolve('./fixtures/locationsOnWays.osm.pbf'))).rejects.toThrow(
    'locationsOnWays.osm.pbf has LocationsOnWays',
  );
});

it('refuses a region name that is a path', async () => {
  await expect(importRegion('city.osm.pbf', 'iraq/baghdad')).rejects.toThrow('received "iraq/baghdad"');
});

it('does not replace a directory that is not a region', async () => {
  await mkdir(path.join(geo.dataDirectory, 'docs'));

  await expect(importRegion(await writeExtract(sampleBytes), 'docs')).rejects.toThrow(
    'docs exists and is not a region',
  );
});

describe('from a URL', () => {
  let server;
  let origin;

  beforeAll(async () => {
    server = createServer((request, response) => {
      if (request.url === '/download') response.end(sampleBytes);
      else response.writeHead(404).end();
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    origin = `http://127.0.0.1:${server.address().port}`;
  });

  afterAll(() => server.close().closeAllConnections());

  it('imports the downloaded extract', async () => {
    await importRegion(`${origin}/download`);

    expect(await geo.reverseGeocode(SAMPLE_TOWN_CENTER)).toContain('Old Town');
  });

  it('names the URL and the status of a failed download', async () => {
    const url = `${origin}/missing.osm.pbf`;

    await expect(importRegion(url)).rejects.toThrow(`${url} could not be downloaded (HTTP status 404)`);
    await expectPreviousRegion();
  });
});
