import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {Button} from '@/components/Button';
import {useToast} from '@/components/Toast';
import {getPlan} from '@/content/plans/catalog';
import {PLAN_APPEARANCE} from '@/features/fasting/appearance';
import {SCREEN_PADDING, SPACING} from '@/styles/tokens';

import {useDailyPrompt} from '../DailyPromptRow';
import {MAX_REFERENCE_COUNT} from '../data/entry';
import {useLinkedFast} from '../data/useJournal';
import {FastPickerSheet} from '../FastPickerSheet';
import type {EditorControl} from './editorForm';
import {ReferenceSheet} from './ReferenceSheet';

/** Attaches a fast, a passage or today's prompt to the entry. */
export function EditorToolbar({control}: {control: EditorControl}) {
  const {t} = useTranslation('journal');
  const showToast = useToast();
  const dailyPrompt = useDailyPrompt();
  const {field: fastId} = useController({control, name: 'fastId'});
  const {field: promptId} = useController({control, name: 'promptId'});
  const {field: verseRefs} = useController({control, name: 'verseRefs'});
  const fast = useLinkedFast(fastId.value);
  const planTitle = fast && getPlan(fast.planId).title;
  const [openSheet, setOpenSheet] = useState<'fast' | 'reference' | null>(null);

  function openReferenceSheet() {
    if (verseRefs.value.length < MAX_REFERENCE_COUNT) {
      setOpenSheet('reference');
    } else {
      showToast({
        message: t('editor.tooManyReferences', {maxCount: MAX_REFERENCE_COUNT}),
        isError: true,
      });
    }
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}>
        <Button
          label={planTitle ?? t('editor.fast')}
          accessibleLabel={
            planTitle
              ? t('editor.linkedFast', {plan: planTitle})
              : t('fastPicker.all.title')
          }
          icon={fast ? PLAN_APPEARANCE[fast.planId].icon : 'link-outline'}
          variant={fast ? 'tinted' : 'secondary'}
          isCompact
          onPress={() => setOpenSheet('fast')}
        />
        <Button
          label={t('editor.verse')}
          accessibleLabel={t('editor.addReference')}
          icon="book-outline"
          variant="secondary"
          isCompact
          onPress={openReferenceSheet}
        />
        {promptId.value === null && (
          <Button
            label={t('editor.prompt')}
            accessibleLabel={t('editor.addPrompt')}
            icon="chatbubble-ellipses-outline"
            variant="secondary"
            isCompact
            onPress={() => promptId.onChange(dailyPrompt.id)}
          />
        )}
      </ScrollView>
      {openSheet === 'fast' && (
        <FastPickerSheet
          scope="all"
          fastId={fastId.value}
          onChange={fastId.onChange}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'reference' && (
        <ReferenceSheet
          onAdd={reference =>
            verseRefs.onChange([...new Set([...verseRefs.value, reference])])
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: {marginHorizontal: -SCREEN_PADDING},
  content: {gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING},
});
