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
    <View className="-m-1 min-h-[280px] flex-row flex-wrap">
      <DeferredContent>
        {PRESET_PUMP_NUMBERS.map((pumpNumber) => {
          const isSelected = pumpNumber === selectedPumpNumber;
          return (
            <Pressable
              key={pumpNumber}
              role="radio"
              aria-checked={isSelected}
              className="w-1/5 p-1 active:opacity-70"
              onPress={() => onSelect(pumpNumber)}
            >
              <View
                className={clsx(
                  'min-h-touch items-center justify-center rounded-xl border',
                  isSelected ? 'border-accent bg-accent' : 'border-border bg-input',
                )}
              >
                <AppText
                  variant="title"
                  color={isSelected ? 'onAccent' : 'text'}
                  maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
                >
                  {pumpNumber}
                </AppText>
              </View>
            </Pressable>
          );
        })}
      </DeferredContent>
    </View>
  );
}
