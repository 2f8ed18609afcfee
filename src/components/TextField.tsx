import {useState, type ReactNode, type Ref} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View, type TextInput, type TextInputProps} from 'react-native';

import {replaceLineBreaks} from '@/lib/text/replaceLineBreaks';
import {countCodePoints} from '@contracts/text';

import {FieldError} from './FieldError';
import {Column, Row} from './Layout';
import {ThemedText} from './ThemedText';
import {useFieldInput, useFieldStyles} from './useFieldInput';

const WRAPPING_PROPS = {
  multiline: true,
  submitBehavior: 'blurAndSubmit',
  returnKeyType: 'done',
} as const;

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  /** In code points. Longer text is kept and marked as an error, never cut. */
  maxLength?: number;
  hint?: string;
  error?: string;
  trailing?: ReactNode;
  /** One line of text that wraps as it grows. The return key closes the keyboard. */
  isWrapping?: boolean;
  /** Lets a form move the focus: to the next field, or to the first invalid one. */
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  value,
  maxLength,
  hint,
  error,
  trailing,
  isWrapping,
  style,
  onChangeText,
  onBlur,
  onFocus,
  ...inputProps
}: TextFieldProps) {
  const {t} = useTranslation();
  const styles = useFieldStyles();
  const {Input, sharedProps} = useFieldInput();
  const [isFocused, setIsFocused] = useState(false);

  const length = countCodePoints(value.trim().normalize('NFC'));
  const limit = maxLength ?? Infinity;
  const excessCount = length - limit;
  const errorMessage =
    excessCount > 0
      ? t('field.tooLong', {count: excessCount, maxLength: limit})
      : error;

  return (
    <Column gap="sm">
      <Row gap="sm" align="flex-end">
        <ThemedText variant="label" color="textSecondary" style={{flex: 1}}>
          {label}
        </ThemedText>
        {maxLength !== undefined && (
          <ThemedText
            variant="caption"
            color={excessCount > 0 ? 'rose' : 'textTertiary'}
            isTabular
            maxFontSizeMultiplier={1.2}>
            {t('field.counter', {length, maxLength})}
          </ThemedText>
        )}
      </Row>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          !!errorMessage && styles.invalidBox,
        ]}>
        <Input
          {...sharedProps}
          {...(isWrapping && WRAPPING_PROPS)}
          {...inputProps}
          aria-label={label}
          value={value}
          onChangeText={text =>
            onChangeText?.(isWrapping ? replaceLineBreaks(text) : text)
          }
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            style,
          ]}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} />
      {!!hint && !errorMessage && (
        <ThemedText variant="caption" color="textTertiary">
          {hint}
        </ThemedText>
      )}
    </Column>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/**
 * A TextField bound to react-hook-form. Use it in a Sheet: a value held outside the sheet's
 * portal arrives one render late, which moves the caret.
 */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control, name});
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error ?? fieldState.error?.message}
    />
  );
}
