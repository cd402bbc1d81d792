/** Renders the PNGs that app.json references from the SVGs in assets/icon. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createCanvas, loadImage } from '@napi-rs/canvas';
import { PNG } from 'pngjs';

/** A centered SVG. `scale` is its width as a fraction of the output width. */
type Layer = { svgFileName: string; scale: number };
type Icon = { pngFileName: string; hasAlpha: boolean; layers: Layer[] };

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const ICON_SIZE_PX = 1024;
const PNG_COLOR_TYPE = { rgb: 2, rgba: 6 } as const;

/** An adaptive icon is 108 dp wide, and only its central 66 dp circle survives every mask. */
const ADAPTIVE_DIAL_SCALE = 62 / 108;

const BACKGROUND_LAYER: Layer = { svgFileName: 'background.svg', scale: 1 };

const ICONS: Icon[] = [
  {
    pngFileName: 'icon.png',
    // App Store Connect rejects an icon with an alpha channel, even a fully opaque one.
    hasAlpha: false,
    layers: [BACKGROUND_LAYER, { svgFileName: 'dial.svg', scale: 0.87 }],
  },
  {
    pngFileName: 'android-icon-background.png',
    hasAlpha: false,
    layers: [BACKGROUND_LAYER],
  },
  {
    pngFileName: 'android-icon-foreground.png',
    hasAlpha: true,
    layers: [{ svgFileName: 'dial.svg', scale: ADAPTIVE_DIAL_SCALE }],
  },
  {
    pngFileName: 'android-icon-monochrome.png',
    hasAlpha: true,
    layers: [{ svgFileName: 'dial-monochrome.svg', scale: ADAPTIVE_DIAL_SCALE }],
  },
  {
    pngFileName: 'splash-icon.png',
    hasAlpha: true,
    layers: [{ svgFileName: 'dial.svg', scale: 1 }],
  },
];

async function renderIcon({ hasAlpha, layers }: Icon): Promise<Buffer> {
  const context = createCanvas(ICON_SIZE_PX, ICON_SIZE_PX).getContext('2d');
  context.imageSmoothingQuality = 'high';
  for (const { svgFileName, scale } of layers) {
    const image = await loadImage(path.join(ASSETS_DIRECTORY, 'icon', svgFileName));
    const sizePx = ICON_SIZE_PX * scale;
    const marginPx = (ICON_SIZE_PX - sizePx) / 2;
    context.drawImage(image, marginPx, marginPx, sizePx, sizePx);
  }

  // The canvas's own encoder always writes an alpha channel.
  const png = new PNG({ width: ICON_SIZE_PX, height: ICON_SIZE_PX });
  png.data.set(context.getImageData(0, 0, ICON_SIZE_PX, ICON_SIZE_PX).data);
  return PNG.sync.write(png, { colorType: hasAlpha ? PNG_COLOR_TYPE.rgba : PNG_COLOR_TYPE.rgb });
}

async function writeIcons(): Promise<void> {
  for (const icon of ICONS) {
    writeFileSync(path.join(ASSETS_DIRECTORY, icon.pngFileName), await renderIcon(icon));
    console.log(`Wrote assets/${icon.pngFileName}`);
  }
}

void writeIcons();
