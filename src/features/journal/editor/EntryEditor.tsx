import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from 'expo-router';
import {usePreventRemove} from 'expo-router/react-navigation';
import {useRef, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {useConfirmDiscard} from '@/components/Dialog';
import {playSuccessHaptic} from '@/components/haptics';
import {ScreenFrame} from '@/components/Screen';
import {navigateBack} from '@/components/ScreenHeader';
import {useToast} from '@/components/Toast';
import {useDatabaseMutation} from '@/services/storage';

import {deleteJournalDraft, findJournalDraft} from '../data/draftRepository';
import {hasText, type EntryContent} from '../data/entry';
import {saveEntryContent} from '../data/entryRepository';
import {useUndoableDelete} from '../data/useJournal';
import {useJournalLock} from '../lock/JournalLockProvider';
import {LockedScreen} from '../lock/LockedScreen';
import {EditorHeader} from './EditorHeader';
import {editorSchema, pickContent} from './editorForm';
import {EditorToolbar} from './EditorToolbar';
import {EntryDetails} from './EntryDetails';
import {useDraftAutosave} from './useDraftAutosave';
import {WritingFields} from './WritingFields';

interface EntryEditorProps {
  id: string;
  /** Read once, when the editor mounts. */
  initialContent: EntryContent;
  /** Null for an entry that has never been saved. */
  savedContent: EntryContent | null;
  hasInitialDraft: boolean;
  /** Shown above the fields until this editor has a draft of its own. */
  notice?: ReactNode;
}

export function EntryEditor({
  id,
  initialContent,
  savedContent,
  hasInitialDraft,
  notice,
}: EntryEditorProps) {
  const {t} = useTranslation('journal');
  const {isLocked} = useJournalLock();
  const navigation = useNavigation();
  const showToast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const isSavedRef = useRef(false);
  const {control, handleSubmit, subscribe} = useForm({
    resolver: zodResolver(editorSchema),
    defaultValues: pickContent(initialContent),
  });
  const {draftStatus, flushDraft} = useDraftAutosave({
    id,
    savedContent,
    hasInitialDraft,
    subscribe,
  });

  const {mutate: saveEntry, isPending} = useDatabaseMutation(saveEntryContent, {
    onSuccess: () => {
      isSavedRef.current = true;
      playSuccessHaptic();
      showToast({message: t('editor.saved')});
      navigateBack();
    },
  });
  const discardDraft = useUndoableDelete(async transaction => {
    const draft = await findJournalDraft(transaction, id);
    await deleteJournalDraft(transaction, id);
    return {entry: null, draft};
  }, t('drafts.discarded'));

  async function confirmLeaving(leaveScreen: () => void) {
    if (isSavedRef.current || (await confirmDiscard())) {
      leaveScreen();
    }
  }

  usePreventRemove(draftStatus === 'failed', ({data}) => {
    void confirmLeaving(() => navigation.dispatch(data.action));
  });

  // The form stays mounted while locked, so the text returns after unlocking.
  if (isLocked) {
    return <LockedScreen />;
  }
  return (
    <ScreenFrame
      header={
        <EditorHeader
          title={t(savedContent ? 'entry.edit' : 'newEntry')}
          hasDraft={draftStatus === 'saved'}
          isSaving={isPending}
          onSave={handleSubmit(content => {
            flushDraft();
            saveEntry({id, content});
          })}
          onDiscard={() => {
            flushDraft();
            navigateBack();
            discardDraft();
          }}
        />
      }
      footer={<EditorToolbar control={control} />}>
      <EntryDetails control={control}>
        {draftStatus === 'none' && notice}
        {draftStatus === 'failed' && (
          <Banner
            icon="alert-circle"
            tone="rose"
            message={t('drafts.failed')}
          />
        )}
      </EntryDetails>
      <WritingFields
        control={control}
        isAutoFocused={!hasText(initialContent)}
      />
    </ScreenFrame>
  );
}
