import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';
import { coordinateSchema } from '../functions/src/domain/commonSchemas.js';
import { LOOPBACK_HOST } from './emulators/addresses.js';
import { runWithEmulators } from './emulators/runWithEmulators.js';
import { linkDevRegions } from './linkDevRegions.js';
import { SAMPLE_TOWN_CENTER } from './sampleRegion/center.js';

// Expo finds Metro's address with this package, which has no ES module entry.
const { lanNetwork } = createRequire(import.meta.url)('lan-network');

function parseCoordinate(text) {
  const [lat, lng] = text.split(',').map(parseFloat);
  const result = coordinateSchema.safeParse({ lat, lng });
  if (!result.success) throw new Error(`--position must be "<lat>,<lng>" in degrees, received "${text}"`);
  return result.data;
}

const { values: options } = parseArgs({
  options: {
    localhost: { type: 'boolean', default: false },
    gps: { type: 'boolean', default: false },
    position: { type: 'string' },
    basemap: { type: 'string', multiple: true, default: [] },
  },
});
const host = options.localhost ? LOOPBACK_HOST : (await lanNetwork()).address;
const position = options.position ? parseCoordinate(options.position) : SAMPLE_TOWN_CENTER;

process.exitCode = await runWithEmulators('node dev/serve.js', {
  host,
  environment: {
    DEV_REGIONS_DIRECTORY: await linkDevRegions(),
    DEV_BASEMAP_PATHS: JSON.stringify(options.basemap),
    EXPO_PUBLIC_DEV_POSITION: JSON.stringify(position),
    EXPO_PUBLIC_DEV_USE_GPS: String(options.gps),
  },
  onMail: ({ to, text }) => console.log(`\nSign-in code for ${to}: ${text.match(/\d{6}/)}\n`),
});
