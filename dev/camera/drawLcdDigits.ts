/** Lengths in digit heights, measured between the center lines of the segments. */
const DIGIT_WIDTH = 0.44;
const DIGIT_PITCH = 0.84;
const HALF_STROKE = 0.068;
const SEGMENT_GAP = 0.01;
const SLANT = 0.08;

const MIN_CELL_COUNT = 6;
const LIT_COLOR = '#161C16';
const UNLIT_COLOR = '#161C1606';

/** Segments a to g, each as its start point and its end point. */
const SEGMENTS = {
  a: [0, 0, DIGIT_WIDTH, 0],
  b: [DIGIT_WIDTH, 0, DIGIT_WIDTH, 0.5],
  c: [DIGIT_WIDTH, 0.5, DIGIT_WIDTH, 1],
  d: [0, 1, DIGIT_WIDTH, 1],
  e: [0, 0.5, 0, 1],
  f: [0, 0, 0, 0.5],
  g: [0, 0.5, DIGIT_WIDTH, 0.5],
} as const;

const SEGMENTS_BY_DIGIT = 'abcdef bc abdeg abcdg bcfg acdfg acdefg abc abcdefg abcdfg'.split(' ');

function drawCell(context: CanvasRenderingContext2D, character: string): void {
  const litSegments = SEGMENTS_BY_DIGIT[parseInt(character, 10)] ?? '';
  for (const [name, [startX, startY, endX, endY]] of Object.entries(SEGMENTS)) {
    const tipX = Math.hypot(endX - startX, endY - startY) / 2 - SEGMENT_GAP;
    context.save();
    context.translate((startX + endX) / 2, (startY + endY) / 2);
    context.rotate(Math.atan2(endY - startY, endX - startX));
    context.beginPath();
    for (const side of [1, -1]) {
      context.lineTo(side * (tipX - HALF_STROKE), -side * HALF_STROKE);
      context.lineTo(side * tipX, 0);
      context.lineTo(side * (tipX - HALF_STROKE), side * HALF_STROKE);
    }
    context.fillStyle = litSegments.includes(name) ? LIT_COLOR : UNLIT_COLOR;
    context.fill();
    context.restore();
  }
}

/** Draws `text`, which has a decimal point, in a row of `rowWidth` centered on the origin. */
export function drawLcdDigits(context: CanvasRenderingContext2D, text: string, rowWidth: number) {
  const cells = [...text.replace('.', '').padStart(MIN_CELL_COUNT)];
  const decimalCount = text.length - 1 - text.indexOf('.');
  const cellSpacing = DIGIT_PITCH - DIGIT_WIDTH;
  const unscaledWidth = cells.length * DIGIT_PITCH - cellSpacing;
  const scale = rowWidth / unscaledWidth;

  context.save();
  context.transform(scale, 0, -SLANT * scale, scale, 0, 0);
  context.translate(-unscaledWidth / 2, -0.5);
  for (const character of cells) {
    drawCell(context, character);
    context.translate(DIGIT_PITCH, 0);
  }
  context.beginPath();
  context.arc(-decimalCount * DIGIT_PITCH - cellSpacing / 2, 1, 0.08, 0, 2 * Math.PI);
  context.fillStyle = LIT_COLOR;
  context.fill();
  context.restore();
}
