import path from 'node:path';

export const SAMPLE_EXTRACT_PATH = path.join(import.meta.dirname, 'sampleTown.osm.pbf');
