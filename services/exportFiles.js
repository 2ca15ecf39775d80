import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function getExportDirectory() {
  return new Directory(Paths.cache, 'exports');
}

/** Writes a ZIP to the cache directory and returns its URI. */
export function saveArchive({ fileName, bytes }) {
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file.uri;
}

/** Resolves when the share sheet closes. Android rejects a second call before then. */
export function shareArchive({ uri }) {
  return shareAsync(uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
}

export function deleteArchives() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
