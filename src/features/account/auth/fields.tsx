import {useState} from 'react';
import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';

import {IconButton} from '@/components/Button';
import {FormTextField} from '@/components/TextField';
import {DISPLAY_NAME_LIMITS} from '@contracts/profile';

import {MIN_PASSWORD_LENGTH} from './formSchemas';

interface FieldProps<Values extends FieldValues> extends Pick<
  TextInputProps,
  'autoFocus' | 'enterKeyHint' | 'onSubmitEditing'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  hint?: string;
  error?: string;
}

export function EmailField<Values extends FieldValues>(
  props: FieldProps<Values>,
) {
  const {t} = useTranslation('account');
  return (
    <FormTextField
      label={t('fields.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password only with a field of the `username` type.
      textContentType="username"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: FieldProps<Values> & {isNew?: boolean}) {
  const {t} = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={t('fields.password')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      passwordRules={isNew ? `minlength: ${MIN_PASSWORD_LENGTH};` : undefined}
      trailing={
        <IconButton
          label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function DisplayNameField<Values extends FieldValues>(
  props: FieldProps<Values>,
) {
  const {t} = useTranslation('account');
  return (
    <FormTextField
      label={t('fields.displayName')}
      hint={t('fields.displayNameHint')}
      maxLength={DISPLAY_NAME_LIMITS.max}
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="given-name"
      enterKeyHint="done"
      {...props}
    />
  );
}
