import * as fc from 'fast-check';

import { createTotalReader } from '@/reader/createTotalReader';

import { cropColumns } from '../../bench/reader/cutCases';
import { createRandom } from '../../tools/display-renderer/random';
import { APP_FRAME_SIZE, renderDisplay } from '../../tools/display-renderer/renderDisplay';
import { renderNegative } from '../../tools/display-renderer/renderNegative';

const reader = createTotalReader();

describe('a legible display', () => {
  test.each([
    { text: '0.000', value: 0, decimalCount: 3 },
    { text: '4.710', value: 4.71, decimalCount: 3 },
    { text: '11.111', value: 11.111, decimalCount: 3 },
    { text: '235.689', value: 235.689, decimalCount: 3 },
    { text: '18.42', value: 18.42, decimalCount: 2 },
    { text: '001024.4', value: 1024.4, decimalCount: 1 },
    { text: '208863', value: 208863, decimalCount: 0 },
  ])('reads $text', async ({ text, ...expectedTotal }) => {
    expect(await reader.read(renderDisplay(text, { height: 120 }))).toMatchObject(expectedTotal);
  });

  test('reads light digits on a dark window', async () => {
    const frame = renderDisplay('4.710');
    const invertedFrame = { ...frame, pixels: frame.pixels.map((luma) => 255 - luma) };

    expect(await reader.read(invertedFrame)).toMatchObject({ value: 4.71 });
  });

  test('reads an underexposed frame', async () => {
    const frame = renderDisplay('4.710');
    const darkFrame = { ...frame, pixels: frame.pixels.map((luma) => luma / 10) };

    expect(await reader.read(darkFrame)).toMatchObject({ value: 4.71 });
  });

  test('reads any volume with any segment shape', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(99_999), fc.nat(), async (milligallons, seed) => {
        const total = await reader.read(renderDisplay((milligallons / 1000).toFixed(3), { seed }));

        expect(total?.value).toBe(milligallons / 1000);
      }),
      { seed: 1, numRuns: 10 },
    );
  });

  test('keeps overlapping reads independent', async () => {
    const totals = await Promise.all(
      ['1.250', '9.876'].map((text) => reader.read(renderDisplay(text))),
    );

    expect(totals).toMatchObject([{ value: 1.25 }, { value: 9.876 }]);
  });

  test('lets a timer fire during a read', async () => {
    const frame = renderDisplay('4.710');
    await reader.read(frame);
    const handleTimeout = jest.fn();

    setTimeout(handleTimeout, 0);
    await reader.read(frame);

    expect(handleTimeout).toHaveBeenCalled();
  });
});

test('reads a running dispenser to the tenth', async () => {
  const earlierFrame = renderDisplay('4.712');
  const laterFrame = renderDisplay('4.745');
  const pixels = earlierFrame.pixels.map((luma, index) => (luma + laterFrame.pixels[index]!) / 2);

  const total = await reader.read({ ...earlierFrame, pixels });

  expect(total).toMatchObject({ value: 4.7, decimalCount: 3, isTruncated: true });
});

describe('a frame without a complete number', () => {
  test.each([
    { name: 'an empty frame', width: 0, height: 0, pixelCount: 0 },
    { name: 'a tiny frame', width: 3, height: 2, pixelCount: 6 },
    { name: 'a negative size', width: -480, height: -137, pixelCount: 65_760 },
    { name: 'a fractional size', width: 480.5, height: 100, pixelCount: 48_050 },
    { name: 'a size that is not a number', width: NaN, height: 137, pixelCount: 0 },
  ])('returns null for $name', async ({ width, height, pixelCount }) => {
    expect(await reader.read({ width, height, pixels: new Uint8Array(pixelCount) })).toBeNull();
  });

  test.each([136, 138])(
    'returns null when 137 rows of pixels are declared as %i',
    async (height) => {
      expect(await reader.read({ ...renderDisplay('4.710'), height })).toBeNull();
    },
  );

  test.each([0, 128, 255])('returns null for a uniform frame of luma %i', async (luma) => {
    const pixels = new Uint8Array(480 * 137).fill(luma);

    expect(await reader.read({ width: 480, height: 137, pixels })).toBeNull();
  });

  test.each([1, 2, 3, 4, 5])('returns null for print or a keypad (seed %i)', async (seed) => {
    expect(await reader.read(renderNegative(createRandom(seed), APP_FRAME_SIZE))).toBeNull();
  });

  test.each([
    { edge: 'left', startX: 70, endX: 480 },
    { edge: 'right', startX: 0, endX: 415 },
  ])('returns null when the $edge edge cuts a digit', async ({ startX, endX }) => {
    expect(await reader.read(cropColumns(renderDisplay('834.560'), startX, endX))).toBeNull();
  });
});
