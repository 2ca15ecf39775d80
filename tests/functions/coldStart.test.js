import { execFileSync } from 'node:child_process';

const ON_DEMAND_PACKAGES = [
  '@valhallajs/valhallajs',
  'flatbush',
  'geokdbush',
  'i18next',
  'kdbush',
  'minisearch',
  'nodemailer',
  'opening_hours',
  'sharp',
];

it('loads no routing, gazetteer, image or mail library with the function definitions', () => {
  const scriptPath = require.resolve('../support/host/printLoadedPackages.js');

  const loadedPackages = JSON.parse(execFileSync(process.execPath, [scriptPath], { encoding: 'utf8' }));

  expect(loadedPackages).toEqual(expect.arrayContaining(['firebase-admin', 'zod']));
  expect(loadedPackages.filter((name) => ON_DEMAND_PACKAGES.includes(name))).toEqual([]);
});
