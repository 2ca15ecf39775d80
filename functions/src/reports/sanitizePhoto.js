import { createRefusal } from '../core/refusals.js';
import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX } from '../domain/reports.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_QUALITY = 80;
/** Bounds the decoder's memory: a small file can declare huge dimensions. */
const MAX_INPUT_PIXEL_COUNT = 4096 * 4096;

function createInvalidPhotoRefusal(message) {
  return createRefusal('invalid-argument', 'invalid_photo', message);
}

function assertPhotoSize(bytes) {
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw createInvalidPhotoRefusal(`A photo must have at most ${MAX_PHOTO_BYTES} bytes, received ${bytes.length}`);
  }
}

/** Encodes an uploaded JPEG again: upright, within the size limits, and without EXIF, XMP or appended data. */
export async function sanitizePhoto(bytes) {
  assertPhotoSize(bytes);
  // The signature check keeps untrusted input away from sharp's other decoders.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw createInvalidPhotoRefusal('photoBase64 must encode a JPEG');
  }

  const { default: sharp } = await import('sharp');
  const sanitizedBytes = await sharp(bytes, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXEL_COUNT })
    .resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch((error) => {
      throw createInvalidPhotoRefusal(`photoBase64 cannot be decoded: ${error.message}`);
    });
  assertPhotoSize(sanitizedBytes);
  return sanitizedBytes;
}
