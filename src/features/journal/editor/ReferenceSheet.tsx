import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {Sheet} from '@/components/Sheet';
import {FormTextField} from '@/components/TextField';
import {PassageText} from '@/features/bible/PassageText';
import {
  findReferenceError,
  parseOsisReference,
} from '@/features/bible/reference';
import {formatReferenceError} from '@/features/bible/search/formatReferenceError';

const referenceFormSchema = z.object({
  text: z.string().superRefine((text, context) => {
    const error = findReferenceError(text);
    if (error) {
      context.addIssue(formatReferenceError(error));
    }
  }),
});

interface ReferenceSheetProps {
  /** Receives an OSIS string. */
  onAdd(reference: string): void;
  onClose(): void;
}

export function ReferenceSheet({onAdd, onClose}: ReferenceSheetProps) {
  const {t} = useTranslation('journal');
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(referenceFormSchema),
    defaultValues: {text: ''},
  });
  const reference = parseOsisReference(useWatch({control, name: 'text'}));
  const submitReference = handleSubmit(() => {
    if (reference) {
      onAdd(reference);
      onClose();
    }
  });
  return (
    <Sheet title={t('editor.addReference')} onClose={onClose}>
      <FormTextField
        control={control}
        name="text"
        label={t('editor.referenceField')}
        hint={t('editor.referenceHint')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitReference()}
      />
      {reference && (
        <Card>
          <PassageText
            reference={reference}
            variant="prose"
            numberOfLines={3}
          />
        </Card>
      )}
      <Button label={t('editor.add')} onPress={submitReference} />
    </Sheet>
  );
}
