import type { SKRSContext2D } from '@napi-rs/canvas';

import type { Point } from './geometry';
import type { Random } from './random';
import { formatGray } from './surface';

// These functions draw in frame pixels. Sizes are sampled as ratios of the frame height.

const FULL_TURN = 2 * Math.PI;

function samplePosition(random: Random, { canvas }: SKRSContext2D): Point {
  return [random.sampleUniform(0, canvas.width), random.sampleUniform(0, canvas.height)];
}

/** Rectangles and ellipses that stand in for buildings, poles, cars and people. */
export function drawShapes(random: Random, context: SKRSContext2D): void {
  const shapeCount = random.sampleInteger(2, 12);
  const sceneTiltRadians = random.sampleNormal(0.08);
  for (let shapeIndex = 0; shapeIndex < shapeCount; shapeIndex++) {
    const width = context.canvas.height * random.sampleLogUniform(0.05, 2.5);
    const height = context.canvas.height * random.sampleLogUniform(0.08, 2.5);
    const isAligned = random.sampleBoolean(0.7);
    const isRectangle = random.sampleBoolean(0.6);
    const level = random.sampleUniform(0, 1);
    const opacity = random.sampleUniform(0.4, 1);
    context.save();
    context.translate(...samplePosition(random, context));
    context.rotate(isAligned ? sceneTiltRadians : random.sampleUniform(0, FULL_TURN));
    context.fillStyle = formatGray(level, opacity);
    context.beginPath();
    if (isRectangle) context.rect(-width / 2, -height / 2, width, height);
    else context.ellipse(0, 0, width / 2, height / 2, 0, 0, FULL_TURN);
    context.fill();
    context.restore();
  }
}

/** A soft highlight, from a spot the size of one segment to a band across the frame. */
export function drawGlare(random: Random, context: SKRSContext2D): void {
  const radiusX = context.canvas.height * random.sampleLogUniform(0.1, 1);
  const radiusY = context.canvas.height * random.sampleLogUniform(0.12, 1.6);
  const peakOpacity = random.sampleUniform(0.3, 0.95);
  const tiltRadians = random.sampleNormal(0.6);
  const level = random.sampleUniform(0.6, 1);
  context.save();
  context.translate(...samplePosition(random, context));
  context.rotate(tiltRadians);
  context.scale(radiusX, radiusY);
  const gradient = context.createRadialGradient(0, 0, 0, 0, 0, 1);
  for (const offset of [0, 0.25, 0.5, 0.75, 1]) {
    const falloff = (1 + Math.cos(Math.PI * offset)) / 2;
    gradient.addColorStop(offset, formatGray(level, peakOpacity * falloff));
  }
  context.fillStyle = gradient;
  context.fillRect(-1, -1, 2, 2);
  context.restore();
}

/** The shadow of a canopy or a hose: a band with sharp edges at any angle. */
export function drawCastShadow(random: Random, context: SKRSContext2D): void {
  const { width, height } = context.canvas;
  context.save();
  context.translate(...samplePosition(random, context));
  context.rotate(random.sampleUniform(0, FULL_TURN));
  context.fillStyle = formatGray(0, random.sampleUniform(0.15, 0.65));
  context.fillRect(-width, 0, 2 * width, height * random.sampleLogUniform(0.2, 4));
  context.restore();
}

/** Dirt and raindrops on the glass, with levels spread by `contrast` about `meanLevel`. */
export function drawSpecks(
  random: Random,
  context: SKRSContext2D,
  meanLevel: number,
  contrast: number,
): void {
  const speckCount = Math.round(random.sampleLogUniform(2, 300));
  const maxRadius = context.canvas.height * random.sampleLogUniform(0.01, 0.035);
  for (let speckIndex = 0; speckIndex < speckCount; speckIndex++) {
    const minorRadius = maxRadius * random.sampleLogUniform(0.25, 1);
    const majorRadius = minorRadius * random.sampleLogUniform(1, 3);
    const rotation = random.sampleUniform(0, FULL_TURN);
    const opacity = random.sampleUniform(0.3, 0.9);
    context.fillStyle = formatGray(meanLevel + random.sampleNormal(contrast), opacity);
    context.beginPath();
    context.ellipse(
      ...samplePosition(random, context),
      majorRadius,
      minorRadius,
      rotation,
      0,
      FULL_TURN,
    );
    context.fill();
  }
}

export function drawScratches(random: Random, context: SKRSContext2D): void {
  const scratchCount = random.sampleInteger(1, 8);
  for (let scratchIndex = 0; scratchIndex < scratchCount; scratchIndex++) {
    const [x, y] = samplePosition(random, context);
    const typicalLength = context.canvas.height * random.sampleLogUniform(0.1, 1);
    const opacity = random.sampleLogUniform(0.05, 0.5);
    context.lineWidth = context.canvas.height * random.sampleUniform(0.004, 0.018);
    context.strokeStyle = formatGray(random.sampleUniform(0, 1), opacity);
    context.beginPath();
    context.moveTo(x, y);
    context.lineTo(x + random.sampleNormal(typicalLength), y + random.sampleNormal(typicalLength));
    context.stroke();
  }
}
