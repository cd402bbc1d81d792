import type { GrayscaleFrame, RecognizedTotal, TotalReader } from '@/services/types';

import { decodeTexts, type TextProbabilities } from './decodeTexts';
import { type Layer, loadLayers } from './loadLayers';
import { DECIMAL_MARK } from './networkFormat';
import { parseTotal } from './parseTotal';
import { findRowPoints, predictColumns } from './predictColumns';
import { createFrameRegion, fitRowRegion } from './region';
import { type Reading, selectReading } from './selectReading';
import { yieldToEventLoop } from './yieldToEventLoop';

const MIN_FRAME_WIDTH = 48;
const MIN_FRAME_HEIGHT = 16;

/** The zoom of each pass after the first, as the ratio of digit height to input height. */
const DIGIT_HEIGHT_RATIOS = [0.72, 0.64, 0.8];
/** A reading with this confidence needs no further pass. */
const CONCLUSIVE_CONFIDENCE = 0.96;

/** Creates the seven-segment display reader. Its weights are decoded on the first read. */
export function createTotalReader(): TotalReader {
  let layers: Promise<Layer[]> | undefined;
  return {
    async read(frame) {
      if (!isValidFrame(frame)) return null;
      layers ??= loadLayers();
      return readTotal(await layers, frame);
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
    await yieldToEventLoop();
    const columns = await predictColumns(layers, frame, region);
    passes.push(decodeTexts(columns.map(({ probabilities }) => probabilities)));
    const reading = selectReading(passes);
    const rowPoints = findRowPoints(columns);

    const nextDigitHeightRatio = DIGIT_HEIGHT_RATIOS[passIndex];
    if (isConclusive(reading, passIndex) || rowPoints.length === 0 || !nextDigitHeightRatio) {
      return parseTotal(reading, rowPoints, frame.width);
    }
    region = fitRowRegion(frame, rowPoints, nextDigitHeightRatio);
  }
}

/** The first pass can miss a tiny decimal mark, so a text without one always gets a zoomed pass. */
function isConclusive({ text, confidence }: Reading, passIndex: number): boolean {
  return confidence >= CONCLUSIVE_CONFIDENCE && (passIndex > 0 || text.includes(DECIMAL_MARK));
}
