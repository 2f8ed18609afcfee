import {useTranslation} from 'react-i18next';
import {View, type TextInputProps} from 'react-native';

import {SPACING} from '@/styles/tokens';

import {IconButton} from './Button';
import {Icon} from './Icon';
import {useFieldInput, useFieldStyles} from './useFieldInput';

interface SearchFieldProps extends TextInputProps {
  /** The accessible name and the default placeholder. */
  label: string;
  value: string;
  onChangeText(value: string): void;
}

export function SearchField({label, ...inputProps}: SearchFieldProps) {
  const {t} = useTranslation();
  const styles = useFieldStyles();
  const {Input, sharedProps} = useFieldInput();
  return (
    <View style={[styles.box, {paddingRight: SPACING.xs}]}>
      <Icon name="search" color="textTertiary" />
      <Input
        {...sharedProps}
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          label={t('clearSearch')}
          icon="close-circle"
          color="textTertiary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
