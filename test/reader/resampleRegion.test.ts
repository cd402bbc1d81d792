import { INPUT_WIDTH } from '@/reader/networkFormat';
import { createFrameRegion } from '@/reader/region';
import { resampleRegion } from '@/reader/resampleRegion';

/** Three times the input size. */
function createFrame(getLuma: (x: number, y: number) => number) {
  const pixels = new Uint8Array(432 * 120).map((_, index) =>
    getLuma(index % 432, Math.floor(index / 432)),
  );
  return { width: 432, height: 120, pixels };
}

test('averages the frame pixels under each output pixel', () => {
  const frame = createFrame((x, y) => (x === 4 && y === 1 ? 90 : 0));

  const { values } = resampleRegion(frame, createFrameRegion(frame));

  expect([...values.subarray(0, 3)]).toEqual([0, 10, 0]);
});

test('moves down the frame along a sloped region', () => {
  const frame = createFrame((_, y) => (y < 20 ? 0 : 90));

  const { values } = resampleRegion(frame, { ...createFrameRegion(frame), slope: 0.1 });

  expect([values[0], values[INPUT_WIDTH - 1]]).toEqual([0, 90]);
});

test('repeats the nearest row outside the frame', () => {
  const frame = createFrame((_, y) => (y < 60 ? 18 : 90));

  const { values } = resampleRegion(frame, { ...createFrameRegion(frame), top: -60, height: 240 });

  expect([values[0], values.at(-1)]).toEqual([18, 90]);
});
