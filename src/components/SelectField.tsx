import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Keyboard, Pressable, View } from 'react-native';

import { colors } from '@/theme';

import { AppText } from './AppText';

type Props = { label: string; value: string; className?: string; onPress: () => void };

/** Shows the current value of a picker and opens it. */
export function SelectField({ label, value, className, onPress }: Props) {
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${value}`}
      className={clsx(
        'min-h-14 justify-center rounded-xl border border-border bg-input py-1.5 pl-2.5 pr-2 active:bg-accentTint',
        className,
      )}
      onPress={handlePress}
    >
      <View className="flex-row items-center justify-between gap-1">
        <AppText variant="label" color="muted">
          {label}
        </AppText>
        <ChevronDown size={16} color={colors.muted} />
      </View>
      <AppText variant="strong" numberOfLines={1}>
        {value}
      </AppText>
    </Pressable>
  );
}
