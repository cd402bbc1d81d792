import { clsx } from 'clsx';
import { Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme';

const VARIANT_CLASSES = {
  display: 'font-roboto-bold text-[44px] leading-[54px]',
  headline: 'font-roboto-bold text-[28px] leading-[34px]',
  title: 'font-roboto-bold text-[22px] leading-7',
  heading: 'font-roboto-bold text-lg leading-6',
  strong: 'font-roboto-bold text-base leading-[22px]',
  body: 'font-roboto text-base leading-[22px]',
  captionStrong: 'font-roboto-bold text-sm',
  caption: 'font-roboto text-sm',
  label: 'font-roboto-medium text-[13px] leading-[18px]',
  overline: 'font-roboto-bold text-[13px] uppercase leading-[18px] tracking-[1px]',
  unit: 'font-roboto-bold text-xs',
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
export function AppText({ variant = 'body', color = 'text', className, ...textProps }: Props) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(VARIANT_CLASSES[variant], COLOR_CLASSES[color], className)}
      {...textProps}
    />
  );
}
