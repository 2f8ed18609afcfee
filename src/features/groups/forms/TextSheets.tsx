import {zodResolver} from '@hookform/resolvers/zod';
import type {ComponentProps} from 'react';
import {useForm, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Button} from '@/components/Button';
import {Sheet} from '@/components/Sheet';
import {FormTextField, type TextField} from '@/components/TextField';
import {ErrorBanner} from '@/features/account/auth/ErrorBanner';
import {
  GROUP_NAME_LIMITS,
  GROUP_NOTE_LIMITS,
  type Group,
  type GroupChange,
} from '@contracts/groups';

import {useGroupRequest} from '../data/useGroupActions';
import {createNameFieldSchema, createNoteFieldSchema} from './formSchemas';

interface GroupSheetProps {
  group: Group;
  onClose(): void;
}

export function RenameSheet(props: GroupSheetProps) {
  const {t} = useTranslation('groups');
  return (
    <TextChangeSheet
      {...props}
      title={t('menu.rename')}
      initialText={props.group.name}
      schema={createNameFieldSchema(t)}
      createChange={name => ({type: 'rename', name})}
      fieldProps={{
        label: t('form.name'),
        maxLength: GROUP_NAME_LIMITS.max,
        autoCapitalize: 'words',
      }}
    />
  );
}

export function NoteSheet(props: GroupSheetProps) {
  const {t} = useTranslation('groups');
  const {note} = props.group;
  return (
    <TextChangeSheet
      {...props}
      title={t(note ? 'detail.editNote' : 'menu.note')}
      subtitle={t('form.noteSubtitle')}
      initialText={note?.text ?? ''}
      schema={createNoteFieldSchema(t)}
      createChange={text => ({type: 'set_note', text})}
      fieldProps={{
        label: t('form.note'),
        placeholder: t('form.notePlaceholder'),
        hint: note ? t('form.noteHint') : undefined,
        maxLength: GROUP_NOTE_LIMITS.max,
        multiline: true,
      }}
    />
  );
}

interface TextChangeSheetProps extends GroupSheetProps {
  title: string;
  subtitle?: string;
  initialText: string;
  schema: z.ZodType<string, string>;
  createChange(text: string): GroupChange;
  fieldProps: Omit<ComponentProps<typeof TextField>, 'value'>;
}

function TextChangeSheet({
  group,
  initialText,
  schema,
  createChange,
  fieldProps,
  ...sheetProps
}: TextChangeSheetProps) {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(z.object({text: schema})),
    defaultValues: {text: initialText},
  });
  const {isDirty} = useFormState({control});
  const request = useGroupRequest(sheetProps.onClose);

  return (
    <Sheet {...sheetProps} hasUnsavedText={isDirty && !request.isPending}>
      <FormTextField {...fieldProps} control={control} name="text" />
      <ErrorBanner error={request.error} />
      <Button
        label={t('save')}
        isBusy={request.isPending}
        onPress={handleSubmit(({text}) =>
          request.send({
            type: 'updateGroup',
            request: {groupId: group.id, change: createChange(text)},
          }),
        )}
      />
    </Sheet>
  );
}
