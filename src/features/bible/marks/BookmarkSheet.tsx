import {zodResolver} from '@hookform/resolvers/zod';
import {randomUUID} from 'expo-crypto';
import {useState} from 'react';
import {useForm, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Column} from '@/components/Layout';
import {Sheet} from '@/components/Sheet';
import {FormTextField} from '@/components/TextField';
import {useToast} from '@/components/Toast';
import {useUndoToast} from '@/components/useUndoToast';
import {formatReference} from '@/lib/scripture/passage';
import {useDatabaseMutation} from '@/services/storage';

import {deleteBookmark, saveBookmark} from './markRepository';
import {bookmarkSchema, MAX_NOTE_LENGTH, type Bookmark} from './markSchemas';

const formSchema = bookmarkSchema.pick({note: true});

interface BookmarkSheetProps {
  /** A stored bookmark, or the OSIS reference of a new one. */
  target: Bookmark | string;
  onClose(): void;
  /** Replaces `onClose` after a save or a removal. */
  onChanged(): void;
}

export function BookmarkSheet({
  target,
  onClose,
  onChanged,
}: BookmarkSheetProps) {
  const {t} = useTranslation('bible');
  const showToast = useToast();
  const isNew = typeof target === 'string';
  const [bookmark] = useState(() =>
    isNew ? {id: randomUUID(), reference: target, note: ''} : target,
  );
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {note: bookmark.note},
  });
  const {isDirty} = useFormState({control});

  const save = useDatabaseMutation(saveBookmark, {
    onSuccess: () => {
      showToast({message: t('marks.saved')});
      onChanged();
    },
  });
  const showUndoToast = useUndoToast(saveBookmark, {
    message: t('marks.removed'),
    failureMessage: t('marks.restoreFailed'),
  });
  const remove = useDatabaseMutation(deleteBookmark, {
    onSuccess: () => {
      showUndoToast(bookmark);
      onChanged();
    },
  });

  return (
    <Sheet
      title={t('marks.bookmarkTitle')}
      subtitle={formatReference(bookmark.reference)}
      hasUnsavedText={isDirty}
      onClose={onClose}>
      <FormTextField
        control={control}
        name="note"
        label={t('marks.note')}
        placeholder={t('marks.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        style={{maxHeight: 160}}
      />
      <Column gap="sm">
        <Button
          label={t('marks.save')}
          icon="bookmark"
          isBusy={save.isPending}
          onPress={handleSubmit(({note}) => save.mutate({...bookmark, note}))}
        />
        {!isNew && (
          <Button
            label={t('marks.remove')}
            variant="destructive"
            isBusy={remove.isPending}
            onPress={() => remove.mutate(bookmark.id)}
          />
        )}
      </Column>
    </Sheet>
  );
}
