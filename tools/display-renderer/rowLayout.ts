import { type Box, calculateBounds, type Polygon, transformPolygon } from './geometry';
import { createDecimalMark, createSegments, getLitSegments, type GlyphStyle } from './glyphs';

/** One digit position of a display. */
export type Cell = {
  /** Null for a leading cell that shows nothing. */
  digit: number | null;
  hasDecimalMark: boolean;
  centerX: number;
  /** The decimal mark that follows the cell, whether or not it is lit. */
  markPolygons: Polygon[];
  getDigitPolygons: (digit: number) => Polygon[];
};

export type RowOptions = {
  blankCellCount?: number;
  /** Extra space after the decimal mark, in digit heights. */
  markSpacing?: number;
  /** The height of the digits after the decimal mark, in digit heights. */
  fractionScale?: number;
};

/** A row in panel coordinates: its first digit starts at x = 0 and spans y = 0 to 1. */
export type Row = { style: GlyphStyle; cells: Cell[]; pitch: number; litBounds: Box };

export function layOutRow(text: string, style: GlyphStyle, options: RowOptions = {}): Row {
  const { blankCellCount = 0, markSpacing = 0, fractionScale = 1 } = options;
  const [integerPart = '', fractionPart = ''] = text.split('.');
  const digits = [...integerPart, ...fractionPart].map(Number);
  const segments = createSegments(style);
  const decimalMark = createDecimalMark(style);
  const pitch = style.width + style.spacing;
  const applyShear = (polygon: Polygon): Polygon =>
    polygon.map(([x, y]) => [x + style.shear * (0.5 - y), y]);

  const cells: Cell[] = [];
  let nextLeft = -blankCellCount * pitch;
  for (let digitIndex = -blankCellCount; digitIndex < digits.length; digitIndex++) {
    const left = nextLeft;
    const scale = digitIndex < integerPart.length ? 1 : fractionScale;
    const right = left + style.width * scale;
    const hasDecimalMark = fractionPart !== '' && digitIndex === integerPart.length - 1;
    const gap = style.spacing * scale + (hasDecimalMark ? markSpacing : 0);
    const markX = right + style.markSize / 2 + (gap - style.markSize) * style.markPosition;
    cells.push({
      digit: digits[digitIndex] ?? null,
      hasDecimalMark,
      centerX: (left + right) / 2,
      markPolygons: decimalMark.map((polygon) => applyShear(transformPolygon(polygon, [markX, 0]))),
      getDigitPolygons: (digit) =>
        getLitSegments(digit, style).map((name) =>
          applyShear(transformPolygon(segments[name], [left, 1 - scale], scale)),
        ),
    });
    nextLeft = right + gap;
  }
  const { left, right } = calculateBounds(cells.flatMap(getLitPolygons).flat());
  return { style, cells, pitch, litBounds: { left, top: 0, right, bottom: 1 } };
}

export function getLitPolygons(cell: Cell): Polygon[] {
  if (cell.digit === null) return [];
  return [...cell.getDigitPolygons(cell.digit), ...(cell.hasDecimalMark ? cell.markPolygons : [])];
}
