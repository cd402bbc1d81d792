import History from 'lucide-react-native/icons/history';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { ShortcutChip } from '@/components/ShortcutChip';
import { TextField } from '@/components/TextField';
import { useDrawLog } from '@/contexts/DrawLogContext';
import { suggestReadingGal } from '@/domain/suggestions';
import { formatGallons } from '@/utils/formatNumbers';

import { ElapsedField } from './ElapsedField';
import type { ReadingForm } from './useReadingForm';

type Props = { readingForm: ReadingForm; elapsedMs: number };

export function ManualReadingFields({ readingForm: { form, measurementError }, elapsedMs }: Props) {
  const suggestedGal = suggestReadingGal(useDrawLog().draws);
  const {
    field: { value: readingText, onChange: setReadingText },
    fieldState,
  } = useController({ control: form.control, name: 'readingText' });
  const errorMessage = measurementError ?? fieldState.error?.message;

  return (
    <View className="gap-2">
      <View className="flex-row items-end gap-2">
        <View className="flex-[3]">
          <TextField
            autoFocus
            label="Gallons on the pump"
            variant="gallons"
            value={readingText}
            isInvalid={errorMessage !== undefined}
            onChangeText={setReadingText}
          />
        </View>
        <View className="flex-[2]">
          <ElapsedField elapsedMs={elapsedMs} />
        </View>
      </View>
      <FieldError message={errorMessage} />
      {suggestedGal !== null && readingText === '' && (
        <ShortcutChip
          label={`Same as last: ${formatGallons(suggestedGal)} gal`}
          icon={History}
          onPress={() => setReadingText(formatGallons(suggestedGal))}
        />
      )}
    </View>
  );
}
