import pTimeout from 'p-timeout';
import { createArchiveWriter, listExportPhotos } from '../utils/exportArchives.js';

const PARALLEL_DOWNLOAD_COUNT = 4;
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** React Native's AbortSignal has no `throwIfAborted`. */
function throwIfAborted(signal) {
  if (signal?.aborted) throw new Error('The export was aborted through its signal');
}

async function fetchUserData(callFunction, signal) {
  let page = await callFunction('exportUserData', {});
  const { profile, records } = page;
  while (page.nextCursor) {
    throwIfAborted(signal);
    page = await callFunction('exportUserData', { cursor: page.nextCursor });
    for (const [name, pageRecords] of Object.entries(page.records)) records[name].push(...pageRecords);
  }
  return { profile, ...records };
}

async function fetchBytes(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The server responded with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** Resolves to `photo` with either its `bytes` or an `error` message. */
async function downloadPhoto(photo) {
  try {
    return { ...photo, bytes: await pTimeout(fetchBytes(photo.url), { milliseconds: DOWNLOAD_TIMEOUT_MS }) };
  } catch (error) {
    return { ...photo, error: error.message };
  }
}

/** Adds `photos` to `writer`, and returns those that could not be downloaded. */
async function archivePhotos(photos, { writer, signal, onProgress }) {
  const missingPhotos = [];
  for (let index = 0; index < photos.length; index += PARALLEL_DOWNLOAD_COUNT) {
    throwIfAborted(signal);
    onProgress?.({ completedPhotoCount: index, photoCount: photos.length });
    for (const photo of await Promise.all(photos.slice(index, index + PARALLEL_DOWNLOAD_COUNT).map(downloadPhoto))) {
      if (photo.bytes) await writer.addPhoto(photo.path, photo.bytes);
      else missingPhotos.push(photo);
    }
  }
  return missingPhotos;
}

/**
 * Saves everything that the server holds about the caller as ZIP files, in place of the previous export. The first has
 * one JSON file per collection; the last lists the photos that could not be downloaded in `missing-photos.json`.
 */
export async function createDataExport({ callFunction, exportFiles, signal, onProgress }) {
  const archives = [];
  const writer = createArchiveWriter({
    onArchive(bytes) {
      throwIfAborted(signal);
      const fileName = archives.length === 0 ? 'agadar-export.zip' : `agadar-export-${archives.length + 1}.zip`;
      archives.push({ fileName, byteCount: bytes.length, uri: exportFiles.saveArchive({ fileName, bytes }) });
    },
  });

  exportFiles.deleteArchives();
  const userData = await fetchUserData(callFunction, signal);
  for (const [name, value] of Object.entries(userData)) writer.addJson(`${name}.json`, value);

  const missingPhotos = await archivePhotos(listExportPhotos(userData), { writer, signal, onProgress });
  if (missingPhotos.length > 0) writer.addJson('missing-photos.json', missingPhotos);
  await writer.finishArchive();
  return { archives, missingPhotoCount: missingPhotos.length };
}
