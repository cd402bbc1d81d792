import type { Plane } from '@/reader/plane';
import type { GrayscaleFrame } from '@/services/types';

import { captureFrame, sampleCameraSettings } from './camera';
import { drawBezel } from './drawBezel';
import { drawCastShadow, drawGlare, drawScratches, drawSpecks } from './drawClutter';
import { drawDistractors } from './drawDistractors';
import { drawRow } from './drawRow';
import { sampleCutFraming, sampleFraming } from './framing';
import type { Polygon, Size } from './geometry';
import { sampleGlyphStyle } from './glyphs';
import { labelRow, type SymbolLabel } from './labelRow';
import { addBloom, addReflection, applyUnevenLight } from './lighting';
import { type Palette, samplePalette } from './palette';
import type { Random } from './random';
import { layOutRow, type Row } from './rowLayout';
import { createContext, readLevels, type Surface } from './surface';

export type SceneOptions = {
  /** Digits with at most one ".", such as "4.710". */
  text: string;
  frameSize: Size;
  /** The number of trailing digits that are blurred or superimposed. */
  changingDigitCount?: number;
  /** Whether an edge of the frame passes through a digit. Needs at least three digits. */
  isCut?: boolean;
  /** Whether the window, which is sized for `text`, shows nothing. */
  isBlank?: boolean;
};

export type LabeledFrame = { frame: GrayscaleFrame; labels: SymbolLabel[] };

/** Renders a display with a random typeface, bezel, framing, lighting and camera. */
export function renderScene(random: Random, options: SceneOptions): LabeledFrame {
  const { text, frameSize, changingDigitCount = 0, isCut = false, isBlank = false } = options;
  const row = sampleRow(random, text);
  const palette = samplePalette(random);
  const uncutFraming = sampleFraming(random, row, frameSize);
  const project = isCut ? sampleCutFraming(random, row, frameSize, uncutFraming) : uncutFraming;

  const surface = { context: createContext(frameSize, palette.bezelLevel), project };
  const windowOutline = drawBezel(random, surface, row, palette);
  if (!isBlank) {
    drawDistractors(random, surface, row, palette.segmentLevel);
    drawRow(random, surface, row, palette, changingDigitCount);
  }
  return {
    frame: photographSurface(random, surface, windowOutline, palette),
    labels: isBlank ? [] : labelRow(row, changingDigitCount, frameSize, project),
  };
}

function sampleRow(random: Random, text: string): Row {
  const style = sampleGlyphStyle(random);
  // The mark may touch the digits beside it, but most of it stays visible.
  const minMarkSpacing = Math.max(
    0,
    style.markSize * random.sampleUniform(0.7, 1.3) - style.spacing,
  );
  const hasWideMarkGap = random.sampleBoolean(0.12);
  const hasSmallFraction = random.sampleBoolean(0.03);
  return layOutRow(text, style, {
    blankCellCount: random.sampleInteger(0, 3),
    markSpacing: minMarkSpacing + (hasWideMarkGap ? random.sampleUniform(0, 0.25) : 0),
    fractionScale: hasSmallFraction ? random.sampleUniform(0.7, 0.9) : 1,
  });
}

function photographSurface(
  random: Random,
  { context, project }: Surface,
  windowOutline: Polygon,
  { segmentLevel, windowLevel }: Palette,
): GrayscaleFrame {
  const contrast = Math.abs(segmentLevel - windowLevel);
  const hasCastShadow = random.sampleBoolean(0.12);
  const hasSpecks = random.sampleBoolean(0.3);
  const hasScratches = random.sampleBoolean(0.2);
  const glareCount = random.sampleBoolean(0.3) ? random.sampleInteger(1, 3) : 0;
  const hasBloom = segmentLevel > windowLevel && random.sampleBoolean(0.5);
  const hasReflection = random.sampleBoolean(0.68);

  if (hasCastShadow) drawCastShadow(random, context);
  if (hasSpecks) drawSpecks(random, context, windowLevel, contrast);
  if (hasScratches) drawScratches(random, context);
  for (let glareIndex = 0; glareIndex < glareCount; glareIndex++) drawGlare(random, context);
  const image = readLevels(context);
  if (hasBloom) addBloom(random, image);
  applyUnevenLight(random, image);
  if (hasReflection) addReflection(random, image, windowOutline.map(project), contrast);
  const cameraSettings = sampleCameraSettings(random, measureHighlightLevel(image), contrast);
  return captureFrame(random, image, cameraSettings);
}

/** Returns a high percentile of the middle row. */
function measureHighlightLevel({ width, height, values }: Plane): number {
  const percentile = 0.93;
  const rowStart = Math.floor(height / 2) * width;
  return values.slice(rowStart, rowStart + width).sort()[Math.floor(width * percentile)]!;
}
