import { formatGallons } from '@/utils/formatNumbers';

import { drawLcdDigits } from './drawLcdDigits';

export const PHOTO_SIZE = { width: 720, height: 1280 };

const PRICE_PER_GALLON = 3.299;
const ROW_PITCH = 272;
const WINDOW = { width: 590, height: 152 };
const BEZEL_WIDTH = 9;

type DispenserScene = {
  totalGal: number;
  framedRow: 'gallons' | 'sale';
  magnification: number;
  isTorchOn: boolean;
  isFogged: boolean;
};

function createVerticalGradient(
  context: CanvasRenderingContext2D,
  height: number,
  stops: string[],
) {
  const gradient = context.createLinearGradient(0, -height / 2, 0, height / 2);
  stops.forEach((color, index) => gradient.addColorStop(index / (stops.length - 1), color));
  return gradient;
}

function fillCenteredBox(context: CanvasRenderingContext2D, width: number, height: number): void {
  context.beginPath();
  context.roundRect(-width / 2, -height / 2, width, height, 10);
  context.fill();
}

type Row = { caption: string; text: string; centerY: number; scale: number };

function drawRow(context: CanvasRenderingContext2D, row: Row, isFogged: boolean): void {
  context.save();
  context.translate(0, row.centerY);
  context.scale(row.scale, row.scale);

  context.fillStyle = '#0B0C0E';
  fillCenteredBox(context, WINDOW.width + 2 * BEZEL_WIDTH, WINDOW.height + 2 * BEZEL_WIDTH);
  context.fillStyle = createVerticalGradient(context, WINDOW.height, [
    '#9CA891',
    '#BCC7AF',
    '#B3BFA6',
  ]);
  fillCenteredBox(context, WINDOW.width, WINDOW.height);

  context.fillStyle = '#F2F2EE';
  context.font = 'bold 36px Helvetica, Arial, sans-serif';
  context.textAlign = 'center';
  context.fillText(row.caption, 0, WINDOW.height / 2 + 62);

  if (isFogged) context.filter = 'blur(22px)';
  drawLcdDigits(context, row.text, WINDOW.width - 116);
  context.restore();
}

/** Draws a photo of a dispenser's face, centered on `scene.framedRow`. */
export function drawDispenser(context: CanvasRenderingContext2D, scene: DispenserScene): void {
  const { totalGal, framedRow, magnification, isTorchOn, isFogged } = scene;
  const { width, height } = PHOTO_SIZE;
  const saleText = (totalGal * PRICE_PER_GALLON).toFixed(2);
  const rows = [
    { caption: 'THIS SALE $', text: saleText, centerY: -ROW_PITCH, scale: 1 },
    { caption: 'GALLONS', text: formatGallons(totalGal), centerY: 0, scale: 1 },
    { caption: 'PRICE PER GALLON $', text: String(PRICE_PER_GALLON), centerY: 225, scale: 0.5 },
  ];

  context.save();
  context.translate(width / 2, height / 2);
  context.fillStyle = createVerticalGradient(context, height, ['#565B63', '#33373D', '#1E2024']);
  context.fillRect(-width / 2, -height / 2, width, height);
  context.scale(magnification, magnification);
  if (framedRow === 'sale') context.translate(0, ROW_PITCH);
  rows.forEach((row) => drawRow(context, row, isFogged));
  context.restore();

  const glare = context.createRadialGradient(240, 520, 0, 240, 520, 520);
  glare.addColorStop(0, isTorchOn ? '#FFFFFF55' : '#FFFFFF1C');
  glare.addColorStop(1, '#FFFFFF00');
  context.fillStyle = glare;
  context.fillRect(0, 0, width, height);
}
