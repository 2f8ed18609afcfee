import type {PropsWithChildren} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {IconButton} from '@/components/Button';
import {ChipGroup} from '@/components/Chip';
import {Column, Row} from '@/components/Layout';
import {PassageText} from '@/features/bible/PassageText';
import {formatReference} from '@/lib/scripture/passage';
import {CONTENT_COLUMN, SCREEN_PADDING, SPACING} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';

import {ENTRY_TYPES} from '../data/entry';
import {PromptQuote} from '../PromptQuote';
import type {EditorControl} from './editorForm';

/** The type, prompt and passages, below `children`. It shrinks and scrolls to leave room for the text. */
export function EntryDetails({
  control,
  children,
}: PropsWithChildren<{control: EditorControl}>) {
  const {t} = useTranslation('journal');
  const styles = useStyles();
  const {field: type} = useController({control, name: 'type'});
  const {field: promptId} = useController({control, name: 'promptId'});
  const {field: verseRefs} = useController({control, name: 'verseRefs'});
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      {children}
      <ChipGroup
        label={t('typeLabel')}
        isScrollable
        options={ENTRY_TYPES.map(value => ({
          value,
          label: t(`types.${value}`),
        }))}
        value={type.value}
        onChange={type.onChange}
      />
      <PromptQuote promptId={promptId.value}>
        <IconButton
          label={t('editor.removePrompt')}
          icon="close"
          color="textTertiary"
          onPress={() => promptId.onChange(null)}
        />
      </PromptQuote>
      {verseRefs.value.map(reference => (
        <Row key={reference} gap="xs" style={styles.passage}>
          <Column isFlexible>
            <PassageText
              reference={reference}
              variant="prose"
              color="textSecondary"
              numberOfLines={3}
            />
          </Column>
          <IconButton
            label={t('editor.removeReference', {
              reference: formatReference(reference),
            })}
            icon="close"
            color="textTertiary"
            onPress={() =>
              verseRefs.onChange(
                verseRefs.value.filter(other => other !== reference),
              )
            }
          />
        </Row>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  scrollView: {
    flexGrow: 0,
    maxHeight: '30%',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    marginBottom: SPACING.sm,
  },
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  passage: {
    paddingLeft: SPACING.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.primary,
  },
}));
