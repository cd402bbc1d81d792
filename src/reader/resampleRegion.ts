import type { GrayscaleFrame } from '@/services/types';

import { clampValue } from './arithmetic';
import { INPUT_HEIGHT, INPUT_WIDTH } from './networkFormat';
import type { Plane } from './plane';
import type { Region } from './region';

/** Each output pixel is the mean of a square grid of samples with this many on a side. */
const SAMPLES_PER_AXIS = 3;

/** Scales `region` to the input size. Rows above or below the frame repeat its nearest row. */
export function resampleRegion({ width, height, pixels }: GrayscaleFrame, region: Region): Plane {
  const sampleColumnCount = INPUT_WIDTH * SAMPLES_PER_AXIS;
  const stepX = region.width / sampleColumnCount;
  const stepY = region.height / (INPUT_HEIGHT * SAMPLES_PER_AXIS);
  const sampleWeight = 1 / SAMPLES_PER_AXIS ** 2;
  const values = new Float32Array(INPUT_WIDTH * INPUT_HEIGHT);

  for (let sampleColumn = 0; sampleColumn < sampleColumnCount; sampleColumn++) {
    const outputX = Math.floor(sampleColumn / SAMPLES_PER_AXIS);
    const offsetX = (sampleColumn + 0.5) * stepX;
    const frameX = Math.floor(region.left + offsetX);
    let frameY = region.top + region.slope * offsetX + stepY / 2;
    for (let outputY = 0; outputY < INPUT_HEIGHT; outputY++) {
      let sum = 0;
      for (let sampleRow = 0; sampleRow < SAMPLES_PER_AXIS; sampleRow++) {
        sum += pixels[Math.floor(clampValue(frameY, 0, height - 1)) * width + frameX]!;
        frameY += stepY;
      }
      values[outputY * INPUT_WIDTH + outputX]! += sum * sampleWeight;
    }
  }
  return { width: INPUT_WIDTH, height: INPUT_HEIGHT, values };
}
