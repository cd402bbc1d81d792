import type { RecognizedTotal } from '@/services/types';

import { DECIMAL_MARK } from './networkFormat';
import type { RowPoint } from './region';
import type { Reading } from './selectReading';

/** docs/reader.md lists the exact and wrong rates at other thresholds. */
const MIN_CONFIDENCE = 0.65;

/** Three or more digits, or two around a decimal mark. Anything shorter is usually print. */
const TOTAL_PATTERN = /^(\d{3,}|\d+\.\d+)$/;

// The network reports an edge that passes through a digit, but it cannot see one that passes
// between two digits. These clearances, in digit heights from the center of the outermost digit
// to the edge of the frame, reject most such frames.
const MIN_LEFT_CLEARANCE = 0.38;
/** A 1 lights only the right side of its cell, so its center is already clear of the segments. */
const MIN_LEFT_CLEARANCE_OF_ONE = 0;
const MIN_RIGHT_CLEARANCE = 0.27;
/** A number with fewer decimals than usual that ends near the edge has probably lost the rest. */
const MIN_RIGHT_CLEARANCE_OF_FEW_DECIMALS = 0.55;
const MIN_USUAL_DECIMAL_COUNT = 2;

/**
 * Returns null unless `reading` is a complete number, read with enough confidence. `rowPoints`
 * locate its symbols.
 */
export function parseTotal(
  reading: Reading,
  rowPoints: RowPoint[],
  frameWidth: number,
): RecognizedTotal | null {
  const { text, confidence, isTruncated } = reading;
  if (confidence < MIN_CONFIDENCE) return null;
  if (!TOTAL_PATTERN.test(text) || !isClearOfEdges(text, rowPoints, frameWidth)) return null;
  return { value: Number(text), decimalCount: countDecimals(text), confidence, isTruncated };
}

function isClearOfEdges(text: string, rowPoints: RowPoint[], frameWidth: number): boolean {
  const hasFewDecimals = countDecimals(text) < MIN_USUAL_DECIMAL_COUNT;
  const leftClearance = text.startsWith('1') ? MIN_LEFT_CLEARANCE_OF_ONE : MIN_LEFT_CLEARANCE;
  const rightClearance = hasFewDecimals ? MIN_RIGHT_CLEARANCE_OF_FEW_DECIMALS : MIN_RIGHT_CLEARANCE;
  return rowPoints.every(
    ({ x, digitHeight }) =>
      x >= leftClearance * digitHeight && frameWidth - x >= rightClearance * digitHeight,
  );
}

function countDecimals(text: string): number {
  return text.split(DECIMAL_MARK)[1]?.length ?? 0;
}
