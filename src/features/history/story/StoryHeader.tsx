import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/Button';
import {HeaderStats} from '@/components/HeaderStats';
import {ScreenHeader} from '@/components/ScreenHeader';
import {getPlan} from '@/content/plans/catalog';
import {getFastingMs} from '@/features/fasting/derivedFields';
import type {Fast} from '@/features/fasting/types';
import {useCurrentMinute, useFormatTimestamp} from '@/services/ClockProvider';

import {useFastStatus} from '../FastStatus';
import {formatCount, formatHours} from '../format';

interface StoryHeaderProps {
  fast: Fast;
  checkInCount: number;
  onDelete(): void;
}

export function StoryHeader({fast, checkInCount, onDelete}: StoryHeaderProps) {
  const {t} = useTranslation('history');
  const formatTimestamp = useFormatTimestamp();
  const now = useCurrentMinute();
  const {daysDone} = useFastStatus(fast);
  const fastingMs =
    fast.endedAt === null ? getFastingMs(fast, now) : fast.fastingMs;
  return (
    <ScreenHeader
      eyebrow={formatTimestamp(fast.startAt, 'monthYear')}
      title={getPlan(fast.planId).title}
      titleStyle="compact"
      hasBackButton
      actions={
        <IconButton
          label={t('delete.action')}
          icon="trash-outline"
          variant="header"
          onPress={onDelete}
        />
      }>
      <HeaderStats
        stats={[
          {
            label: t('story.days'),
            value: t('story.daysValue', {daysDone, total: fast.durationDays}),
          },
          {label: t('story.fasting'), value: formatHours(fastingMs)},
          {
            label: t('story.checkIns', {count: checkInCount}),
            value: formatCount(checkInCount),
          },
        ]}
      />
    </ScreenHeader>
  );
}
