import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { parsePumpNumber } from '@/domain/pump';
import { MAX_DISPLAY_FONT_SCALE } from '@/theme';

import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { ScrollContent } from '../ScrollContent';
import { SingleFieldForm } from '../SingleFieldForm';

const PRESET_PUMP_NUMBERS = Array.from({ length: 25 }, (_, index) => String(index + 1));

type Props = {
  selectedPumpNumber: string;
  onSelect: (pumpNumber: string) => void;
  onClose: () => void;
};

export function PumpPickerSheet({ selectedPumpNumber, onSelect, onClose }: Props) {
  return (
    <BottomSheet
      title="Choose a pump"
      onClose={onClose}
      footer={
        <SingleFieldForm
          autoCapitalize="characters"
          label="Other pump number"
          placeholder="Such as 2A"
          initialText={PRESET_PUMP_NUMBERS.includes(selectedPumpNumber) ? '' : selectedPumpNumber}
          submitLabel="Use this number"
          parseText={parsePumpNumber}
          onSubmit={onSelect}
        />
      }
    >
      <ScrollContent>
        <View className="-m-1 flex-row flex-wrap">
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
        </View>
      </ScrollContent>
    </BottomSheet>
  );
}
