import {zodResolver} from '@hookform/resolvers/zod';
import {randomUUID} from 'expo-crypto';
import {useState} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {FieldError} from '@/components/FieldError';
import {playSuccessHaptic} from '@/components/haptics';
import {Column} from '@/components/Layout';
import {openPassage} from '@/components/openPassage';
import {Sheet} from '@/components/Sheet';
import {FormTextField} from '@/components/TextField';
import {useDatabaseMutation} from '@/services/storage';

import {MOOD_APPEARANCE} from '../appearance';
import {listCheckIns} from '../data/fastQueries';
import {addCheckIn} from '../data/fastRepository';
import {checkInRowSchema} from '../data/rows';
import {useFastStage} from '../data/useFasts';
import {LabeledCard} from '../LabeledCard';
import {CHECK_IN_NOTE_LIMITS} from '../limits';
import {Scripture} from '../PassageTextContext';
import type {Fast} from '../types';
import {getCheckInAnswer, type CheckInAnswer} from './checkInAnswer';
import {MoodPicker} from './MoodPicker';

const checkInFormSchema = checkInRowSchema.pick({mood: true, note: true});

interface CheckInSheetProps {
  fast: Fast;
  onClose(): void;
  onUnwell(): void;
}

export function CheckInSheet({fast, onClose, onUnwell}: CheckInSheetProps) {
  const {t} = useTranslation('fasting');
  const {currentDay} = useFastStage(fast);
  const [answer, setAnswer] = useState<CheckInAnswer | null>(null);
  // One id per sheet, so that a double tap stores one check-in.
  const [id] = useState(() => randomUUID());
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(checkInFormSchema),
    defaultValues: {note: ''},
  });
  const {field: moodField, fieldState: moodState} = useController({
    control,
    name: 'mood',
  });
  const note = useWatch({control, name: 'note'});
  const {mutate: saveCheckIn, isPending} = useDatabaseMutation(
    async (transaction, values: z.infer<typeof checkInFormSchema>, now) => {
      await addCheckIn(transaction, {id, fastId: fast.id, ...values}, now);
      const checkIns = await listCheckIns(transaction, fast.id);
      const earlierCheckIns = checkIns.filter(checkIn => checkIn.id !== id);
      return getCheckInAnswer(fast, values.mood, earlierCheckIns);
    },
    {
      onSuccess: nextAnswer => {
        playSuccessHaptic();
        setAnswer(nextAnswer);
      },
    },
  );

  return (
    <Sheet
      title={t(answer ? 'checkIn.savedTitle' : 'checkIn.title')}
      subtitle={t('dayOfTotal', {day: currentDay, total: fast.durationDays})}
      hasUnsavedText={!answer && note.trim() !== ''}
      onClose={onClose}>
      {answer ? (
        <AnswerContent answer={answer} onClose={onClose} onUnwell={onUnwell} />
      ) : (
        <>
          <Column gap="sm">
            <MoodPicker value={moodField.value} onChange={moodField.onChange} />
            <FieldError
              message={moodState.error && t('checkIn.moodRequired')}
            />
          </Column>
          <FormTextField
            control={control}
            name="note"
            label={t('checkIn.noteLabel')}
            placeholder={t('checkIn.notePlaceholder')}
            hint={t('privateHint')}
            maxLength={CHECK_IN_NOTE_LIMITS.max}
            multiline
          />
          <Button
            label={t('checkIn.save')}
            isBusy={isPending}
            onPress={handleSubmit(values => saveCheckIn(values))}
          />
        </>
      )}
    </Sheet>
  );
}

function AnswerContent({
  answer,
  onClose,
  onUnwell,
}: Omit<CheckInSheetProps, 'fast'> & {answer: CheckInAnswer}) {
  const {t} = useTranslation(['fasting', 'common']);
  return (
    <>
      <LabeledCard
        label={t(`checkIn.answerLabels.${answer.mood}`)}
        tone={MOOD_APPEARANCE[answer.mood].tone}>
        <Scripture reference={answer.reference} />
      </LabeledCard>
      {answer.shouldOfferUnwell && (
        <Banner
          icon="medkit"
          message={t('checkIn.unwellOffer')}
          action={{label: t('unwell.open'), onPress: onUnwell}}
        />
      )}
      <Column gap="sm">
        <Button label={t('common:done')} onPress={onClose} />
        <Button
          label={t('checkIn.readInContext')}
          variant="ghost"
          icon="book-outline"
          onPress={() => {
            onClose();
            openPassage(answer.reference);
          }}
        />
      </Column>
    </>
  );
}
