import { useState } from 'react';
import { View } from 'react-native';

import { getFuelName, isSameFuel, parseFuel, type Fuel } from '@/domain/grade';

import { BottomSheet } from '../BottomSheet';
import { OptionRow } from '../OptionRow';
import { ScrollContent } from '../ScrollContent';
import { SingleFieldForm } from '../SingleFieldForm';

type Props = {
  fuels: Fuel[];
  selectedFuel: Fuel;
  onSelect: (fuel: Fuel) => void;
  onClose: () => void;
};

export function GradePickerSheet({ fuels, selectedFuel, onSelect, onClose }: Props) {
  const [isNamingGrade, setIsNamingGrade] = useState(false);

  return (
    <BottomSheet title={isNamingGrade ? 'Other grade' : 'Choose a grade'} onClose={onClose}>
      <ScrollContent>
        {isNamingGrade ? (
          <SingleFieldForm
            autoFocus
            autoCapitalize="words"
            label="Grade name"
            placeholder="Such as Kerosene"
            submitLabel="Use this grade"
            parseText={(text) => parseFuel(text, fuels)}
            onSubmit={onSelect}
          />
        ) : (
          <View className="gap-2">
            {fuels.map((fuel) => (
              <OptionRow
                key={getFuelName(fuel)}
                label={getFuelName(fuel)}
                isSelected={isSameFuel(fuel, selectedFuel)}
                onPress={() => onSelect(fuel)}
              />
            ))}
            <OptionRow label="Other" isSelected={false} onPress={() => setIsNamingGrade(true)} />
          </View>
        )}
      </ScrollContent>
    </BottomSheet>
  );
}
