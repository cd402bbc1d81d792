import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { View, type TextInputProps } from 'react-native';
import { object } from 'yup';

import type { Validation } from '@/domain/validation';
import { createTextSchema } from '@/utils/createTextSchema';

import { ActionButton } from './ActionButton';
import { FormTextField } from './FormTextField';

type Props<Value> = Pick<TextInputProps, 'autoCapitalize' | 'autoFocus' | 'placeholder'> & {
  label: string;
  initialText?: string;
  submitLabel: string;
  parseText: (text: string) => Validation<Value>;
  onSubmit: (value: Value) => void;
};

export function SingleFieldForm<Value>({
  initialText = '',
  submitLabel,
  parseText,
  onSubmit,
  ...textFieldProps
}: Props<Value>) {
  const { control, handleSubmit } = useForm({
    defaultValues: { text: initialText },
    resolver: yupResolver(object({ text: createTextSchema(parseText) })),
  });

  const submitForm = handleSubmit(({ text }) => {
    const result = parseText(text);
    if (result.isValid) onSubmit(result.value);
  });

  return (
    <View className="gap-3">
      <FormTextField
        control={control}
        name="text"
        autoCorrect={false}
        submitBehavior="submit"
        onSubmitEditing={() => void submitForm()}
        {...textFieldProps}
      />
      <ActionButton label={submitLabel} onPress={() => void submitForm()} />
    </View>
  );
}
