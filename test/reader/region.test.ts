import { fitRowRegion } from '@/reader/region';

const FRAME = { width: 480, height: 137, pixels: new Uint8Array(480 * 137) };

function fitRegion(...points: [x: number, y: number][]) {
  return fitRowRegion(
    FRAME,
    points.map(([x, y]) => ({ x, y, digitHeight: 50 })),
    0.5,
  );
}

test('centers a level row with a margin on each side', () => {
  expect(fitRegion([200, 70], [300, 70])).toEqual({
    left: 130,
    top: 20,
    width: 240,
    height: 100,
    slope: 0,
  });
});

test('follows the slope of a tilted row', () => {
  expect(fitRegion([200, 60], [300, 85])).toMatchObject({ slope: 0.25, top: -7.5 });
});

test('stops at the left edge of the frame', () => {
  expect(fitRegion([10, 70], [110, 70])).toMatchObject({ left: 0, width: 240 });
});

test('stops at the right edge of the frame', () => {
  expect(fitRegion([370, 70], [470, 70])).toMatchObject({ left: 240, width: 240 });
});

test('treats a single point as a level row', () => {
  expect(fitRegion([240, 70])).toMatchObject({ slope: 0, width: 200 });
});
