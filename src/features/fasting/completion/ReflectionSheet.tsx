import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Button} from '@/components/Button';
import {Sheet} from '@/components/Sheet';
import {FormTextField} from '@/components/TextField';
import {useDatabaseMutation} from '@/services/storage';
import {createTextSchema} from '@contracts/text';

import {updateFast} from '../data/fastRepository';
import {REFLECTION_LIMITS} from '../limits';
import {ReflectionGate} from '../ReflectionGateContext';
import type {Fast} from '../types';

const reflectionFormSchema = z.object({
  reflection: createTextSchema(REFLECTION_LIMITS),
});

export function ReflectionSheet({
  fast,
  onClose,
}: {
  fast: Fast;
  onClose(): void;
}) {
  const {t} = useTranslation('fasting');
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(reflectionFormSchema),
    defaultValues: {reflection: fast.reflection},
  });
  const reflection = useWatch({control, name: 'reflection'});
  const {mutate: saveChanges, isPending} = useDatabaseMutation(updateFast, {
    onSuccess: () => onClose(),
  });
  return (
    <Sheet
      title={t('reflection.title')}
      subtitle={
        fast.intention && t('reflection.intention', {intention: fast.intention})
      }
      hasUnsavedText={reflection.trim() !== fast.reflection}
      onClose={onClose}>
      <ReflectionGate>
        <FormTextField
          control={control}
          name="reflection"
          label={t('reflection.question')}
          placeholder={t('reflection.placeholder')}
          hint={t('privateHint')}
          maxLength={REFLECTION_LIMITS.max}
          multiline
        />
        <Button
          label={t('reflection.save')}
          isBusy={isPending}
          onPress={handleSubmit(values =>
            saveChanges({id: fast.id, ...values}),
          )}
        />
      </ReflectionGate>
    </Sheet>
  );
}
