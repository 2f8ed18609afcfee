import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/Button';
import {Row} from '@/components/Layout';
import {QueryContent} from '@/components/QueryContent';
import {ThemedText} from '@/components/ThemedText';
import {formatLocalDate} from '@/lib/dates/format';
import {getMonthStart, toLocalDate} from '@/lib/dates/localDate';
import {useTimeZone, useToday} from '@/services/ClockProvider';

import {useYearActivity} from '../data/useHistory';
import {MONTHS_PER_YEAR, PRACTICES} from '../data/yearActivity';
import {HeatmapCard} from './HeatmapCard';
import {MonthChartCard} from './MonthChartCard';

/** A year is the 12 months that end with the current one, so that it is not empty in January. */
export function YearInsights({firstActivityAt}: {firstActivityAt: number}) {
  const {t} = useTranslation('growth');
  const today = useToday();
  const timeZone = useTimeZone();
  const [yearOffset, setYearOffset] = useState(0);
  const lastMonthStart = getMonthStart(today, yearOffset * MONTHS_PER_YEAR);
  const firstMonthStart = getMonthStart(lastMonthStart, 1 - MONTHS_PER_YEAR);
  const query = useYearActivity(firstMonthStart);
  return (
    <>
      <Row gap="sm">
        <ThemedText
          role="heading"
          variant="subheading"
          maxFontSizeMultiplier={1.2}
          style={{flex: 1}}>
          {t('year.range', {
            first: formatLocalDate(firstMonthStart, 'monthShortYear'),
            last: formatLocalDate(lastMonthStart, 'monthShortYear'),
          })}
        </ThemedText>
        <IconButton
          label={t('year.previous')}
          icon="chevron-back"
          isDisabled={toLocalDate(firstActivityAt, timeZone) >= firstMonthStart}
          onPress={() => setYearOffset(yearOffset - 1)}
        />
        <IconButton
          label={t('year.next')}
          icon="chevron-forward"
          isDisabled={yearOffset === 0}
          onPress={() => setYearOffset(yearOffset + 1)}
        />
      </Row>
      <QueryContent query={query}>
        {months => (
          <>
            <HeatmapCard months={months} />
            {PRACTICES.map(practice => (
              <MonthChartCard
                key={practice}
                months={months}
                practice={practice}
              />
            ))}
          </>
        )}
      </QueryContent>
    </>
  );
}
