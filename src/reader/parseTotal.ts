import type { RecognizedTotal } from '@/services/types';

import { DECIMAL_MARK } from './networkFormat';
import type { RowPoint } from './region';
import type { Reading } from './selectReading';

const MIN_CONFIDENCE = 0.7;

/** Three or more digits, or two around a decimal mark. Anything shorter is usually print. */
const TOTAL_PATTERN = /^(\d{3,}|\d+\.\d+)$/;

// The network reports an edge that passes through a digit, but it cannot see one that passes
// between two digits. These clearances, in digit heights from the centre of the outermost digit
// to the edge of the frame, reject most such frames.
const MIN_LEFT_CLEARANCE = 0.38;
/** A 1 lights only the right side of its cell, so its centre is already clear of the segments. */
const MIN_LEFT_CLEARANCE_OF_ONE = 0;
/** Applies below MIN_USUAL_DECIMAL_COUNT, where the number has probably lost its last digits. */
const MIN_RIGHT_CLEARANCE = 0.55;
const MIN_USUAL_DECIMAL_COUNT = 2;

/**
 * Returns null unless `reading` is a complete number, read with enough confidence. `rowPoints`
 * locate its symbols from left to right.
 */
export function parseTotal(
  reading: Reading,
  rowPoints: RowPoint[],
  frameWidth: number,
): RecognizedTotal | null {
  const { text, confidence, isTruncated } = reading;
  const firstPoint = rowPoints[0];
  const lastPoint = rowPoints[rowPoints.length - 1];
  if (confidence < MIN_CONFIDENCE || !TOTAL_PATTERN.test(text) || !firstPoint || !lastPoint)
    return null;

  const decimalCount = text.split(DECIMAL_MARK)[1]?.length ?? 0;
  const minLeftClearance = text.startsWith('1') ? MIN_LEFT_CLEARANCE_OF_ONE : MIN_LEFT_CLEARANCE;
  const minRightClearance = decimalCount < MIN_USUAL_DECIMAL_COUNT ? MIN_RIGHT_CLEARANCE : 0;
  if (firstPoint.x < minLeftClearance * firstPoint.digitHeight) return null;
  if (frameWidth - lastPoint.x < minRightClearance * lastPoint.digitHeight) return null;

  return { value: Number(text), decimalCount, confidence, isTruncated };
}
