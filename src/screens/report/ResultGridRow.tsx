import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getPumpNumberVariant } from '@/components/getPumpNumberVariant';
import { getFuelName, type Fuel } from '@/domain/grade';
import type { GridRow } from '@/domain/resultGrid';
import { MAX_DISPLAY_FONT_SCALE } from '@/theme';

import { ResultCell, UntestedCell } from './ResultCell';

const PUMP_COLUMN_CLASSES = 'w-12 text-center';

export function ResultGridHeader({ fuels }: { fuels: Fuel[] }) {
  return ['Pump', ...fuels.map(getFuelName)].map((label, columnIndex) => (
    <AppText
      key={columnIndex}
      variant="unit"
      color="muted"
      maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      className={columnIndex === 0 ? PUMP_COLUMN_CLASSES : 'flex-1 text-center'}
    >
      {label}
    </AppText>
  ));
}

export type GridActions = {
  onOpenDraw: (drawId: string) => void;
  /** Omitted for a past visit. */
  onTest?: (pumpNumber: string, fuel: Fuel) => void;
};

type Props = GridActions & { row: GridRow };

export function ResultGridRow({ row: { pumpNumber, cells }, onOpenDraw, onTest }: Props) {
  return (
    <View className="flex-row gap-1 pb-1">
      <AppText
        aria-hidden
        variant={getPumpNumberVariant(pumpNumber)}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        className={`${PUMP_COLUMN_CLASSES} self-center`}
      >
        {pumpNumber}
      </AppText>
      {cells.map(({ fuel, draw, isAvailable }) => {
        const label = `Pump ${pumpNumber}, ${getFuelName(fuel)}`;
        return draw ? (
          <ResultCell key={label} label={label} draw={draw} onPress={() => onOpenDraw(draw.id)} />
        ) : (
          <UntestedCell
            key={label}
            label={label}
            onPress={onTest && isAvailable ? () => onTest(pumpNumber, fuel) : undefined}
          />
        );
      })}
    </View>
  );
}
