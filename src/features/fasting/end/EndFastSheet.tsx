import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {Column} from '@/components/Layout';
import {ChoiceRow} from '@/components/ListRow';
import {Sheet} from '@/components/Sheet';
import {getPlan} from '@/content/plans/catalog';
import {useFormatTimestamp} from '@/services/ClockProvider';
import {useDatabaseMutation} from '@/services/storage';

import {endFast} from '../data/fastRepository';
import {useFastStage} from '../data/useFasts';
import type {EndAnswer, Fast} from '../types';

const END_ANSWERS: readonly EndAnswer[] = ['ended_early', 'completed'];

export interface EndSheetProps {
  fast: Fast;
  onClose(): void;
  onEnded(fast: Fast): void;
}

export function EndFastSheet({fast, onClose, onEnded}: EndSheetProps) {
  const {t} = useTranslation('fasting');
  const formatTimestamp = useFormatTimestamp();
  const {currentDay, isOpen} = useFastStage(fast);
  const [endAnswer, setEndAnswer] = useState<EndAnswer>('ended_early');
  const {mutate: saveEnd, isPending} = useDatabaseMutation(endFast, {
    onSuccess: endedFast => onEnded(endedFast),
  });
  return (
    <Sheet
      title={t('end.title')}
      subtitle={t('planAndDay', {
        plan: getPlan(fast.planId).title,
        day: currentDay,
        total: fast.durationDays,
      })}
      onClose={onClose}>
      <Column role="radiogroup" aria-label={t('end.answerLabel')}>
        <RowGroup>
          {END_ANSWERS.map(answer => (
            <ChoiceRow
              key={answer}
              role="radio"
              title={t(`end.answers.${answer}.title`)}
              subtitle={t(`end.answers.${answer}.subtitle`)}
              isChecked={answer === endAnswer}
              onPress={() => setEndAnswer(answer)}
            />
          ))}
        </RowGroup>
      </Column>
      {isOpen && (
        <Banner
          icon="information-circle"
          tone="primary"
          message={t('end.statusNotice', {
            time: formatTimestamp(fast.plannedEndAt, 'monthDayTime'),
          })}
        />
      )}
      <Column gap="sm">
        <Button
          label={t('end.confirm')}
          isBusy={isPending}
          onPress={() => saveEnd({id: fast.id, endAnswer})}
        />
        <Button label={t('end.keep')} variant="secondary" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
