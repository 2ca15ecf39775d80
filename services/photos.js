import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { MAX_PHOTO_EDGE_PX } from '../functions/src/domain/reports.js';

// A `photoPath` is relative to the document directory: the system purges the cache directory, and iOS changes the
// absolute path of both with each app update.

export { CameraView } from 'expo-camera';

const JPEG_QUALITY = 0.75;

function getUserDirectoryPath(uid) {
  return `photos/${uid}`;
}

function getPhotoFile(photoPath) {
  return new File(Paths.document, photoPath);
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

/** A cancelled, failed or absent picker result has no assets. */
function getAssetUris(pickerResult) {
  return (pickerResult?.assets ?? []).map((asset) => asset.uri);
}

/** Opens the system's photo picker, which needs no permission, and returns the URIs of copies in the cache. */
export async function pickImageUris(selectionLimit) {
  const options = { mediaTypes: ['images'], allowsMultipleSelection: true, selectionLimit };
  return getAssetUris(await launchImageLibraryAsync(options));
}

/** Returns the images that the user picked while Android had destroyed the app's activity. */
export async function recoverPickedImageUris() {
  return getAssetUris(await getPendingResultAsync());
}

/** Encoding is what removes EXIF data and converts HEIC, so a small image is encoded too. */
async function encodeJpeg(imageUri) {
  const context = ImageManipulator.manipulate(imageUri);
  const original = await context.renderAsync();
  const longerEdge = original.width >= original.height ? 'width' : 'height';
  const resized = await context
    .resize({ [longerEdge]: Math.min(original[longerEdge], MAX_PHOTO_EDGE_PX) })
    .renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded 12-megapixel image holds 48 MB of native memory until it is released.
  for (const nativeObject of [context, original, resized]) nativeObject.release();
  return new File(uri);
}

/** Turns an image from the camera or picker into a stored report photo, and returns its `photoPath`. */
export async function storePhoto(uid, imageUri) {
  const encodedFile = await encodeJpeg(imageUri);
  const photoPath = `${getUserDirectoryPath(uid)}/${randomUUID()}.jpg`;
  new Directory(Paths.document, getUserDirectoryPath(uid)).create({ intermediates: true, idempotent: true });
  await encodedFile.move(getPhotoFile(photoPath));
  deleteIfPresent(new File(imageUri));
  return photoPath;
}

export function getPhotoUri(photoPath) {
  return getPhotoFile(photoPath).uri;
}

/** Returns the bytes of a stored photo as base64, or null when the file does not exist. */
export async function readPhotoBase64(photoPath) {
  const file = getPhotoFile(photoPath);
  return file.exists ? file.base64() : null;
}

export function deletePhotos(photoPaths) {
  for (const photoPath of photoPaths) deleteIfPresent(getPhotoFile(photoPath));
}

export function deleteUserPhotos(uid) {
  deleteIfPresent(new Directory(Paths.document, getUserDirectoryPath(uid)));
}
