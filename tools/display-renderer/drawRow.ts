import { sampleDigits, sampleDisplayText } from './displayText';
import { type Point, transformPolygon } from './geometry';
import type { Palette } from './palette';
import type { Random } from './random';
import { type Cell, getLitPolygons, layOutRow, type Row } from './rowLayout';
import { fillPolygons, measureDigitHeight, type Surface } from './surface';

const ALL_SEGMENTS_DIGIT = 8;

/** Draws the row to be read. Its last `changingDigitCount` digits are caught while changing. */
export function drawRow(
  random: Random,
  surface: Surface,
  row: Row,
  palette: Palette,
  changingDigitCount: number,
): void {
  if (palette.unlitOpacity > 0) {
    const hasUnlitMarks = random.sampleBoolean(0.5);
    const unlitPolygons = row.cells.flatMap((cell) => [
      ...cell.getDigitPolygons(ALL_SEGMENTS_DIGIT),
      ...(hasUnlitMarks ? cell.markPolygons : []),
    ]);
    fillPolygons(surface, unlitPolygons, palette.segmentLevel, palette.unlitOpacity);
  }

  const steadyCellCount = row.cells.length - changingDigitCount;
  const litPolygons = row.cells.slice(0, steadyCellCount).flatMap(getLitPolygons);
  // LCD segments cast a shadow on the reflector behind them, and camera shake looks much the same.
  const hasShadow = random.sampleBoolean(0.2);
  if (hasShadow) {
    const shadowOffset: Point = [random.sampleNormal(0.03), random.sampleNormal(0.03)];
    const shadowOpacity = random.sampleUniform(0.1, 0.5);
    const shadowPolygons = litPolygons.map((polygon) => transformPolygon(polygon, shadowOffset));
    fillPolygons(surface, shadowPolygons, palette.segmentLevel, shadowOpacity);
  }
  const minSegmentOpacity = random.sampleBoolean(0.15) ? random.sampleUniform(0.65, 1) : 1;
  for (const polygon of litPolygons) {
    fillPolygons(
      surface,
      [polygon],
      palette.segmentLevel,
      random.sampleUniform(minSegmentOpacity, 1),
    );
  }

  for (const cell of row.cells.slice(steadyCellCount)) {
    const drawChangingDigit = random.sampleElement(CHANGING_DIGIT_EFFECTS);
    drawChangingDigit(random, surface, cell, palette.segmentLevel);
  }
}

const CHANGING_DIGIT_EFFECTS = [
  drawSuperimposedDigits,
  drawSuperimposedDigits,
  drawBlurredDigit,
  drawSmearedDigit,
];

function drawSuperimposedDigits(random: Random, surface: Surface, cell: Cell, level: number): void {
  const layerCount = random.sampleElement([2, 2, 2, 3, 4]);
  const digitStep = random.sampleBoolean(0.5) ? 1 : random.sampleInteger(2, 9);
  for (let layerIndex = 0; layerIndex < layerCount; layerIndex++) {
    const digit = (cell.digit! + layerIndex * digitStep) % 10;
    const opacity = random.sampleUniform(0.7, 1.3) / layerCount;
    fillPolygons(surface, cell.getDigitPolygons(digit), level, opacity);
  }
}

function drawBlurredDigit(random: Random, surface: Surface, cell: Cell, level: number): void {
  const blurRadius = measureDigitHeight(surface) * random.sampleUniform(0.045, 0.13);
  const isSuperimposed = random.sampleBoolean(0.4);
  surface.context.filter = `blur(${blurRadius.toFixed(2)}px)`;
  if (isSuperimposed) drawSuperimposedDigits(random, surface, cell, level);
  else fillPolygons(surface, getLitPolygons(cell), level);
  surface.context.filter = 'none';
}

function drawSmearedDigit(random: Random, surface: Surface, cell: Cell, level: number): void {
  const layerCount = 7;
  const layerOpacity = 0.2;
  const smearLength = random.sampleUniform(0.2, 0.45);
  const isVertical = random.sampleBoolean(0.6);
  for (let layerIndex = 0; layerIndex < layerCount; layerIndex++) {
    const distance = smearLength * (layerIndex / (layerCount - 1) - 0.5);
    const offset: Point = isVertical ? [0, distance] : [distance, 0];
    const polygons = getLitPolygons(cell).map((polygon) => transformPolygon(polygon, offset));
    fillPolygons(surface, polygons, level, layerOpacity);
  }
}

/** Draws digits that must be ignored: the rows above and below, and a price list to the right. */
export function drawNeighboringRows(
  random: Random,
  surface: Surface,
  row: Row,
  level: number,
): void {
  function drawText(text: string, getOrigin: (textWidth: number) => Point, scale: number): void {
    const { cells, litBounds } = layOutRow(text, row.style);
    const origin = getOrigin(litBounds.right * scale);
    const polygons = cells.flatMap(getLitPolygons);
    fillPolygons(
      surface,
      polygons.map((polygon) => transformPolygon(polygon, origin, scale)),
      level,
    );
  }

  for (const side of ['above', 'below']) {
    const hasRow = random.sampleBoolean(0.16);
    if (!hasRow) continue;
    const scale = random.sampleUniform(0.6, 1.1);
    const rowGap = random.sampleUniform(0.15, 0.55);
    const top = side === 'above' ? -rowGap - scale : 1 + rowGap;
    // A neighbour that is mostly in the frame would make the label ambiguous.
    const [, centerY] = surface.project([row.litBounds.right / 2, top + scale / 2]);
    if (centerY > 0 && centerY < surface.context.canvas.height) continue;
    drawText(sampleDisplayText(random), (width) => [row.litBounds.right - width, top], scale);
  }

  const hasPriceList = random.sampleBoolean(0.1);
  if (hasPriceList) {
    const scale = random.sampleUniform(0.3, 0.55);
    const left = row.litBounds.right + random.sampleUniform(0.25, 0.9);
    const linePitch = scale * random.sampleUniform(1.12, 1.4);
    const firstTop = random.sampleUniform(-0.6, 0);
    const lineCount = random.sampleInteger(2, 4);
    for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
      const price = `${sampleDigits(random, 1)}.${sampleDigits(random, 3)}`;
      drawText(price, () => [left, firstTop + lineIndex * linePitch], scale);
    }
  }
}
