import {useTranslation} from 'react-i18next';

import {Card} from '@/components/Card';
import {Badge} from '@/components/Chip';
import {Column} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {getPlan} from '@/content/plans/catalog';
import {useFormatTimestamp} from '@/services/ClockProvider';
import {SPACING} from '@/styles/tokens';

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
  const notes = [
    unlistedCount > 0 && t('moreFasts', {count: unlistedCount}),
    skippedCheckInCount > 0 && t('checkIns', {count: skippedCheckInCount}),
    skippedFasts.length > 0 && t('advice'),
  ];
  return (
    <Card style={{gap: SPACING.md}}>
      <Badge icon="warning" tone="amber" label={t('title')} />
      {skippedFasts.slice(0, MAX_LISTED_COUNT).map(({fast, reason}) => (
        <Column key={fast.id}>
          <ThemedText variant="label">
            {t('fast', {
              plan: getPlan(fast.planId).title,
              date: formatTimestamp(fast.startAt, 'monthDayYear'),
            })}
          </ThemedText>
          <ThemedText variant="caption" color="textTertiary">
            {t(reason)}
          </ThemedText>
        </Column>
      ))}
      <ThemedText variant="bodySmall" color="textSecondary">
        {notes.filter(Boolean).join(' ')}
      </ThemedText>
    </Card>
  );
}
