import { View } from 'react-native';

import { parsePumpNumber } from '@/domain/pump';

import { BottomSheet } from '../BottomSheet';
import { DeferredContent } from '../DeferredContent';
import { ScrollContent } from '../ScrollContent';
import { SingleFieldForm } from '../SingleFieldForm';
import { PRESET_PUMP_NUMBERS, PumpGrid } from './PumpGrid';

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
        // Like the grid, the form reserves its height and mounts while the sheet slides in.
        <View className="min-h-[142px]">
          <DeferredContent>
            <SingleFieldForm
              autoCapitalize="characters"
              label="Other pump number"
              placeholder="Such as 2A"
              initialText={
                PRESET_PUMP_NUMBERS.includes(selectedPumpNumber) ? '' : selectedPumpNumber
              }
              submitLabel="Use this number"
              parseText={parsePumpNumber}
              onSubmit={onSelect}
            />
          </DeferredContent>
        </View>
      }
    >
      <ScrollContent>
        <PumpGrid selectedPumpNumber={selectedPumpNumber} onSelect={onSelect} />
      </ScrollContent>
    </BottomSheet>
  );
}
