// Checks the output of `expo export --source-maps` in the directory given as the argument.
import assert from 'node:assert/strict';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

const MAX_ANDROID_BYTE_COUNT = 8_000_000;
const DEV_SOURCE = /^\/?(dev|tests|benchmarks)\//;

for (const platform of ['android', 'ios']) {
  const bundleDirectory = path.join(process.argv[2], '_expo/static/js', platform);
  const bundleName = (await readdir(bundleDirectory)).find((fileName) => fileName.endsWith('.hbc'));
  const bundlePath = path.join(bundleDirectory, bundleName);
  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  const { size } = await stat(bundlePath);

  assert(sources.includes('/AppRoot.jsx'), `The ${platform} source map does not list /AppRoot.jsx`);
  assert.deepEqual(
    sources.filter((source) => DEV_SOURCE.test(source)),
    [],
    `The ${platform} bundle contains dev files`,
  );
  assert(
    platform !== 'android' || size < MAX_ANDROID_BYTE_COUNT,
    `The Android bundle has ${size} bytes, above ${MAX_ANDROID_BYTE_COUNT}`,
  );
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB from ${sources.length} files, none from dev/`);
}
