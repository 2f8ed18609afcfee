import {router, useLocalSearchParams} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {Column, Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import type {Fast} from '@/features/fasting/types';
import {formatLocalTime} from '@/lib/dates/format';
import {useFormatTimestamp} from '@/services/ClockProvider';
import {SPACING} from '@/styles/tokens';

import {CorrectionSheet} from '../edit/CorrectionSheet';
import {FastStatus} from '../FastStatus';

export function FastSummaryCard({fast}: {fast: Fast}) {
  const {t} = useTranslation('history');
  const formatTimestamp = useFormatTimestamp();
  const {action} = useLocalSearchParams<{action?: string}>();
  const [isCorrecting, setIsCorrecting] = useState(action === 'correct');
  const {endedAt, eatingWindow, nonFoodSubject, pauseStartTimes} = fast;
  return (
    <Card style={{gap: SPACING.md}}>
      <FastStatus fast={fast} />
      <Column gap="sm">
        <Fact
          label={t('bounds.start')}
          value={formatTimestamp(fast.startAt, 'monthDayTime')}
        />
        <Fact
          label={t(endedAt === null ? 'story.plannedEnd' : 'bounds.end')}
          value={formatTimestamp(endedAt ?? fast.plannedEndAt, 'monthDayTime')}
        />
        {eatingWindow && (
          <Fact
            label={t('story.eatingWindow')}
            value={`${formatLocalTime(eatingWindow.start)} – ${formatLocalTime(eatingWindow.end)}`}
          />
        )}
        {nonFoodSubject !== null && (
          <Fact
            label={t('story.nonFood')}
            value={nonFoodSubject || t('unnamedSubject', {ns: 'fasting'})}
          />
        )}
        {pauseStartTimes.length > 0 && (
          <Fact
            label={t('story.pauses', {count: pauseStartTimes.length})}
            value={pauseStartTimes
              .map(startAt => formatTimestamp(startAt, 'monthDay'))
              .join(', ')}
          />
        )}
      </Column>
      <Row gap="sm" isWrapping>
        {endedAt === null && (
          <Button
            label={t('timer.open', {ns: 'fasting'})}
            icon="hourglass"
            isCompact
            style={{flexGrow: 1}}
            onPress={() => router.navigate('/fast')}
          />
        )}
        <Button
          label={t('correct.title')}
          icon="time-outline"
          variant="tinted"
          isCompact
          style={{flexGrow: 1}}
          onPress={() => setIsCorrecting(true)}
        />
      </Row>
      {isCorrecting && (
        <CorrectionSheet fast={fast} onClose={() => setIsCorrecting(false)} />
      )}
    </Card>
  );
}

function Fact({label, value}: {label: string; value: string}) {
  return (
    <Row
      accessible
      justify="space-between"
      isWrapping
      style={{columnGap: SPACING.md}}>
      <ThemedText variant="bodySmall" color="textSecondary">
        {label}
      </ThemedText>
      <ThemedText variant="label">{value}</ThemedText>
    </Row>
  );
}
