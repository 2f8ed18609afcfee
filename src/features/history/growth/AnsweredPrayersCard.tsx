import {useTranslation} from 'react-i18next';

import {EntryCard} from '@/features/journal/list/EntryCard';
import {JournalLockGate} from '@/features/journal/lock/JournalLockGate';

import type {AnsweredPrayers} from '../data/overview';
import {InsightCard} from '../InsightCard';

export function AnsweredPrayersCard({count, latestEntry}: AnsweredPrayers) {
  const {t} = useTranslation('growth');
  return (
    <InsightCard
      icon="heart"
      tone="emerald"
      title={t('prayers.title')}
      sentence={t('prayers.sentence', {count})}>
      <JournalLockGate>
        <EntryCard entry={latestEntry} />
      </JournalLockGate>
    </InsightCard>
  );
}
