import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

import { clampValue } from '@/reader/arithmetic';
import type { Plane } from '@/reader/plane';

import type { Polygon, Projection, Size } from './geometry';

/** A canvas that is drawn on in panel coordinates. */
export type Surface = { context: SKRSContext2D; project: Projection };

export const MAX_LUMA = 255;
const BYTES_PER_RGBA_PIXEL = 4;

/** Returns the CSS color of a gray `level` from 0 (black) to 1 (white). */
export function formatGray(level: number, opacity = 1): string {
  const luma = Math.round(clampValue(level, 0, 1) * MAX_LUMA);
  return `rgba(${luma},${luma},${luma},${opacity.toFixed(3)})`;
}

export function createContext({ width, height }: Size, backgroundLevel: number): SKRSContext2D {
  const context = createCanvas(width, height).getContext('2d');
  context.fillStyle = formatGray(backgroundLevel);
  context.fillRect(0, 0, width, height);
  return context;
}

/** Returns the gray levels of the canvas, from 0 to 1. */
export function readLevels(context: SKRSContext2D): Plane {
  const { width, height } = context.canvas;
  const { data } = context.getImageData(0, 0, width, height);
  const values = new Float32Array(width * height);
  for (let index = 0; index < values.length; index++) {
    values[index] = data[index * BYTES_PER_RGBA_PIXEL]! / MAX_LUMA;
  }
  return { width, height, values };
}

export function tracePolygons({ context, project }: Surface, polygons: Polygon[]): void {
  context.beginPath();
  for (const polygon of polygons) {
    context.moveTo(...project(polygon[0]!));
    for (const point of polygon.slice(1)) context.lineTo(...project(point));
    context.closePath();
  }
}

export function fillPolygons(
  surface: Surface,
  polygons: Polygon[],
  level: number,
  opacity = 1,
): void {
  tracePolygons(surface, polygons);
  surface.context.fillStyle = formatGray(level, opacity);
  surface.context.fill();
}

/** Returns the length in pixels of one digit height at the origin of the panel. */
export function measureDigitHeight({ project }: Surface): number {
  return project([0, 1])[1] - project([0, 0])[1];
}
