import { INPUT_CHANNEL_COUNT, type Tensor } from './networkFormat';
import { applyBoxBlur, type Plane } from './plane';

/** Every normalized value is strictly between -INPUT_LIMIT and INPUT_LIMIT. */
export const INPUT_LIMIT = 4;

/** Added before the logarithm, so that noise near black is not amplified without bound. */
const LUMA_OFFSET = 12;

const LOCAL_LEVEL_RADIUS = 3;
const LOCAL_SPREAD_RADIUS = 5;

/** A deviation of `spreadFactor * spread + noiseFloor` in log luma maps to half of INPUT_LIMIT. */
type Compression = { spreadFactor: number; noiseFloor: number };
const LOCAL_COMPRESSION: Compression = { spreadFactor: 2, noiseFloor: 0.0125 };
const GLOBAL_COMPRESSION: Compression = { spreadFactor: 3, noiseFloor: 0.03 };

/**
 * Converts luma to two channels that barely depend on exposure. Local contrast keeps a faint
 * segment visible under a reflection. Relative level tells a lit segment from an unlit one, and
 * the display from its bezel.
 */
export function normalizeInput({ width, height, values: luma }: Plane): Tensor {
  const pixelCount = width * height;
  const logLuma = new Float32Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    logLuma[index] = Math.log(luma[index]! + LUMA_OFFSET);
  }

  const localLevels = applyBoxBlur({ width, height, values: logLuma }, LOCAL_LEVEL_RADIUS).values;
  const globalLevel = calculateCentralMean({ width, height, values: logLuma });
  const localMagnitudes = new Float32Array(pixelCount);
  const globalMagnitudes = new Float32Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    localMagnitudes[index] = Math.abs(logLuma[index]! - localLevels[index]!);
    globalMagnitudes[index] = Math.abs(logLuma[index]! - globalLevel);
  }

  const localSpreads = applyBoxBlur(
    { width, height, values: localMagnitudes },
    LOCAL_SPREAD_RADIUS,
  ).values;
  const globalSpread = calculateCentralMean({ width, height, values: globalMagnitudes });
  const values = new Float32Array(pixelCount * INPUT_CHANNEL_COUNT);
  for (let index = 0; index < pixelCount; index++) {
    const localDeviation = logLuma[index]! - localLevels[index]!;
    const globalDeviation = logLuma[index]! - globalLevel;
    const offset = index * INPUT_CHANNEL_COUNT;
    values[offset] = compressDeviation(localDeviation, localSpreads[index]!, LOCAL_COMPRESSION);
    values[offset + 1] = compressDeviation(globalDeviation, globalSpread, GLOBAL_COMPRESSION);
  }
  return { width, height, channelCount: INPUT_CHANNEL_COUNT, values };
}

/** Averages the middle half of each axis, which is mostly display and not bezel. */
function calculateCentralMean({ width, height, values }: Plane): number {
  const marginX = Math.floor(width / 4);
  const marginY = Math.floor(height / 4);
  let sum = 0;
  for (let y = marginY; y < height - marginY; y++) {
    for (let x = marginX; x < width - marginX; x++) sum += values[y * width + x]!;
  }
  return sum / ((width - 2 * marginX) * (height - 2 * marginY));
}

function compressDeviation(deviation: number, spread: number, compression: Compression): number {
  const scale = compression.spreadFactor * spread + compression.noiseFloor;
  return (INPUT_LIMIT * deviation) / (Math.abs(deviation) + scale);
}
