import { GlobalFonts } from '@napi-rs/canvas';

import type { Point } from './geometry';
import type { Random } from './random';
import { formatGray, type Surface } from './surface';

/** Fonts come from a package, not from the system, so that a seed renders alike everywhere. */
const FONT_NAMES = ['300Light', '400Regular', '500Medium', '700Bold', '700Bold_Italic', '900Black'];
const FONT_SIZE_PX = 32;

const WORDS = [
  ...['Gallons', 'Gal', 'Total', 'Sale', 'This sale', 'Price', 'per gallon', 'Diesel', 'Volume'],
  ...['Litres', 'Liter', 'L', 'Euro', '$', '€', '€/L', 'Литры', 'Рублей', 'Сумма', 'min 2 L'],
];
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdeghilmnoprstuБГДИЛПЦЧШ/'];

export type Print = {
  text: string;
  /** The point, in panel coordinates, at half the height of the text on its aligned side. */
  anchor: Point;
  alignment: 'left' | 'center' | 'right';
  /** In digit heights. */
  fontSize: number;
  level: number;
};

export function sampleWord(random: Random): string {
  const isRandomLetters = random.sampleBoolean(0.4);
  const letterCount = random.sampleInteger(2, 9);
  const word = isRandomLetters
    ? Array.from({ length: letterCount }, () => random.sampleElement(LETTERS)).join('')
    : random.sampleElement(WORDS);
  const isUpperCase = random.sampleBoolean(0.5);
  return isUpperCase ? word.toUpperCase() : word;
}

export function drawPrint(random: Random, { context, project }: Surface, print: Print): void {
  const [anchorX, anchorY] = print.anchor;
  const widthRatio = random.sampleUniform(0.7, 1.15);
  const unitsPerFontPixel = print.fontSize / FONT_SIZE_PX;
  const [x, y] = project(print.anchor);
  const [rightX, rightY] = project([anchorX + unitsPerFontPixel * widthRatio, anchorY]);
  const [belowX, belowY] = project([anchorX, anchorY + unitsPerFontPixel]);

  context.save();
  context.setTransform(rightX - x, rightY - y, belowX - x, belowY - y, x, y);
  context.font = `${FONT_SIZE_PX}px ${loadFontFamily(random.sampleElement(FONT_NAMES))}`;
  context.textAlign = print.alignment;
  context.textBaseline = 'middle';
  context.fillStyle = formatGray(print.level);
  context.fillText(print.text, 0, 0);
  context.restore();
}

const loadedFontFamilies = new Set<string>();

function loadFontFamily(fontName: string): string {
  const family = `Roboto_${fontName}`;
  if (!loadedFontFamilies.has(family)) {
    const fontPath = require.resolve(`@expo-google-fonts/roboto/${fontName}/${family}.ttf`);
    GlobalFonts.registerFromPath(fontPath, family);
    loadedFontFamilies.add(family);
  }
  return family;
}
