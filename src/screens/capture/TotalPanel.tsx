import Check from 'lucide-react-native/icons/check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { InstrumentPanel } from '@/components/InstrumentPanel';
import { LedDisplay } from '@/components/LedDisplay';
import { ScalingPressable } from '@/components/ScalingPressable';
import { StatusPill } from '@/components/StatusPill';
import { hasGallonsPrecision, type TotalSample } from '@/domain/recognition';
import { MAX_DISPLAY_FONT_SCALE } from '@/theme';

type Props = {
  label: string;
  /** Null while the search continues. */
  total: TotalSample | null;
  isCompact: boolean;
  onEdit: () => void;
};

function TotalIndicator({ total }: Pick<Props, 'total'>) {
  if (!total) return <StatusPill label="Looking" icon={ScanLine} color="amber" />;
  if (hasGallonsPrecision(total)) return <StatusPill label="Read" icon={Check} color="green" />;
  return <StatusPill label="Check" icon={TriangleAlert} color="amber" />;
}

export function TotalPanel({ label, total, isCompact, onEdit }: Props) {
  const digits = total?.value.toFixed(total.decimalCount);
  return (
    <View className="gap-2">
      <ScalingPressable
        label={total ? `${label} ${digits}, edit` : 'Type the total'}
        onPress={onEdit}
      >
        <InstrumentPanel label={label} indicator={<TotalIndicator total={total} />}>
          <View aria-hidden className="pb-1">
            <LedDisplay
              label={label}
              text={digits ?? '-.---'}
              template="8888.888"
              color="amber"
              maxFontSize={isCompact ? 34 : 48}
            />
          </View>
        </InstrumentPanel>
      </ScalingPressable>
      <AppText
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        className="text-center"
      >
        {total
          ? 'Not what the pump shows? Tap it to fix it.'
          : 'Or tap the panel to type the total.'}
      </AppText>
    </View>
  );
}
