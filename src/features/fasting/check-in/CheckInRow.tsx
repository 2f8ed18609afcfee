import {useTranslation} from 'react-i18next';

import {IconTile} from '@/components/Icon';
import {Column, Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {useFormatTimestamp} from '@/services/ClockProvider';
import {SPACING} from '@/styles/tokens';

import {MOOD_APPEARANCE} from '../appearance';
import {getFastDay} from '../progress';
import type {CheckIn, Fast} from '../types';

/** A row for a RowGroup. */
export function CheckInRow({fast, checkIn}: {fast: Fast; checkIn: CheckIn}) {
  const {t} = useTranslation('fasting');
  const formatTimestamp = useFormatTimestamp();
  const {icon, tone} = MOOD_APPEARANCE[checkIn.mood];
  return (
    <Column accessible gap="sm" style={{padding: SPACING.lg}}>
      <Row gap="md">
        <IconTile name={icon} tone={tone} />
        <Column isFlexible>
          <ThemedText variant="bodyStrong">
            {t(`moods.${checkIn.mood}`)}
          </ThemedText>
          <ThemedText variant="caption" color="textTertiary">
            {t('checkIn.rowTime', {
              day: getFastDay(fast, checkIn.at),
              time: formatTimestamp(checkIn.at, 'monthDayTime'),
            })}
          </ThemedText>
        </Column>
      </Row>
      {!!checkIn.note && (
        <ThemedText variant="prose" color="textSecondary">
          {checkIn.note}
        </ThemedText>
      )}
    </Column>
  );
}
