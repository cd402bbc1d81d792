import { useFormState } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FieldError';
import { FormTextField } from '@/components/FormTextField';
import { PumpResetChip } from '@/components/PumpResetChip';
import type { Measurement } from '@/domain/measurement';
import { parseTotal } from '@/domain/volume';
import { MAX_DISPLAY_FONT_SCALE } from '@/theme';
import { formatGallons } from '@/utils/formatNumbers';

import { ElapsedField } from './ElapsedField';
import { NetVolumeField } from './NetVolumeField';
import type { ReadingForm } from './useReadingForm';

/** The width of a digit in a `compactGallons` field, and of that field's padding and borders. */
const DIGIT_WIDTH_DP = 12;
const FIELD_INSET_DP = 28;

function formatSubtraction(measurement: Measurement & { mode: 'camera' }): string {
  const { stopTotal, startTotal, offsetGal, netGal } = measurement;
  const operands = offsetGal === 0 ? [stopTotal, startTotal] : [stopTotal, startTotal, offsetGal];
  return `${operands.map(formatGallons).join(' − ')} = ${formatGallons(netGal)} gal`;
}

type Props = { readingForm: ReadingForm; elapsedMs: number };

export function CameraTotalFields({ readingForm, elapsedMs }: Props) {
  const { form, draft, measurement, measurementError } = readingForm;
  const { errors } = useFormState({ control: form.control });
  const startTotal = parseTotal(draft.startTotalText);
  // The fields wrap onto two rows when one row would clip a long total.
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_DISPLAY_FONT_SCALE);
  const characterCount = Math.max(draft.startTotalText.length, draft.stopTotalText.length);
  const flexBasis = FIELD_INSET_DP + characterCount * DIGIT_WIDTH_DP * fontScale;

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <View className="shrink grow" style={{ flexBasis }}>
          <FormTextField
            control={form.control}
            name="startTotalText"
            label="Start total"
            variant="compactGallons"
          />
        </View>
        <View className="shrink grow" style={{ flexBasis }}>
          <FormTextField
            control={form.control}
            name="stopTotalText"
            label="Stop total"
            variant="compactGallons"
            isInvalid={Boolean(errors.stopTotalText ?? measurementError)}
          />
        </View>
      </View>
      <FieldError message={measurementError} />
      {startTotal.isValid && (
        <PumpResetChip
          startTotal={startTotal.value}
          onPress={() =>
            form.setValue('startTotalText', formatGallons(0), { shouldValidate: true })
          }
        />
      )}
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <NetVolumeField netGal={measurement?.netGal} />
        </View>
        <View className="flex-1">
          <ElapsedField elapsedMs={elapsedMs} />
        </View>
      </View>
      {measurement?.mode === 'camera' && (
        <AppText variant="caption" color="muted">
          {formatSubtraction(measurement)}
        </AppText>
      )}
    </View>
  );
}
