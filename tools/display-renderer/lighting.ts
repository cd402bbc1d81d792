import { applyBoxBlur, type Plane } from '@/reader/plane';

import { drawShapes } from './drawClutter';
import type { Polygon, Size } from './geometry';
import type { Random } from './random';
import { createContext, formatGray, readLevels, tracePolygons } from './surface';

/**
 * Adds a scene mirrored in the glass, whose brightness is sampled relative to `digitContrast`.
 * `windowOutline` is in frame pixels.
 */
export function addReflection(
  random: Random,
  image: Plane,
  windowOutline: Polygon,
  digitContrast: number,
): void {
  const context = createContext(image, 0);
  const isBezelMatte = random.sampleBoolean(0.5);
  if (isBezelMatte) {
    tracePolygons({ context, project: (point) => point }, [windowOutline]);
    context.clip();
  }
  const skyLevel = random.sampleBoolean(0.4) ? random.sampleUniform(0, 0.7) : 0;
  context.fillStyle = formatGray(skyLevel);
  context.fillRect(0, 0, image.width, image.height);
  drawShapes(random, context);

  const blurRadius = Math.round(image.height * random.sampleLogUniform(0.005, 0.08));
  const reflection = applyBoxBlur(readLevels(context), blurRadius).values;
  const texture = createValueNoise(random, image, random.sampleLogUniform(0.05, 0.6));
  const textureDepth = random.sampleLogUniform(0.08, 0.9);
  const strength = Math.min(1.5, digitContrast * random.sampleLogUniform(0.5, 6));
  for (let index = 0; index < image.values.length; index++) {
    image.values[index]! += strength * reflection[index]! * (1 + textureDepth * texture[index]!);
  }
}

export function applyUnevenLight(random: Random, image: Plane): void {
  const variation = createValueNoise(random, image, random.sampleLogUniform(0.5, 3));
  const depth = random.sampleLogUniform(0.05, 0.6);
  for (let index = 0; index < image.values.length; index++) {
    image.values[index]! *= 1 + depth * variation[index]!;
  }
}

/** Adds the halo around bright segments: light spreads into darker pixels only. */
export function addBloom(random: Random, image: Plane): void {
  const radius = Math.ceil(image.height * random.sampleUniform(0.01, 0.05));
  const strength = random.sampleUniform(0.4, 1.6);
  const halo = applyBoxBlur(applyBoxBlur(image, radius), radius).values;
  for (let index = 0; index < image.values.length; index++) {
    image.values[index]! += strength * Math.max(0, halo[index]! - image.values[index]!);
  }
}

/** Interpolates a grid of random values from -1 to 1, `cellSizeRatio` frame heights apart. */
function createValueNoise(
  random: Random,
  { width, height }: Size,
  cellSizeRatio: number,
): Float32Array {
  const cellSize = height * cellSizeRatio;
  const gridWidth = Math.ceil(width / cellSize) + 1;
  const gridHeight = Math.ceil(height / cellSize) + 1;
  const grid = new Float32Array(gridWidth * gridHeight).map(() => random.sampleUniform(-1, 1));
  const noise = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    const gridY = Math.floor(y / cellSize);
    const fractionY = y / cellSize - gridY;
    for (let x = 0; x < width; x++) {
      const gridX = Math.floor(x / cellSize);
      const fractionX = x / cellSize - gridX;
      const upperIndex = gridY * gridWidth + gridX;
      const lowerIndex = upperIndex + gridWidth;
      const upper = interpolateValues(grid[upperIndex]!, grid[upperIndex + 1]!, fractionX);
      const lower = interpolateValues(grid[lowerIndex]!, grid[lowerIndex + 1]!, fractionX);
      noise[y * width + x] = interpolateValues(upper, lower, fractionY);
    }
  }
  return noise;
}

function interpolateValues(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
