import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { FormTextField } from '@/components/FormTextField';
import { PumpResetChip } from '@/components/PumpResetChip';
import { parseTotal } from '@/domain/volume';
import { formatGallons } from '@/utils/formatNumbers';

import { ElapsedField } from './ElapsedField';
import { NetVolumeField } from './NetVolumeField';
import type { ReadingForm } from './useReadingForm';

type Props = { readingForm: ReadingForm; elapsedMs: number };

export function CameraTotalFields({ readingForm, elapsedMs }: Props) {
  const { form, draft, measurement, measurementError } = readingForm;
  const { errors } = useFormState({ control: form.control });
  const startTotal = parseTotal(draft.startTotalText);

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <View className="flex-1">
          <FormTextField
            control={form.control}
            name="startTotalText"
            label="Start total"
            variant="compactGallons"
          />
        </View>
        <View className="flex-1">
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
        <View className="flex-[3]">
          <NetVolumeField measurement={measurement} />
        </View>
        <View className="flex-[2]">
          <ElapsedField elapsedMs={elapsedMs} />
        </View>
      </View>
    </View>
  );
}
