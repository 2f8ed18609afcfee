import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {MonthCalendar} from '@/components/MonthCalendar';
import {LoadError} from '@/components/QueryContent';
import {getMonthStart} from '@/lib/dates/localDate';
import {useToday} from '@/services/ClockProvider';

import {useMonthFastDates} from '../data/useHistory';

const EMPHASIS_BY_KIND = {fasted: 'solid', planned: 'tinted'} as const;

export function FastCalendar() {
  const {t} = useTranslation('history');
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const query = useMonthFastDates(monthStart);
  if (query.isError) {
    return <LoadError onRetry={() => query.refetch()} />;
  }
  const marks = new Map(
    [...(query.data ?? [])].map(([date, kind]) => [
      date,
      {emphasis: EMPHASIS_BY_KIND[kind], label: t(`calendar.${kind}`)},
    ]),
  );
  return (
    <MonthCalendar
      monthStart={monthStart}
      onChangeMonth={setMonthStart}
      marks={marks}
    />
  );
}
