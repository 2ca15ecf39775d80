import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

/** Writes `bytes` to a new file in the cache directory, as the camera, picker and manipulator do, and returns its URI. */
export function writeCacheFile(bytes) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(bytes);
  return file.uri;
}
