import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';

import {useOpenFast} from '@/features/fasting/data/useFasts';
import {getFastProgress} from '@/features/fasting/progress';
import type {LocalDate} from '@/lib/dates/localDate';
import {useClockValue, useTimeZone, useToday} from '@/services/ClockProvider';
import {useServices} from '@/services/ServicesContext';
import {
  getDatabaseQueryKey,
  useDatabaseQuery,
  useStorage,
} from '@/services/storage';

import {getFastDates} from '../fastDates';
import {
  FAST_PAGE_SIZE,
  listFastPage,
  listFastsInInterval,
  type FastCursor,
} from './fastHistory';
import {loadOverview} from './overview';
import {loadFastStory} from './story';
import {loadFastTotals} from './totals';
import {getMonthsInterval, loadYearActivity} from './yearActivity';

export function useFastList() {
  const {database} = useStorage();
  return useInfiniteQuery({
    queryKey: getDatabaseQueryKey('fastList'),
    queryFn: ({pageParam}: {pageParam: FastCursor | null}) =>
      listFastPage(database, pageParam),
    initialPageParam: null,
    getNextPageParam: lastPage => lastPage[FAST_PAGE_SIZE - 1]?.fast,
    select: data => data.pages.flat(),
  });
}

export function useFastTotals() {
  return useDatabaseQuery(['fastTotals'], loadFastTotals);
}

export function useFastStory(fastId: string) {
  return useDatabaseQuery(['fastStory', fastId], database =>
    loadFastStory(database, fastId),
  );
}

export function useOverview() {
  return useDatabaseQuery(['growthOverview'], loadOverview);
}

/** Returns the key parts on which the dates of an open fast depend, besides the stored rows. */
function useClockKeyParts() {
  const {data: openFast} = useOpenFast();
  const phase = useClockValue(
    ({now}) => openFast && getFastProgress(openFast, now).phase,
  );
  return [useTimeZone(), useToday(), phase === 'active'];
}

export function useMonthFastDates(monthStart: LocalDate) {
  const {clock} = useServices();
  const timeZone = useTimeZone();
  return useDatabaseQuery(
    ['monthFastDates', monthStart, ...useClockKeyParts()],
    async database => {
      const month = getMonthsInterval(monthStart, 1, timeZone);
      const fasts = await listFastsInInterval(database, month);
      return getFastDates(fasts, clock.getNow(), timeZone);
    },
    {placeholderData: keepPreviousData},
  );
}

export function useYearActivity(firstMonthStart: LocalDate) {
  const {clock} = useServices();
  const timeZone = useTimeZone();
  return useDatabaseQuery(
    ['yearActivity', firstMonthStart, ...useClockKeyParts()],
    database =>
      loadYearActivity(database, firstMonthStart, clock.getNow(), timeZone),
    {placeholderData: keepPreviousData},
  );
}
