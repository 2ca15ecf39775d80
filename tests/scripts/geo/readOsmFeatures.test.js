const EXTRACT_PATH = require.resolve('./fixtures/clipped.osm.pbf');

/** Returns the longitudes along each line of each feature that is called `name`. */
async function readLongitudes(name) {
  const { readOsmFeatures } = await testHost.importModule('scripts/geo/readOsmFeatures.js');
  const features = await readOsmFeatures(EXTRACT_PATH, { filter: (tags) => tags.name === name });
  return Object.fromEntries(
    features.map(({ id, lines }) => [id, lines.map((line) => line.map(({ lng }) => lng).join())]),
  );
}

it("returns a node's coordinate", async () => {
  expect(await readLongitudes('Node')).toEqual({ n5: ['2'] });
});

it('splits a clipped way at its missing node', async () => {
  expect(await readLongitudes('Clipped')).toEqual({ w1: ['1,2', '3,4'] });
});

it('omits a way without any node in the extract', async () => {
  expect(await readLongitudes('Outside')).toEqual({});
});

it("returns those of a relation's outer ways that the extract has", async () => {
  expect(await readLongitudes('Relation')).toEqual({ r1: ['1,2,2,1'] });
});
