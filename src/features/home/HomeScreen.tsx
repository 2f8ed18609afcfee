import {useTranslation} from 'react-i18next';

import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {formatLocalDate} from '@/lib/dates/format';
import {toLocalTime, type LocalTime} from '@/lib/dates/localDate';
import {useClockValue, useToday} from '@/services/ClockProvider';

function getDayPeriod(time: LocalTime) {
  if (time >= '04:00' && time < '12:00') {
    return 'morning';
  }
  return time >= '12:00' && time < '17:00' ? 'afternoon' : 'evening';
}

export function HomeScreen() {
  const {t} = useTranslation('home');
  const today = useToday();
  const dayPeriod = useClockValue(({now, timeZone}) =>
    getDayPeriod(toLocalTime(now, timeZone)),
  );
  return (
    <Screen
      isHeaderScrolling
      header={
        <ScreenHeader
          eyebrow={formatLocalDate(today, 'longDate')}
          title={t(`greeting.${dayPeriod}`)}
          titleStyle="compact"
          mountainHeight={100}
        />
      }
    />
  );
}
