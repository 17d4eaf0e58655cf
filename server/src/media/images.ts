import { MAX_PHOTO_PIXELS } from '@waypact/core';
import PQueue from 'p-queue';
import sharp from 'sharp';

import { ApiError } from '../errors';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_QUALITY = 82;

// Bounds memory, and leaves libuv threads for DNS, files, routing and tiles.
const encodingQueue = new PQueue({ concurrency: 1 });

function rejectImage(): never {
  throw new ApiError(
    'photo_invalid',
    `file is not a complete image in one of the formats ${ACCEPTED_FORMATS.join(', ')}`,
  );
}

/** Re-encodes an upload as a JPEG of at most `sizePx` per side, upright and without metadata. `cover` crops a square. */
export async function encodeJpeg(input: Buffer, sizePx: number, fit: 'inside' | 'cover'): Promise<Buffer> {
  if (input.length === 0) rejectImage();
  const { format, width, height } = await sharp(input, { limitInputPixels: false }).metadata().catch(rejectImage);
  if (!ACCEPTED_FORMATS.includes(format)) rejectImage();
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError('payload_too_large', `pixelCount=${width * height} exceeds maxPixelCount=${MAX_PHOTO_PIXELS}`);
  }
  return encodingQueue.add(() =>
    sharp(input, { failOn: 'error' })
      .autoOrient()
      .resize(sizePx, sizePx, { fit, withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer()
      .catch(rejectImage),
  );
}
