import { clsx } from 'clsx';
import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { colors, MAX_DISPLAY_FONT_SCALE, MAX_FONT_SCALE } from '@/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

const GALLONS_PROPS = {
  maxFontSizeMultiplier: MAX_DISPLAY_FONT_SCALE,
  inputMode: 'decimal',
  placeholder: '0.000',
  // "done" would add a toolbar to the iOS keypad, which leaves no room on a short screen.
  returnKeyType: 'default',
} satisfies TextInputProps;

// Sizes without a line height: iOS shifts the text of an input that has one.
const VARIANT_PROPS = {
  text: {
    className: 'min-h-[52px] bg-input py-3 text-[17px] text-text',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  },
  note: {
    className: 'min-h-20 bg-input py-3 text-[17px] text-text',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    multiline: true,
    placeholder: 'Optional',
    submitBehavior: 'blurAndSubmit',
    textAlignVertical: 'top',
  },
  gallons: {
    ...GALLONS_PROPS,
    className: 'min-h-[60px] bg-glass py-0 text-right text-[34px] text-amber',
  },
  compactGallons: {
    ...GALLONS_PROPS,
    className: 'min-h-[52px] bg-glass py-0 text-right text-[21px] text-amber',
  },
} satisfies Record<string, TextInputProps>;

export type TextFieldProps = TextInputProps & {
  ref?: Ref<TextInput>;
  label: string;
  variant?: keyof typeof VARIANT_PROPS;
  errorMessage?: string;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
};

export function TextField({
  label,
  variant = 'text',
  errorMessage,
  isInvalid,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const { className, ...variantProps } = VARIANT_PROPS[variant];
  const validBorderClass = isFocused ? 'border-accent' : 'border-border';

  return (
    <View className="gap-1">
      <AppText
        aria-hidden
        variant="label"
        color="muted"
        maxFontSizeMultiplier={variantProps.maxFontSizeMultiplier}
      >
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        className={clsx(
          'rounded-xl border-2 px-3 font-roboto-bold',
          isInvalid || errorMessage ? 'border-red' : validBorderClass,
          className,
        )}
        keyboardAppearance="dark"
        placeholderTextColor={colors.placeholder}
        selectionColor={colors.accent}
        returnKeyType="done"
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...variantProps}
        {...inputProps}
      />
      <FieldError message={errorMessage} />
    </View>
  );
}
