import { clsx } from 'clsx';
import { PixelRatio, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme';

const VARIANT_CLASSES = {
  display: { font: 'font-roboto-bold text-[44px]', leading: 'leading-[54px]' },
  headline: { font: 'font-roboto-bold text-[28px]', leading: 'leading-[34px]' },
  title: { font: 'font-roboto-bold text-[22px]', leading: 'leading-[28px]' },
  heading: { font: 'font-roboto-bold text-[18px]', leading: 'leading-[24px]' },
  strong: { font: 'font-roboto-bold text-[16px]', leading: 'leading-[22px]' },
  body: { font: 'font-roboto text-[16px]', leading: 'leading-[22px]' },
  captionStrong: { font: 'font-roboto-bold text-[14px]', leading: 'leading-[20px]' },
  caption: { font: 'font-roboto text-[14px]', leading: 'leading-[20px]' },
  label: { font: 'font-roboto-medium text-[13px]', leading: 'leading-[18px]' },
  overline: {
    font: 'font-roboto-bold text-[13px] uppercase tracking-[1px]',
    leading: 'leading-[18px]',
  },
  unit: { font: 'font-roboto-bold text-[12px]', leading: 'leading-[16px]' },
};

const COLOR_CLASSES = {
  text: 'text-text',
  muted: 'text-muted',
  onAccent: 'text-onAccent',
  accent: 'text-accent',
  amber: 'text-amber',
  green: 'text-green',
  red: 'text-red',
};

export type TextColor = keyof typeof COLOR_CLASSES;

type Props = TextProps & { variant?: keyof typeof VARIANT_CLASSES; color?: TextColor };

/** `className` is for layout only: `variant` and `color` set the type. */
export function AppText({
  variant = 'body',
  color = 'text',
  maxFontSizeMultiplier,
  className,
  ...textProps
}: Props) {
  const { font, leading } = VARIANT_CLASSES[variant];
  const maxFontScale = maxFontSizeMultiplier ?? MAX_FONT_SCALE;
  // Android scales a line height past the maximum, so capped text uses the font's own.
  const isCapped = PixelRatio.getFontScale() > maxFontScale;
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      className={clsx(font, !isCapped && leading, COLOR_CLASSES[color], className)}
      {...textProps}
    />
  );
}
