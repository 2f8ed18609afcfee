import {zodResolver} from '@hookform/resolvers/zod';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Button} from '@/components/Button';
import {DateTimeField} from '@/components/DateTimeField';
import {playSuccessHaptic} from '@/components/haptics';
import {Sheet} from '@/components/Sheet';
import {FormTextField} from '@/components/TextField';
import {toLocalDate, toTimestamp} from '@/lib/dates/localDate';
import {useTimeZone, useToday} from '@/services/ClockProvider';
import {useDatabaseMutation} from '@/services/storage';

import {
  answerNoteSchema,
  MAX_ANSWER_NOTE_LENGTH,
  type JournalEntry,
} from '../data/entry';
import {saveEntryAnswer} from '../data/entryRepository';
import {useJournalLock} from '../lock/JournalLockProvider';

interface AnswerSheetProps {
  entry: JournalEntry;
  onClose(): void;
}

export function AnswerSheet({entry, onClose}: AnswerSheetProps) {
  const {t} = useTranslation(['journal', 'common']);
  const {isLocked} = useJournalLock();
  const today = useToday();
  const timeZone = useTimeZone();
  const schema = z.object({
    date: z
      .string()
      .refine(date => date <= today, t('answer.futureDate'))
      // An import would take a timestamp in 1970 for epoch seconds.
      .refine(date => date >= '1971-01-01', t('answer.oldDate')),
    answerNote: answerNoteSchema,
  });
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      date:
        entry.answeredAt === null
          ? today
          : toLocalDate(entry.answeredAt, timeZone),
      answerNote: entry.answerNote,
    },
  });
  const {mutate: saveAnswer, isPending} = useDatabaseMutation(
    (transaction, {date, answerNote}: z.infer<typeof schema>, now) => {
      // Noon keeps an earlier date the same in nearby time zones.
      const answeredAt =
        date === today ? now : toTimestamp(date, '12:00', timeZone);
      return saveEntryAnswer(
        transaction,
        {id: entry.id, answeredAt, answerNote},
        now,
      );
    },
    {
      onSuccess: () => {
        playSuccessHaptic();
        onClose();
      },
    },
  );

  // The form stays mounted while locked, so a half-written note returns after unlocking.
  if (isLocked) {
    return null;
  }
  return (
    <Sheet
      title={t('answer.title')}
      subtitle={t('answer.subtitle')}
      hasUnsavedText={!!formState.dirtyFields.answerNote}
      onClose={onClose}>
      <Controller
        control={control}
        name="date"
        render={({field, fieldState}) => (
          <DateTimeField
            mode="date"
            label={t('answer.date')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="answerNote"
        label={t('answer.note')}
        maxLength={MAX_ANSWER_NOTE_LENGTH}
        multiline
      />
      <Button
        label={t('common:save')}
        isBusy={isPending}
        onPress={handleSubmit(values => saveAnswer(values))}
      />
    </Sheet>
  );
}
