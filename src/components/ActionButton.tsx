import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { colors, MAX_DISPLAY_FONT_SCALE } from '@/theme';

import { AppText } from './AppText';
import { ScalingPressable } from './ScalingPressable';

const VARIANTS = {
  primary: { className: 'border-accent bg-accent', color: 'onAccent' },
  danger: { className: 'border-red bg-red', color: 'onAccent' },
  secondary: { className: 'border-controlBorder bg-transparent', color: 'text' },
} as const;

const DISABLED_APPEARANCE = { className: 'border-border bg-bezel', color: 'muted' } as const;

type Props = {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  onPress: () => void;
};

/** In a `ButtonRow`, a filled button takes most of the free width. */
export function ActionButton({
  label,
  variant = 'primary',
  icon: Icon,
  isDisabled,
  onPress,
}: Props) {
  const { className, color } = isDisabled ? DISABLED_APPEARANCE : VARIANTS[variant];
  return (
    <ScalingPressable
      label={label}
      className={clsx('max-w-full', variant === 'secondary' ? 'grow' : 'grow-[6]')}
      isDisabled={isDisabled}
      onPress={onPress}
    >
      <View
        className={clsx(
          'min-h-14 flex-row items-center justify-center gap-2 rounded-xl border px-4 py-2',
          className,
        )}
      >
        {Icon && <Icon size={22} strokeWidth={2.25} color={colors[color]} />}
        <AppText
          variant="heading"
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          color={color}
          className="shrink text-center"
        >
          {label}
        </AppText>
      </View>
    </ScalingPressable>
  );
}
