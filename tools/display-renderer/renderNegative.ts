import type { GrayscaleFrame } from '@/services/types';

import { captureFrame, sampleCameraSettings } from './camera';
import { sampleDigits, sampleDisplayText } from './displayText';
import { drawGlare, drawScratches, drawShapes } from './drawClutter';
import { drawPrint, sampleWord } from './drawPrint';
import { createRoundedRectangle, expandBox, type Point, type Size } from './geometry';
import { applyUnevenLight } from './lighting';
import { sampleInkLevel } from './palette';
import type { Random } from './random';
import { createContext, fillPolygons, readLevels, type Surface } from './surface';

/** Renders a part of a dispenser that has no display: print, a keypad or bare panels. */
export function renderNegative(random: Random, frameSize: Size): GrayscaleFrame {
  const { width, height } = frameSize;
  const backgroundLevel = random.sampleUniform(0.03, 0.95);
  const inkLevel = sampleInkLevel(random, backgroundLevel);
  const tilt = random.sampleNormal(0.06);
  const context = createContext(frameSize, backgroundLevel);
  // The origin is the center of the frame and the unit is its height.
  const surface: Surface = {
    context,
    project: ([x, y]) => [width / 2 + height * (x - tilt * y), height * (0.5 + y + tilt * x)],
  };

  const subject = random.sampleElement(['print', 'print', 'print', 'keypad', 'panels']);
  const hasShapes = subject === 'panels' || random.sampleBoolean(0.4);
  if (hasShapes) drawShapes(random, context);
  if (subject === 'print') drawPrintedLines(random, surface, inkLevel);
  if (subject === 'keypad') drawKeypad(random, surface, inkLevel);
  const isMetal = random.sampleBoolean(0.25);
  if (isMetal) {
    drawScratches(random, context);
    drawGlare(random, context);
  }

  const image = readLevels(context);
  applyUnevenLight(random, image);
  const contrast = Math.abs(inkLevel - backgroundLevel);
  return captureFrame(random, image, sampleCameraSettings(random, backgroundLevel, contrast));
}

function drawPrintedLines(random: Random, surface: Surface, level: number): void {
  const lineCount = random.sampleElement([1, 1, 1, 2, 3]);
  const fontSize = random.sampleUniform(0.45, 1.2) / lineCount;
  for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
    const text = random.sampleElement([
      sampleWord(random),
      `${sampleDigits(random, 2)} ${sampleWord(random)}`,
      sampleDisplayText(random),
    ]);
    const lineY = (lineIndex - (lineCount - 1) / 2) * fontSize;
    const anchor: Point = [random.sampleNormal(0.4), lineY + random.sampleNormal(0.06)];
    drawPrint(random, surface, { text, anchor, alignment: 'center', fontSize, level });
  }
}

function drawKeypad(random: Random, surface: Surface, keyLevel: number): void {
  const keysPerAxis = 4;
  const keyPitch = random.sampleUniform(0.25, 1);
  const keyRadius = keyPitch * random.sampleUniform(0.33, 0.46);
  const cornerRadius = keyRadius * random.sampleUniform(0, 1);
  const firstKeyOffset = -keyPitch * random.sampleUniform(1, 2);
  const level = sampleInkLevel(random, keyLevel);
  for (let keyIndex = 0; keyIndex < keysPerAxis ** 2; keyIndex++) {
    const x = firstKeyOffset + keyPitch * (keyIndex % keysPerAxis);
    const y = firstKeyOffset + keyPitch * Math.floor(keyIndex / keysPerAxis);
    const keyBox = expandBox({ left: x, top: y, right: x, bottom: y }, keyRadius);
    fillPolygons(surface, [createRoundedRectangle(keyBox, cornerRadius)], keyLevel);
    const text = sampleDigits(random, 1);
    drawPrint(random, surface, {
      text,
      anchor: [x, y],
      alignment: 'center',
      fontSize: keyRadius,
      level,
    });
  }
}
