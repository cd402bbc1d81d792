import { encode } from 'jpeg-js';

import type { GrayscaleFrame } from '@/services/types';

/** Encodes `frame` as a color JPEG. `tint` scales its red, green and blue. */
export function encodeJpeg(
  { width, height, pixels }: GrayscaleFrame,
  tint = [1, 1, 1],
): Uint8Array {
  const rgba = [...pixels].flatMap((luma) => [...tint.map((factor) => factor * luma), 255]);
  return encode({ width, height, data: Uint8Array.from(rgba) }, 80).data;
}
