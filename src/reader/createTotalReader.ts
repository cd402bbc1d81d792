import type { GrayscaleFrame, RecognizedTotal, TotalReader } from '@/services/types';

import { findRowPoints, parseColumns } from './columns';
import { decodeTexts, type TextProbabilities } from './decodeTexts';
import { type Layer, loadLayers } from './loadLayers';
import { runNetwork } from './network';
import { normalizeInput } from './normalizeInput';
import { createFrameRegion, fitRowRegion } from './region';
import { resampleRegion } from './resampleRegion';
import { selectTotal } from './selectTotal';
import { yieldToEventLoop } from './yieldToEventLoop';

const MIN_FRAME_WIDTH = 48;
const MIN_FRAME_HEIGHT = 16;

/** The zoom of each pass after the first, as the ratio of digit height to input height. */
const DIGIT_HEIGHT_RATIOS = [0.72, 0.64, 0.8];
/** A total with this confidence is returned without further passes. */
const CONCLUSIVE_CONFIDENCE = 0.98;
/** A total below this confidence after the last pass is discarded. */
const MIN_CONFIDENCE = 0.8;

/** Creates the seven-segment display reader. Its weights are decoded on the first read. */
export function createTotalReader(): TotalReader {
  let layers: Layer[] | undefined;
  return {
    async read(frame) {
      if (!isValidFrame(frame)) return null;
      await yieldToEventLoop();
      layers ??= loadLayers();
      return readTotal(layers, frame);
    },
  };
}

function isValidFrame({ width, height, pixels }: GrayscaleFrame): boolean {
  const hasIntegerSize = Number.isInteger(width) && Number.isInteger(height);
  const isLargeEnough = width >= MIN_FRAME_WIDTH && height >= MIN_FRAME_HEIGHT;
  return hasIntegerSize && isLargeEnough && pixels.length === width * height;
}

/** Reads the whole frame and then, while the result is in doubt, the row that it located. */
async function readTotal(layers: Layer[], frame: GrayscaleFrame): Promise<RecognizedTotal | null> {
  const passes: TextProbabilities[] = [];
  let region = createFrameRegion(frame);
  for (let passIndex = 0; ; passIndex++) {
    const input = normalizeInput(resampleRegion(frame, region));
    const columns = parseColumns(await runNetwork(layers, input), region);
    passes.push(decodeTexts(columns.map(({ probabilities }) => probabilities)));

    const total = selectTotal(passes);
    const nextDigitHeightRatio = DIGIT_HEIGHT_RATIOS[passIndex];
    const isLastPass = nextDigitHeightRatio === undefined;
    const requiredConfidence = isLastPass ? MIN_CONFIDENCE : CONCLUSIVE_CONFIDENCE;
    if (total && total.confidence >= requiredConfidence) return total;

    const rowPoints = findRowPoints(columns);
    if (isLastPass || rowPoints.length === 0) return null;
    region = fitRowRegion(frame, rowPoints, nextDigitHeightRatio);
  }
}
