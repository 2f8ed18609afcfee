import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {getPlan} from '@/content/plans/catalog';
import {useFormatTimestamp} from '@/services/ClockProvider';

import type {MergePlan} from '../data/mergeTables';

const MAX_LISTED_COUNT = 3;

/** Says what the import leaves out and why. Draws nothing when it leaves out nothing. */
export function SkippedRecords({
  plan: {skippedFasts, skippedCheckInCount},
}: {
  plan: MergePlan;
}) {
  const {t} = useTranslation('backup', {keyPrefix: 'skipped'});
  const formatTimestamp = useFormatTimestamp();
  if (skippedFasts.length === 0 && skippedCheckInCount === 0) return null;

  const unlistedCount = skippedFasts.length - MAX_LISTED_COUNT;
  const lines = [
    ...skippedFasts.slice(0, MAX_LISTED_COUNT).map(({fast, reason}) =>
      t(reason, {
        plan: getPlan(fast.planId).title,
        date: formatTimestamp(fast.startAt, 'monthDayYear'),
      }),
    ),
    unlistedCount > 0 && t('moreFasts', {count: unlistedCount}),
    skippedCheckInCount > 0 && t('checkIns', {count: skippedCheckInCount}),
    skippedFasts.length > 0 && t('advice'),
  ];
  return (
    <Banner
      icon="git-compare"
      title={t('title')}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}
