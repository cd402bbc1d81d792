import { clsx } from 'clsx';
import { View } from 'react-native';

import { AppText, type TextColor } from './AppText';

type Props = { label: string; value: string; valueColor?: TextColor; hasDivider?: boolean };

export function ValueRow({ label, value, valueColor, hasDivider }: Props) {
  return (
    <View
      accessible
      className={clsx(
        'flex-row flex-wrap justify-between gap-x-3 border-border pb-0.5',
        hasDivider && 'border-t pt-1.5',
      )}
    >
      <AppText color="muted" className="max-w-full">
        {label}
      </AppText>
      <AppText variant="strong" color={valueColor} className="max-w-full">
        {value}
      </AppText>
    </View>
  );
}
