import { writeFile } from 'node:fs/promises';

async function* readBody(url, onProgress) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`HTTP status ${response.status}`);
  const totalByteCount = Number(response.headers.get('content-length'));
  let byteCount = 0;
  for await (const chunk of response.body) {
    yield chunk;
    byteCount += chunk.length;
    if (totalByteCount > 0) onProgress(Math.min(byteCount / totalByteCount, 1));
  }
}

export async function downloadExtract(url, { extractPath, onProgress }) {
  await writeFile(extractPath, readBody(url, onProgress)).catch((error) => {
    throw new Error(`${url} could not be downloaded (${error.cause?.message ?? error.message})`, { cause: error });
  });
}
