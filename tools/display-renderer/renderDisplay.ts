import type { GrayscaleFrame } from '@/services/types';

import { type CameraSettings, captureFrame } from './camera';
import { createRectangle, expandBox, type Size } from './geometry';
import { type GlyphStyle, sampleGlyphStyle } from './glyphs';
import { createRandom } from './random';
import { getLitPolygons, layOutRow } from './rowLayout';
import { createContext, fillPolygons, readLevels, type Surface } from './surface';

export type DisplayOptions = Partial<Size> & { seed?: number };

/** The size of the crop that the app passes to the reader. */
export const APP_FRAME_SIZE: Size = { width: 480, height: 137 };

const WINDOW_CELL_COUNT = 6;
/** In digit heights. */
const WINDOW_PADDING = 0.22;
const BEZEL_WIDTH = 0.1;

const LEVELS = { bezel: 0.2, window: 0.78, segment: 0.1 };
const LEGIBLE_PROPORTIONS: Partial<GlyphStyle> = {
  width: 0.52,
  verticalStroke: 0.12,
  horizontalStroke: 0.12,
  spacing: 0.26,
  markSize: 0.14,
  commaLength: 0,
};
const SHARP_CAMERA: CameraSettings = {
  gain: 1,
  blurRadius: 0.01,
  blurWeight: 0.5,
  noiseAmplitude: 0.02,
};

/**
 * Renders `text` (such as "4.710") right-aligned in a clean, level six-digit LCD that fills the
 * frame. `seed` varies the segment shapes and the noise.
 */
export function renderDisplay(text: string, options: DisplayOptions = {}): GrayscaleFrame {
  const { seed = 0, width = APP_FRAME_SIZE.width, height = APP_FRAME_SIZE.height } = options;
  const random = createRandom(seed);
  const row = layOutRow(text, { ...sampleGlyphStyle(random), ...LEGIBLE_PROPORTIONS });
  const blankCellCount = Math.max(0, WINDOW_CELL_COUNT - row.cells.length);
  const windowBox = expandBox(
    { ...row.litBounds, left: -blankCellCount * row.pitch },
    WINDOW_PADDING,
  );

  const { left, top, right, bottom } = expandBox(windowBox, BEZEL_WIDTH);
  const scale = Math.min(width / (right - left), height / (bottom - top));
  const surface: Surface = {
    context: createContext({ width, height }, LEVELS.bezel),
    project: ([x, y]) => [
      width / 2 + (x - (left + right) / 2) * scale,
      height / 2 + (y - 0.5) * scale,
    ],
  };
  fillPolygons(surface, [createRectangle(windowBox)], LEVELS.window);
  fillPolygons(surface, row.cells.flatMap(getLitPolygons), LEVELS.segment);
  return captureFrame(random, readLevels(surface.context), SHARP_CAMERA);
}
