import type { Random } from './random';

/** Gray levels run from 0 (black) to 1 (white), before lighting and exposure. */
export type Palette = {
  segmentLevel: number;
  windowLevel: number;
  bezelLevel: number;
  /** The contrast of an unlit segment as a ratio of that of a lit one. */
  unlitOpacity: number;
};

export function samplePalette(random: Random): Palette {
  const hasLightDigits = random.sampleBoolean(0.2);
  return hasLightDigits ? sampleLightOnDarkPalette(random) : sampleDarkOnLightPalette(random);
}

function sampleDarkOnLightPalette(random: Random): Palette {
  const isInShade = random.sampleBoolean(0.3);
  const windowLevel = isInShade ? random.sampleUniform(0.07, 0.3) : random.sampleUniform(0.3, 1);
  const contrast = random.sampleUniform(isInShade ? 0.25 : 0.12, 0.92);
  return {
    segmentLevel: windowLevel * (1 - contrast),
    windowLevel,
    bezelLevel: random.sampleUniform(0.02, 0.95),
    unlitOpacity: random.sampleBoolean(0.22) ? random.sampleLogUniform(0.03, 0.2) : 0,
  };
}

function sampleLightOnDarkPalette(random: Random): Palette {
  const segmentLevel = random.sampleUniform(0.25, 1);
  const contrast = random.sampleUniform(0.35, 1);
  return {
    segmentLevel,
    windowLevel: segmentLevel * (1 - contrast),
    bezelLevel: random.sampleLogUniform(0.03, 0.9),
    unlitOpacity: random.sampleBoolean(0.45) ? random.sampleLogUniform(0.05, 0.4) : 0,
  };
}

/** Returns a level at which print is legible on `backgroundLevel`. */
export function sampleInkLevel(random: Random, backgroundLevel: number): number {
  const contrast = random.sampleUniform(0.25, 0.8);
  return backgroundLevel > 0.5 ? backgroundLevel - contrast : backgroundLevel + contrast;
}
