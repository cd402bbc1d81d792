import { decodeJpegFrame } from '@/reader/decodeJpegFrame';

import { encodeJpeg } from './encodeJpeg';

test('returns one luma byte for each pixel of a color JPEG', () => {
  const redJpeg = encodeJpeg(
    { width: 12, height: 5, pixels: new Uint8Array(60).fill(255) },
    [1, 0, 0],
  );

  expect(decodeJpegFrame(redJpeg)).toEqual({
    width: 12,
    height: 5,
    pixels: new Uint8Array(60).fill(76),
  });
});

test('throws for bytes that are not a JPEG', () => {
  expect(() => decodeJpegFrame(Uint8Array.of(1, 2, 3))).toThrow('SOI not found');
});
