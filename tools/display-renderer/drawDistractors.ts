import { sampleDigits, sampleDisplayText } from './displayText';
import { drawPrint } from './drawPrint';
import { type Point, transformPolygon } from './geometry';
import type { Random } from './random';
import { getLitPolygons, layOutRow, type Row } from './rowLayout';
import { fillPolygons, type Surface } from './surface';

const UNITS = ['L', 'l', 'G', 'g', 'gal', 'GAL', '$', '€', 'kg'];

/** Draws what a display shows around `row`, in the same `level`, that the reader must ignore. */
export function drawDistractors(random: Random, surface: Surface, row: Row, level: number): void {
  drawAdjacentRows(random, surface, row, level);
  const hasPriceList = random.sampleBoolean(0.1);
  const hasUnit = random.sampleBoolean(0.05);
  if (hasPriceList) drawPriceList(random, surface, row, level);
  else if (hasUnit) drawUnit(random, surface, row, level);
}

function drawAdjacentRows(random: Random, surface: Surface, row: Row, level: number): void {
  for (const side of ['above', 'below']) {
    const hasRow = random.sampleBoolean(0.18);
    if (!hasRow) continue;
    const scale = random.sampleUniform(0.6, 1.1);
    const rowGap = random.sampleUniform(0.12, 0.5);
    const top = side === 'above' ? -rowGap - scale : 1 + rowGap;
    // A second row that is mostly in the frame would make the label ambiguous.
    const [, centerY] = surface.project([row.litBounds.right / 2, top + scale / 2]);
    if (centerY > 0 && centerY < surface.context.canvas.height) continue;
    const adjacentRow = layOutRow(sampleDisplayText(random), row.style);
    const left = row.litBounds.right - adjacentRow.litBounds.right * scale;
    drawScaledRow(surface, adjacentRow, [left, top], scale, level);
  }
}

function drawPriceList(random: Random, surface: Surface, row: Row, level: number): void {
  const scale = random.sampleUniform(0.3, 0.55);
  const left = row.litBounds.right + random.sampleUniform(0.25, 0.9);
  const linePitch = scale * random.sampleUniform(1.12, 1.4);
  const firstTop = random.sampleUniform(-0.5, 0.05);
  const lineCount = random.sampleInteger(2, 4);
  for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
    const priceRow = layOutRow(`${sampleDigits(random, 1)}.${sampleDigits(random, 3)}`, row.style);
    drawScaledRow(surface, priceRow, [left, firstTop + lineIndex * linePitch], scale, level);
  }
}

function drawUnit(random: Random, surface: Surface, row: Row, level: number): void {
  const fontSize = random.sampleUniform(0.3, 0.75);
  const anchor: Point = [row.litBounds.right + random.sampleUniform(0.15, 0.6), 1 - fontSize / 3];
  drawPrint(random, surface, {
    text: random.sampleElement(UNITS),
    anchor,
    alignment: 'left',
    fontSize,
    level,
  });
}

function drawScaledRow(
  surface: Surface,
  row: Row,
  origin: Point,
  scale: number,
  level: number,
): void {
  const polygons = row.cells
    .flatMap(getLitPolygons)
    .map((polygon) => transformPolygon(polygon, origin, scale));
  fillPolygons(surface, polygons, level);
}
