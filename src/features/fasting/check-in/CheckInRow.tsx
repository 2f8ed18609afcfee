import {useTranslation} from 'react-i18next';

import {Column} from '@/components/Layout';
import {ListRow, ROW_BODY_STYLE} from '@/components/ListRow';
import {ThemedText} from '@/components/ThemedText';
import {useFormatTimestamp} from '@/services/ClockProvider';

import {MOOD_APPEARANCE} from '../appearance';
import {getFastDay} from '../progress';
import type {CheckIn, Fast} from '../types';

/** A row for a RowGroup. */
export function CheckInRow({fast, checkIn}: {fast: Fast; checkIn: CheckIn}) {
  const {t} = useTranslation('fasting');
  const formatTimestamp = useFormatTimestamp();
  return (
    <Column accessible>
      <ListRow
        {...MOOD_APPEARANCE[checkIn.mood]}
        title={t(`moods.${checkIn.mood}`)}
        subtitle={t('checkIn.rowTime', {
          day: getFastDay(fast, checkIn.at),
          time: formatTimestamp(checkIn.at, 'monthDayTime'),
        })}
      />
      {!!checkIn.note && (
        <ThemedText
          variant="prose"
          color="textSecondary"
          style={ROW_BODY_STYLE}>
          {checkIn.note}
        </ThemedText>
      )}
    </Column>
  );
}
