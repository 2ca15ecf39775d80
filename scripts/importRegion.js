import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildRegion } from './geo/buildRegion.js';

const USAGE = 'Usage: npm run geo:import -- <file or URL> --region-name <name> [--output-directory <directory>]';
const DEFAULT_OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../functions/regions');
const PROGRESS_STEP_PERCENT = 20;

function createProgressPrinter() {
  let previousLine;
  return (stepName, ratio) => {
    const percent = Math.floor((ratio * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    const line = ratio === undefined ? stepName : `${stepName}: ${percent}%`;
    if (line !== previousLine) console.log(line);
    previousLine = line;
  };
}

async function runImport() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'region-name': { type: 'string' },
      'output-directory': { type: 'string', default: DEFAULT_OUTPUT_DIRECTORY },
      help: { type: 'boolean' },
    },
  });
  const { 'region-name': regionName, 'output-directory': outputDirectory } = values;
  if (values.help) return console.log(USAGE);
  if (positionals.length !== 1 || !regionName) throw new Error(USAGE);

  const counts = await buildRegion({
    source: positionals[0],
    regionName,
    outputDirectory,
    onProgress: createProgressPrinter(),
  });
  console.log(
    `Imported ${counts.streets} streets, ${counts.houses} house numbers, ${counts.areas} areas, ${counts.pois} POIs ` +
      `and ${counts.landmarks} landmarks into ${path.join(outputDirectory, regionName)}`,
  );
}

await runImport().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
