import { clampValue } from '@/reader/arithmetic';
import { COLUMN_COUNT, SYMBOLS } from '@/reader/networkFormat';
import { INPUT_LIMIT, normalizeInput } from '@/reader/normalizeInput';
import { createFrameRegion, fitRowRegion, type Region } from '@/reader/region';
import { resampleRegion } from '@/reader/resampleRegion';

import { renderTrainingFrame } from './trainingFrames';
import type { SymbolLabel } from '../display-renderer/labelRow';
import { createRandom, type Random } from '../display-renderer/random';
import type { LabeledFrame } from '../display-renderer/renderScene';

export type TrainingSample = {
  /** The normalized input multiplied by INPUT_SCALE. */
  input: Int8Array;
  /** For each column: class index, row center and log digit height. All 0 where it is blank. */
  target: Float32Array;
};

const MAX_INT8 = 127;
export const INPUT_SCALE = MAX_INT8 / INPUT_LIMIT;
export const TARGET_FIELD_COUNT = 3;

/** Renders one frame and returns it as the first pass sees it and as a later pass does. */
export function createTrainingSamples(seed: number): TrainingSample[] {
  const random = createRandom(seed);
  const { frame, labels } = renderTrainingFrame(random);
  const regions = [createFrameRegion(frame)];
  if (labels.length > 0) regions.push(sampleRowRegion(random, { frame, labels }));
  return regions.map((region) => {
    const { values } = normalizeInput(resampleRegion(frame, region));
    return {
      input: new Int8Array(values.map((value) => Math.round(value * INPUT_SCALE))),
      target: encodeTarget(labels, region),
    };
  });
}

/** Fits the row with errors like those of a previous pass. */
function sampleRowRegion(random: Random, { frame, labels }: LabeledFrame): Region {
  const rowPoints = labels.map(({ x, y, digitHeight }) => ({
    x: x + digitHeight * random.sampleNormal(0.15),
    y: y + digitHeight * random.sampleNormal(0.04),
    digitHeight,
  }));
  const digitHeightRatio = random.sampleUniform(0.6, 0.84);
  return fitRowRegion(frame, rowPoints, digitHeightRatio);
}

/** Assigns each label to the column at its center, or to the nearest one that keeps the order. */
function encodeTarget(labels: SymbolLabel[], region: Region): Float32Array {
  const target = new Float32Array(COLUMN_COUNT * TARGET_FIELD_COUNT);
  let columnIndex = -1;
  labels.forEach(({ symbol, x, y, digitHeight }, labelIndex) => {
    const offsetX = x - region.left;
    const centerColumnIndex = Math.floor((COLUMN_COUNT * offsetX) / region.width);
    const maxColumnIndex = COLUMN_COUNT - (labels.length - labelIndex);
    columnIndex = clampValue(centerColumnIndex, columnIndex + 1, maxColumnIndex);
    const rowCenter = (y - region.top - region.slope * offsetX) / region.height;
    const logDigitHeight = Math.log(digitHeight / region.height);
    target.set(
      [SYMBOLS.indexOf(symbol), rowCenter, logDigitHeight],
      columnIndex * TARGET_FIELD_COUNT,
    );
  });
  return target;
}
