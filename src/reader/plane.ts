/** A single-channel floating-point image in row-major order. */
export type Plane = { width: number; height: number; values: Float32Array };

/** Replaces each value with the mean of the in-bounds values at most `radius` away on each axis. */
export function applyBoxBlur(plane: Plane, radius: number): Plane {
  return blurRowsAndTranspose(blurRowsAndTranspose(plane, radius), radius);
}

function blurRowsAndTranspose({ width, height, values }: Plane, radius: number): Plane {
  const transposedValues = new Float32Array(values.length);
  const prefixSums = new Float64Array(width + 1);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) prefixSums[x + 1] = prefixSums[x]! + values[y * width + x]!;
    for (let x = 0; x < width; x++) {
      const start = x > radius ? x - radius : 0;
      const end = x + radius < width ? x + radius + 1 : width;
      transposedValues[x * height + y] = (prefixSums[end]! - prefixSums[start]!) / (end - start);
    }
  }
  return { width: height, height: width, values: transposedValues };
}
