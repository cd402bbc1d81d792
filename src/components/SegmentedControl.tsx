import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';

type Props<Option> = {
  label: string;
  isLabelVisible?: boolean;
  options: readonly Option[];
  selectedOption: Option;
  className?: string;
  formatOption: (option: Option) => string;
  onSelect: (option: Option) => void;
};

export function SegmentedControl<Option extends string | number>({
  label,
  isLabelVisible = true,
  options,
  selectedOption,
  className,
  formatOption,
  onSelect,
}: Props<Option>) {
  return (
    <View className={clsx('gap-1', className)}>
      {isLabelVisible && (
        <AppText variant="label" color="muted">
          {label}
        </AppText>
      )}
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row rounded-xl border border-border bg-input px-[3px]"
      >
        {options.map((option) => {
          const isSelected = option === selectedOption;
          return (
            <Pressable
              key={option}
              role="radio"
              aria-checked={isSelected}
              className="min-h-touch min-w-touch grow py-[3px] active:opacity-70"
              onPress={() => onSelect(option)}
            >
              <View
                className={clsx(
                  'grow items-center justify-center rounded-lg px-1',
                  isSelected ? 'bg-accent' : 'bg-input',
                )}
              >
                <AppText variant="captionStrong" color={isSelected ? 'onAccent' : 'muted'}>
                  {formatOption(option)}
                </AppText>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
