import {createContext, use} from 'react';
import {TextInput} from 'react-native';

import {useServices} from '@/services/ServicesContext';
import {MIN_TOUCH_TARGET, RADIUS, SPACING} from '@/styles/tokens';
import {FONTS} from '@/styles/typography';
import {createThemedStyles, useTheme} from '@/styles/useTheme';

export const IsInSheetContext = createContext(false);

/** Returns the input component for the current container, with the props that every field shares. */
export function useFieldInput() {
  const {SheetTextInput} = useServices();
  const {colors, scheme} = useTheme();
  return {
    // A sheet moves above the keyboard only for its own input component.
    Input: use(IsInSheetContext) ? SheetTextInput : TextInput,
    sharedProps: {
      keyboardAppearance: scheme,
      placeholderTextColor: colors.textTertiary,
      maxFontSizeMultiplier: 2,
    },
  };
}

export const useFieldStyles = createThemedStyles(({colors}) => ({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  focusedBox: {borderColor: colors.primary},
  invalidBox: {borderColor: colors.rose},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingVertical: 14,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {minHeight: 104, textAlignVertical: 'top'},
}));
