import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { Pressable } from 'react-native';

import { colors } from '@/theme';

import { AppText } from './AppText';

type Props = { label: string; isSelected: boolean; onPress: () => void };

export function OptionRow({ label, isSelected, onPress }: Props) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      className={clsx(
        'min-h-[52px] flex-row items-center gap-2 rounded-xl border px-4 py-2 active:bg-accentTint',
        isSelected ? 'border-accent bg-accentTint' : 'border-border bg-input',
      )}
      onPress={onPress}
    >
      <AppText variant="heading" className="flex-1">
        {label}
      </AppText>
      {isSelected && <Check size={22} color={colors.accent} />}
    </Pressable>
  );
}
