import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';

const SIGNATURE = 'OSMHeader';
const SIGNATURE_END_OFFSET = 32;

async function checkSignature(extractPath) {
  const firstBytes = await buffer(createReadStream(extractPath, { end: SIGNATURE_END_OFFSET })).catch((error) => {
    throw new Error(`${extractPath} cannot be read (${error.code})`, { cause: error });
  });
  if (!firstBytes.includes(SIGNATURE)) {
    throw new Error(`${extractPath} is not an .osm.pbf extract: it does not start with an ${SIGNATURE} block`);
  }
}

/** Calls `onElement` with the header and each node, way and relation of an extract, and `onProgress` with 0 to 1. */
export async function readOsmElements(extractPath, { onElement, onProgress }) {
  await checkSignature(extractPath);
  const { size } = await stat(extractPath);

  // The parser throws synchronously on damaged data. `pipeline` catches that only when its source is a generator.
  async function* readChunks() {
    const fileStream = createReadStream(extractPath);
    for await (const chunk of fileStream) {
      yield chunk;
      onProgress(fileStream.bytesRead / size);
    }
  }

  async function consumeBatches(batches) {
    for await (const batch of batches) batch.forEach(onElement);
  }

  await pipeline(readChunks, new OSMTransform(), consumeBatches).catch((error) => {
    throw new Error(`${extractPath} is truncated or damaged, or is not zlib-compressed (${error.message})`, {
      cause: error,
    });
  });
}
