import type { GrayscaleFrame } from '@/services/types';

import { calculateMean, clampValue } from './arithmetic';

/** The parallelogram of a frame that one pass reads, in pixels. Its sides are vertical. */
export type Region = {
  left: number;
  /** The y coordinate of the top left corner. */
  top: number;
  width: number;
  height: number;
  /** The change in y per unit of x along the top and bottom edges. */
  slope: number;
};

/** A point on the center line of a row of digits and the digit height there, in frame pixels. */
export type RowPoint = { x: number; y: number; digitHeight: number };

/** In digit heights. The margin has room for a digit that the previous pass missed. */
const ROW_MARGIN = 1.4;
const MIN_ROW_REGION_WIDTH = 4;

export function createFrameRegion({ width, height }: GrayscaleFrame): Region {
  return { left: 0, top: 0, width, height, slope: 0 };
}

/**
 * Returns the region in which the row through `rowPoints` is level and centered, and its digits
 * take up `digitHeightRatio` of the height. The region never extends past the left or right edge
 * of the frame, so a digit that the frame cuts is also cut in the region.
 */
export function fitRowRegion(
  frame: GrayscaleFrame,
  rowPoints: RowPoint[],
  digitHeightRatio: number,
): Region {
  const digitHeight = calculateMean(rowPoints.map((point) => point.digitHeight));
  const firstX = Math.min(...rowPoints.map(({ x }) => x));
  const lastX = Math.max(...rowPoints.map(({ x }) => x));
  const paddedWidth = lastX - firstX + 2 * ROW_MARGIN * digitHeight;
  const width = Math.min(Math.max(paddedWidth, MIN_ROW_REGION_WIDTH * digitHeight), frame.width);
  const height = digitHeight / digitHeightRatio;
  const left = clampValue((firstX + lastX - width) / 2, 0, frame.width - width);
  const { slope, intercept } = fitLine(rowPoints);
  return { left, top: intercept + slope * left - height / 2, width, height, slope };
}

/** Ordinary least squares. A single point gives a level line. */
function fitLine(points: RowPoint[]): { slope: number; intercept: number } {
  const meanX = calculateMean(points.map(({ x }) => x));
  const meanY = calculateMean(points.map(({ y }) => y));
  const variance = calculateMean(points.map(({ x }) => (x - meanX) ** 2));
  const covariance = calculateMean(points.map(({ x, y }) => (x - meanX) * (y - meanY)));
  const slope = variance > 0 ? covariance / variance : 0;
  return { slope, intercept: meanY - slope * meanX };
}
