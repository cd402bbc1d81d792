import { CHANGING_DIGIT, CUT_DIGIT, DECIMAL_MARK } from '@/reader/networkFormat';
import type { RowPoint } from '@/reader/region';

import { calculateBounds, type Polygon, type Projection, type Size } from './geometry';
import type { Row } from './rowLayout';

export type SymbolLabel = RowPoint & { symbol: string };

/** In strokes. A digit that loses less than this still shows part of each of its segments. */
const MAX_LEGIBLE_OVERFLOW = 0.5;
/** In digit heights. A symbol that shows less than this gets no label. */
const MIN_VISIBLE_EXTENT = 0.02;

/** Lists the symbols of `row` that are in the frame, from left to right. */
export function labelRow(
  row: Row,
  changingDigitCount: number,
  frameSize: Size,
  project: Projection,
): SymbolLabel[] {
  return row.cells.flatMap((cell, cellIndex) => {
    if (cell.digit === null) return [];
    const [x, y] = project([cell.centerX, 0.5]);
    const digitHeight = project([cell.centerX, 1])[1] - project([cell.centerX, 0])[1];
    const labels: SymbolLabel[] = [];

    const digit = measureVisibility(cell.getDigitPolygons(cell.digit), frameSize, project);
    if (digit.visibleExtent > MIN_VISIBLE_EXTENT * digitHeight) {
      const isCut = digit.overflow > MAX_LEGIBLE_OVERFLOW * row.style.verticalStroke * digitHeight;
      const isChanging = cellIndex >= row.cells.length - changingDigitCount;
      const uncutSymbol = isChanging ? CHANGING_DIGIT : String(cell.digit);
      labels.push({ symbol: isCut ? CUT_DIGIT : uncutSymbol, x, y, digitHeight });
    }

    const mark = measureVisibility(cell.markPolygons, frameSize, project);
    if (cell.hasDecimalMark && mark.visibleExtent > MIN_VISIBLE_EXTENT * digitHeight) {
      labels.push({ symbol: DECIMAL_MARK, x: mark.centerX, y, digitHeight });
    }
    return labels;
  });
}

/** Measures in pixels how far `polygons` reach into the frame and how far out of it. */
function measureVisibility(polygons: Polygon[], { width, height }: Size, project: Projection) {
  const { left, top, right, bottom } = calculateBounds(polygons.flat().map(project));
  return {
    centerX: (left + right) / 2,
    visibleExtent: Math.min(right, bottom, width - left, height - top),
    overflow: Math.max(-left, -top, right - width, bottom - height),
  };
}
