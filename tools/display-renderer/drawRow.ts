import { type Point, transformPolygon } from './geometry';
import type { Palette } from './palette';
import type { Random } from './random';
import { type Cell, getLitPolygons, type Row } from './rowLayout';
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
    const opacity = random.sampleUniform(0.6, 1.6) / layerCount;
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
