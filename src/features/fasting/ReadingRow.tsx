import {useTranslation} from 'react-i18next';

import {RowGroup} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {openPassage} from '@/components/openPassage';
import {getPlan} from '@/content/plans/catalog';
import {formatReference} from '@/lib/scripture/passage';

import {useFastStage} from './data/useFasts';
import {getPlanDay} from './planRules';
import type {Fast} from './types';

/** The current day's reading, which opens in the reader. */
export function ReadingRow({fast}: {fast: Fast}) {
  const {t} = useTranslation('fasting');
  const {phase, currentDay} = useFastStage(fast);
  const {reading, title} = getPlanDay(getPlan(fast.planId), currentDay);
  return (
    <RowGroup>
      <ListRow
        icon="book"
        eyebrow={
          phase === 'active'
            ? t('reading.today')
            : t('reading.ofDay', {day: currentDay})
        }
        title={t('reading.title', {reference: formatReference(reading), title})}
        onPress={() => openPassage(reading)}
      />
    </RowGroup>
  );
}
