import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PNG, type PNGWithMetadata } from 'pngjs';

const ADAPTIVE_ICON_WIDTH_DP = 108;

function readIcon(fileName: string): PNGWithMetadata {
  return PNG.sync.read(readFileSync(path.join(__dirname, '../../assets', fileName)));
}

/** Measures the smallest centered circle that contains every non-transparent pixel. */
function measureArtworkDiameterDp({ width, height, data }: PNG): number {
  let radiusPx = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const alpha = data[(y * width + x) * 4 + 3];
      if (alpha !== 0) radiusPx = Math.max(radiusPx, Math.hypot(x - width / 2, y - height / 2));
    }
  }
  return ((2 * radiusPx) / width) * ADAPTIVE_ICON_WIDTH_DP;
}

test('the App Store icon is 1024 px square with no alpha channel', () => {
  const { width, height, alpha } = readIcon('icon.png');

  expect({ width, height, alpha }).toEqual({ width: 1024, height: 1024, alpha: false });
});

test.each(['android-icon-foreground.png', 'android-icon-monochrome.png'])(
  '%s stays inside the 66 dp safe zone',
  (fileName) => {
    expect(measureArtworkDiameterDp(readIcon(fileName))).toBeLessThanOrEqual(66);
  },
);
