import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues> = TextFieldProps & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
};

/** A `TextField` bound to a react-hook-form value and its validation error. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: Props<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      errorMessage={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}
