import sharp from 'sharp';

const CAMERA_EXIF = {
  IFD0: { Make: 'Test Camera Maker', Model: 'Test Phone' },
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '33/1 18/1 55/1', GPSLongitudeRef: 'E', GPSLongitude: '44/1 21/1 58/1' },
};
const CAMERA_XMP = '<x:xmpmeta xmlns:x="adobe:ns:meta/" x:xmptk="Test Camera Maker"></x:xmpmeta>';

/** Encodes a JPEG of one colour. `hasMetadata` adds the GPS, camera and XMP tags of a phone's photo. */
export function encodeTestJpeg({ width = 64, height = 48, color = '#64748b', orientation, hasMetadata = false }) {
  const image = sharp({ create: { width, height, channels: 3, background: color } });
  if (orientation) image.withMetadata({ orientation });
  if (hasMetadata) image.withExif(CAMERA_EXIF).withXmp(CAMERA_XMP);
  return image.jpeg().toBuffer();
}

export function readImageMetadata(bytes) {
  return sharp(Buffer.from(bytes)).metadata();
}

/** Decodes an image and encodes it again at `size`, without metadata, as expo-image-manipulator does. */
export function resizeImage(bytes, { width, height }) {
  return sharp(Buffer.from(bytes)).autoOrient().resize(width, height).jpeg().toBuffer({ resolveWithObject: true });
}
