import { createRectangle, createRoundedRectangle, type Polygon } from './geometry';
import type { Random } from './random';

/** The conventional names: a to f run clockwise from the top, and g is the middle. */
export type SegmentName = 'a' | 'b' | 'c' | 'd' | 'e' | 'f' | 'g';

/** The typeface of one display. Lengths are in digit heights. */
export type GlyphStyle = ReturnType<typeof sampleGlyphStyle>;

const MAX_STROKE_TO_WIDTH_RATIO = 0.34;

export function sampleGlyphStyle(random: Random) {
  const hasTypicalWidth = random.sampleBoolean(0.6);
  const width = hasTypicalWidth
    ? random.sampleUniform(0.42, 0.58)
    : random.sampleUniform(0.3, 0.72);
  const stroke = random.sampleUniform(0.055, Math.min(0.19, width * MAX_STROKE_TO_WIDTH_RATIO));
  const isUpright = random.sampleBoolean(0.35);
  return {
    width,
    verticalStroke: stroke,
    horizontalStroke: stroke * random.sampleUniform(0.75, 1.15),
    spacing: random.sampleUniform(0.07, 0.45),
    shear: isUpright ? 0 : random.sampleUniform(0, 0.22),
    jointGap: random.sampleUniform(0, 0.022),
    /** In strokes: 0 gives mitred corners and 1 gives hexagonal segments. */
    chamfer: random.sampleUniform(0, 1.2),
    /** The position along the chamfer at which two segments meet. */
    jointPosition: random.sampleElement([0.1, 0.5, 0.5, 0.5, 0.9]),
    /** In strokes: the depth of the notch in the outer edge at half height. */
    waistNotch: random.sampleUniform(0.05, 0.55),
    hasSquareSegments: random.sampleBoolean(0.1),
    hasHookedSeven: random.sampleBoolean(0.4),
    hasTaillessNine: random.sampleBoolean(0.28),
    hasTaillessSix: random.sampleBoolean(0.12),
    markSize: Math.max(0.06, stroke * random.sampleUniform(0.7, 1.4)),
    /** The position of the mark in the free space between two digits, from 0 to 1. */
    markPosition: random.sampleUniform(0.2, 0.8),
    markRoundness: random.sampleElement([0, 0.4, 1]),
    markDescent: random.sampleBoolean(0.3) ? random.sampleUniform(0, 0.12) : 0,
    commaLength: random.sampleBoolean(0.4) ? random.sampleUniform(0.08, 0.22) : 0,
  };
}

export function getLitSegments(digit: number, style: GlyphStyle): SegmentName[] {
  const six = style.hasTaillessSix ? 'cdefg' : 'acdefg';
  const seven = style.hasHookedSeven ? 'abcf' : 'abc';
  const nine = style.hasTaillessNine ? 'abcfg' : 'abcdfg';
  const patterns = ['abcdef', 'bc', 'abdeg', 'abcdg', 'bcfg', 'acdfg', six, seven, 'abcdefg', nine];
  return [...patterns[digit]!] as SegmentName[];
}

/** Returns the segments of an upright digit whose top left corner is the origin. */
export function createSegments(style: GlyphStyle): Record<SegmentName, Polygon> {
  const createShapes = style.hasSquareSegments ? createSquareShapes : createPointedShapes;
  const { topHalf, middleHalf, upperLeft } = createShapes(style);
  const mirrorX = (polygon: Polygon): Polygon => polygon.map(([x, y]) => [style.width - x, y]);
  const mirrorY = (polygon: Polygon): Polygon => polygon.map(([x, y]) => [x, 1 - y]);
  const top = [...topHalf, ...mirrorX(topHalf).reverse()];
  return {
    a: top,
    b: mirrorX(upperLeft),
    c: mirrorY(mirrorX(upperLeft)),
    d: mirrorY(top),
    e: mirrorY(upperLeft),
    f: upperLeft,
    g: [...middleHalf, ...mirrorX(middleHalf).reverse()],
  };
}

/** Segment f and the left ends of segments a and g. The rest of a digit follows by symmetry. */
type BaseShapes = { topHalf: Polygon; middleHalf: Polygon; upperLeft: Polygon };

function createPointedShapes(style: GlyphStyle): BaseShapes {
  const { verticalStroke, horizontalStroke, jointGap, chamfer, jointPosition, waistNotch } = style;
  const jointX = chamfer * verticalStroke * jointPosition;
  const jointY = chamfer * horizontalStroke * (1 - jointPosition);
  return {
    topHalf: [
      [chamfer * verticalStroke + jointGap, 0],
      [jointX + jointGap, jointY],
      [verticalStroke + jointGap, horizontalStroke],
    ],
    middleHalf: [
      [verticalStroke + jointGap, (1 - horizontalStroke) / 2],
      [waistNotch * verticalStroke + jointGap, 0.5],
      [verticalStroke + jointGap, (1 + horizontalStroke) / 2],
    ],
    upperLeft: [
      [0, chamfer * horizontalStroke + jointGap],
      [jointX, jointY + jointGap],
      [verticalStroke, horizontalStroke + jointGap],
      [verticalStroke, (1 - horizontalStroke) / 2 - jointGap],
      [waistNotch * verticalStroke, 0.5 - jointGap],
      [0, 0.5 - waistNotch * horizontalStroke - jointGap],
    ],
  };
}

function createSquareShapes(style: GlyphStyle): BaseShapes {
  const { verticalStroke, horizontalStroke, jointGap, chamfer } = style;
  const left = verticalStroke + jointGap;
  return {
    topHalf: [
      [left, 0],
      [left, horizontalStroke],
    ],
    middleHalf: [
      [left, (1 - horizontalStroke) / 2],
      [left, (1 + horizontalStroke) / 2],
    ],
    upperLeft: createRectangle({
      left: 0,
      top: (chamfer * horizontalStroke) / 2,
      right: verticalStroke,
      bottom: 0.5 - jointGap,
    }),
  };
}

/** Returns the dot, and the tail if the mark is a comma, centered on x = 0. */
export function createDecimalMark(style: GlyphStyle): Polygon[] {
  const radius = style.markSize / 2;
  const bottom = 1 + style.markDescent;
  const dotBox = { left: -radius, top: bottom - style.markSize, right: radius, bottom };
  const dot = createRoundedRectangle(dotBox, radius * style.markRoundness);
  const tail: Polygon = [
    [-radius / 2, bottom + style.jointGap],
    [radius, bottom + style.jointGap - radius * style.markRoundness],
    [0, bottom + style.commaLength],
    [-radius, bottom + style.commaLength],
  ];
  return style.commaLength > 0 ? [dot, tail] : [dot];
}
