import {useTranslation} from 'react-i18next';

import {Column} from '@/components/Layout';
import {ListRow} from '@/components/ListRow';
import {ThemedText} from '@/components/ThemedText';
import {useFormatTimestamp} from '@/services/ClockProvider';
import {SPACING} from '@/styles/tokens';

import {MOOD_APPEARANCE} from '../appearance';
import {getFastDay} from '../progress';
import type {CheckIn, Fast} from '../types';

/** For text that continues a ListRow at the row's full width. */
export const ROW_BODY_STYLE = {
  marginTop: -SPACING.xs,
  padding: SPACING.lg,
  paddingTop: 0,
};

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
