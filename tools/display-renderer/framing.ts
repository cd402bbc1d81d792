import { COLUMN_COUNT } from '@/reader/networkFormat';

import {
  calculateBounds,
  createRectangle,
  type Point,
  type Projection,
  type Size,
} from './geometry';
import type { Random } from './random';
import type { Row } from './rowLayout';

/** CTC needs two columns a digit: one for the digit and one for a blank or a decimal mark. */
const MIN_PITCH_TO_FRAME_WIDTH_RATIO = 2.3 / COLUMN_COUNT;
const MAX_HIDDEN_DIGIT_COUNT = 2;

/** Frames the whole row as a hand-held camera would. */
export function sampleFraming(random: Random, row: Row, frameSize: Size): Projection {
  const applyPose = samplePose(random, row);
  const bounds = calculateBounds(createRectangle(row.litBounds).map(applyPose));
  const rowWidth = bounds.right - bounds.left;
  const rowHeight = bounds.bottom - bounds.top;

  const isDistant = random.sampleBoolean(0.18);
  const preferredScale =
    frameSize.height *
    (isDistant ? random.sampleUniform(0.3, 0.5) : random.sampleUniform(0.45, 0.9));
  const minScale = (frameSize.width * MIN_PITCH_TO_FRAME_WIDTH_RATIO) / row.pitch;
  const maxFillRatio = random.sampleUniform(0.8, 0.98);
  const maxScale =
    maxFillRatio * Math.min(frameSize.width / rowWidth, frameSize.height / rowHeight);
  const scale = Math.min(Math.max(preferredScale, minScale), maxScale);

  const leftMargin = (frameSize.width - rowWidth * scale) * random.sampleUniform(0.05, 1);
  const topMargin = (frameSize.height - rowHeight * scale) * random.sampleUniform(0.1, 0.85);
  return (point) => {
    const [x, y] = applyPose(point);
    return [leftMargin + (x - bounds.left) * scale, topMargin + (y - bounds.top) * scale];
  };
}

/** Perspective, skew and rotation about the center of the row. */
function samplePose(random: Random, { litBounds }: Row): (point: Point) => Point {
  const isOblique = random.sampleBoolean(0.2);
  const tiltRadians = random.sampleNormal(isOblique ? 0.11 : 0.03);
  const skew = random.sampleNormal(isOblique ? 0.1 : 0.03);
  const depthPerUnitX = random.sampleNormal(isOblique ? 0.035 : 0.015);
  const [sine, cosine] = [Math.sin(tiltRadians), Math.cos(tiltRadians)];
  return ([panelX, panelY]) => {
    const y = panelY - 0.5;
    const x = panelX - (litBounds.left + litBounds.right) / 2 + skew * y;
    const depth = 1 + Math.tanh(depthPerUnitX * x);
    return [(x * cosine - y * sine) / depth, (x * sine + y * cosine) / depth];
  };
}

/** Shifts `project` so that one edge of the frame passes through a digit. */
export function sampleCutFraming(
  random: Random,
  row: Row,
  frameSize: Size,
  project: Projection,
): Projection {
  const edge = random.sampleElement(['left', 'left', 'right', 'right', 'top', 'bottom'] as const);
  const digitBounds = row.cells.flatMap(({ digit, getDigitPolygons }) =>
    digit === null ? [] : calculateBounds(getDigitPolygons(digit).flat().map(project)),
  );
  const hiddenDigitCount = random.sampleBoolean(0.6)
    ? 0
    : random.sampleInteger(1, MAX_HIDDEN_DIGIT_COUNT);
  const bounds = digitBounds.at(edge === 'right' ? -1 - hiddenDigitCount : hiddenDigitCount)!;
  const cutX = bounds.left + (bounds.right - bounds.left) * random.sampleUniform(0.1, 0.9);
  const cutDepth = (bounds.bottom - bounds.top) * random.sampleLogUniform(0.12, 0.6);
  const [shiftX, shiftY] = (
    {
      left: [-cutX, 0],
      right: [frameSize.width - cutX, 0],
      top: [0, -bounds.top - cutDepth],
      bottom: [0, frameSize.height - bounds.bottom + cutDepth],
    } as const
  )[edge];
  return (point) => {
    const [x, y] = project(point);
    return [x + shiftX, y + shiftY];
  };
}
