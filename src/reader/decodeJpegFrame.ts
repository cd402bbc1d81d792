import { decode } from 'jpeg-js';

import type { GrayscaleFrame } from '@/services/types';

const BYTES_PER_PIXEL = 3;

/** Decodes the luma of a JPEG. Throws if `jpegBytes` is not a JPEG. */
export function decodeJpegFrame(jpegBytes: Uint8Array): GrayscaleFrame {
  const { width, height, data } = decode(jpegBytes, {
    // Hermes has no Buffer.
    useTArray: true,
    formatAsRGBA: false,
    // Leaves the pixels as YCbCr, whose first byte is luma.
    colorTransform: false,
  });
  const pixelCount = width * height;
  const pixels = new Uint8Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) pixels[index] = data[index * BYTES_PER_PIXEL]!;
  return { width, height, pixels };
}
