import { spawnSync } from 'node:child_process';
import { createTemporaryDirectory } from '../support/regions.js';

const SCRIPT_PATH = require.resolve('../../scripts/importRegion.js');
const SAMPLE_EXTRACT_PATH = require.resolve('../../dev/sampleRegion/sampleTown.osm.pbf');

async function runImport(...commandArguments) {
  const outputOption = `--output-directory=${await createTemporaryDirectory()}`;
  return spawnSync(process.execPath, [SCRIPT_PATH, outputOption, ...commandArguments], { encoding: 'utf8' });
}

it('prints its progress and what it imported', async () => {
  const result = await runImport(SAMPLE_EXTRACT_PATH, '--region-name', 'zerin');

  expect(result).toMatchObject({ status: 0, stdout: expect.stringMatching(/Reading the extract: 100%.*44 POIs/s) });
});

it('prints the usage without a region name', async () => {
  expect(await runImport(SAMPLE_EXTRACT_PATH)).toMatchObject({ status: 1, stderr: expect.stringMatching(/^Usage: /) });
});

it('names a missing file without a stack trace', async () => {
  const result = await runImport('missing.osm.pbf', '--region-name', 'zerin');

  expect(result).toMatchObject({ status: 1, stderr: 'missing.osm.pbf cannot be read (ENOENT)\n' });
});
