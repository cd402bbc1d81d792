import { applyBoxBlur, type Plane } from '@/reader/plane';
import type { GrayscaleFrame } from '@/services/types';

import { createRandom, type Random } from './random';
import { MAX_LUMA } from './surface';

export type CameraSettings = {
  gain: number;
  /** As a ratio of the frame height. */
  blurRadius: number;
  /** 1 gives the blurred image, 0 the original, and a negative weight sharpens. */
  blurWeight: number;
  /** The largest error that noise adds to a gray level. */
  noiseAmplitude: number;
};

/** Frames read this table from a random offset, which is faster than sampling every pixel. */
const NOISE_TABLE_LENGTH = 2 ** 16;
const noiseRandom = createRandom(0);
const NOISE_TABLE = new Float32Array(NOISE_TABLE_LENGTH).map(() =>
  noiseRandom.sampleUniform(-1, 1),
);

/**
 * `highlightLevel` is the gray level that the exposure keeps at about white or below. Noise is
 * limited relative to `contrast`, so that it does not erase the digits.
 */
export function sampleCameraSettings(
  random: Random,
  highlightLevel: number,
  contrast: number,
): CameraSettings {
  const maxGain = random.sampleUniform(0.85, 1.15) / highlightLevel;
  const gain = Math.min(random.sampleLogUniform(0.65, 1.5), maxGain);
  const isSharpened = random.sampleBoolean(0.35);
  return {
    gain,
    blurRadius: random.sampleLogUniform(0.006, 0.022),
    blurWeight: isSharpened ? random.sampleUniform(-0.8, 0) : random.sampleUniform(0.3, 1),
    noiseAmplitude: Math.min(random.sampleLogUniform(0.004, 0.08), (gain * contrast) / 2),
  };
}

export function captureFrame(
  random: Random,
  image: Plane,
  settings: CameraSettings,
): GrayscaleFrame {
  const { width, height, values } = image;
  const { gain, blurRadius, blurWeight, noiseAmplitude } = settings;
  const blurredValues = applyBoxBlur(image, Math.round(height * blurRadius)).values;
  const noiseOffset = random.sampleInteger(0, NOISE_TABLE_LENGTH);
  const pixels = new Uint8ClampedArray(values.length);
  for (let index = 0; index < values.length; index++) {
    const level = values[index]! * (1 - blurWeight) + blurredValues[index]! * blurWeight;
    const noise = noiseAmplitude * NOISE_TABLE[(noiseOffset + index) % NOISE_TABLE_LENGTH]!;
    pixels[index] = MAX_LUMA * (gain * level + noise);
  }
  return { width, height, pixels: new Uint8Array(pixels.buffer) };
}
