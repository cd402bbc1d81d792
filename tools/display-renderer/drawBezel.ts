import { drawPrint, type Print, sampleWord } from './drawPrint';
import {
  type Box,
  createRectangle,
  createRoundedRectangle,
  expandBox,
  type Point,
  type Polygon,
  transformPolygon,
} from './geometry';
import { type Palette, sampleInkLevel } from './palette';
import type { Random } from './random';
import type { Row } from './rowLayout';
import { fillPolygons, type Surface } from './surface';

/** In digit heights: far enough from the row to be outside every frame. */
const OUT_OF_FRAME_MARGIN = 10;

/** Draws the window of the display and the print around it. Returns the outline of the window. */
export function drawBezel(random: Random, surface: Surface, row: Row, palette: Palette): Polygon {
  const windowBox = sampleWindowBox(random, row);
  const cornerRadius = random.sampleBoolean(0.4) ? random.sampleUniform(0.03, 0.25) : 0;
  drawCaptions(random, surface, windowBox, sampleInkLevel(random, palette.bezelLevel));

  const borderCount = random.sampleElement([0, 0, 1, 1, 2, 3]);
  const borderWidth = random.sampleLogUniform(0.02, 0.2);
  for (let borderIndex = borderCount; borderIndex > 0; borderIndex--) {
    const border = createRoundedRectangle(
      expandBox(windowBox, borderIndex * borderWidth),
      cornerRadius,
    );
    const parallax: Point = [
      random.sampleNormal(borderWidth),
      random.sampleNormal(borderWidth / 2),
    ];
    const borderLevel = palette.windowLevel * random.sampleLogUniform(0.2, 2.5);
    fillPolygons(surface, [transformPolygon(border, parallax)], borderLevel);
  }

  const outline = createRoundedRectangle(windowBox, cornerRadius);
  fillPolygons(surface, [outline], palette.windowLevel);
  const hasInnerShadow = random.sampleBoolean(0.45);
  if (hasInnerShadow) drawInnerShadow(random, surface, windowBox);
  const hasStrokeLikeEdge = random.sampleBoolean(0.22);
  if (hasStrokeLikeEdge) drawStrokeLikeEdge(random, surface, windowBox, palette);
  return outline;
}

function sampleWindowBox(random: Random, { litBounds, pitch, cells }: Row): Box {
  function sampleMargin(minimum: number, maximum: number): number {
    const isInFrame = random.sampleBoolean(0.8);
    return isInFrame ? random.sampleLogUniform(minimum, maximum) : OUT_OF_FRAME_MARGIN;
  }

  const blankCellCount = cells.filter(({ digit }) => digit === null).length;
  return {
    left: -blankCellCount * pitch - sampleMargin(0.08, 1.5),
    top: -sampleMargin(0.04, 0.7),
    right: litBounds.right + sampleMargin(0.08, 1.3),
    bottom: 1 + sampleMargin(0.05, 0.7),
  };
}

function drawCaptions(random: Random, surface: Surface, windowBox: Box, level: number): void {
  const { left, top, right, bottom } = windowBox;
  const gap = random.sampleUniform(0.1, 0.5);
  const sideY = random.sampleUniform(0.2, 0.8);
  const sideFontSize = random.sampleUniform(0.35, 1.2);
  const centerX = random.sampleUniform(0, 3);
  const fontSize = random.sampleUniform(0.2, 0.6);
  const captions: (Omit<Print, 'text' | 'level'> & { probability: number })[] = [
    { probability: 0.55, anchor: [right + gap, sideY], alignment: 'left', fontSize: sideFontSize },
    { probability: 0.25, anchor: [left - gap, sideY], alignment: 'right', fontSize: sideFontSize },
    { probability: 0.2, anchor: [right + gap, sideY + sideFontSize], alignment: 'left', fontSize },
    { probability: 0.2, anchor: [centerX, top - fontSize], alignment: 'center', fontSize },
    { probability: 0.25, anchor: [centerX, bottom + fontSize], alignment: 'center', fontSize },
  ];
  for (const { probability, ...caption } of captions) {
    if (random.sampleBoolean(probability)) {
      drawPrint(random, surface, { ...caption, text: sampleWord(random), level });
    }
  }
}

/** A recessed window is darker along its top and one side. Stacked layers soften the edge. */
function drawInnerShadow(random: Random, surface: Surface, windowBox: Box): void {
  const layerCount = 4;
  const layerOpacity = random.sampleUniform(0.15, 0.8) / layerCount;
  const topDepth = random.sampleLogUniform(0.05, 0.7);
  const sideDepth = random.sampleLogUniform(0.05, 0.9);
  const softness = random.sampleUniform(0.1, 1);
  const isOnRight = random.sampleBoolean(0.6);
  for (let layerIndex = 0; layerIndex < layerCount; layerIndex++) {
    const depthRatio = 1 - (softness * layerIndex) / layerCount;
    const topBox = { ...windowBox, bottom: windowBox.top + topDepth * depthRatio };
    const sideBox = isOnRight
      ? { ...windowBox, left: windowBox.right - sideDepth * depthRatio }
      : { ...windowBox, right: windowBox.left + sideDepth * depthRatio };
    fillPolygons(surface, [topBox, sideBox].map(createRectangle), 0, layerOpacity);
  }
}

/** The edge of the glass, with more window beyond it, looks like a 1 that is too tall. */
function drawStrokeLikeEdge(
  random: Random,
  surface: Surface,
  windowBox: Box,
  palette: Palette,
): void {
  const isOnRight = random.sampleBoolean(0.7);
  const strokeWidth = random.sampleUniform(0.04, 0.18);
  const outerWidth = strokeWidth + random.sampleLogUniform(0.05, 0.8);
  const strokeOpacity = random.sampleUniform(0.5, 1);

  function createStrip(width: number): Polygon {
    const left = isOnRight ? windowBox.right : windowBox.left - width;
    return createRectangle({ ...expandBox(windowBox, strokeWidth), left, right: left + width });
  }

  fillPolygons(surface, [createStrip(outerWidth)], palette.windowLevel);
  fillPolygons(surface, [createStrip(strokeWidth)], palette.segmentLevel, strokeOpacity);
}
