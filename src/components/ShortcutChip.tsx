import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';

import { colors, MAX_DISPLAY_FONT_SCALE } from '@/theme';

import { AppText } from './AppText';

type Props = { label: string; icon?: LucideIcon; onPress: () => void };

/** An optional one-tap action, less prominent than an `ActionButton`. */
export function ShortcutChip({ label, icon: Icon, onPress }: Props) {
  return (
    <Pressable
      role="button"
      className="min-h-touch max-w-full grow flex-row items-center justify-center gap-1.5 rounded-xl bg-accentTint px-3 py-1 active:opacity-70"
      onPress={onPress}
    >
      {Icon && <Icon size={18} color={colors.accent} />}
      <AppText
        variant="strong"
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
