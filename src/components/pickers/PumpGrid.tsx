import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { MAX_DISPLAY_FONT_SCALE } from '@/theme';

import { AppText } from '../AppText';
import { DeferredContent } from '../DeferredContent';

export const PRESET_PUMP_NUMBERS = Array.from({ length: 25 }, (_, index) => String(index + 1));

type Props = { selectedPumpNumber: string; onSelect: (pumpNumber: string) => void };

/** Reserves the height of its five rows, which mount while the sheet slides in. */
export function PumpGrid({ selectedPumpNumber, onSelect }: Props) {
  return (
    <View className="min-h-[272px] flex-row flex-wrap gap-2">
      <DeferredContent>
        {PRESET_PUMP_NUMBERS.map((pumpNumber) => {
          const isSelected = pumpNumber === selectedPumpNumber;
          return (
            <Pressable
              key={pumpNumber}
              role="radio"
              aria-checked={isSelected}
              className={clsx(
                'min-h-touch grow basis-[17%] items-center justify-center rounded-xl border active:opacity-70',
                isSelected ? 'border-accent bg-accent' : 'border-border bg-input',
              )}
              onPress={() => onSelect(pumpNumber)}
            >
              <AppText
                variant="title"
                color={isSelected ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
              >
                {pumpNumber}
              </AppText>
            </Pressable>
          );
        })}
      </DeferredContent>
    </View>
  );
}
