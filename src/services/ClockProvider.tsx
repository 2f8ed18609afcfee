import {useCallback, useEffect, useState, type PropsWithChildren} from 'react';
import {createStore, useStore, type StoreApi} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {createRequiredContext} from '@/lib/createRequiredContext';
import {MINUTE_MS} from '@contracts/time';
import {formatTimestamp, type TimestampStyle} from '@/lib/dates/format';
import {toLocalDate, type LocalDate} from '@/lib/dates/localDate';

import {useServices} from './ServicesContext';
import type {Clock} from './types';

const TICK_INTERVAL_MS = 1000;

interface ClockState {
  now: number;
  timeZone: string;
  today: LocalDate;
}

const [ClockStoreContext, useClockStore] =
  createRequiredContext<StoreApi<ClockState>>('ClockStoreContext');

function readClock(clock: Clock, timeZone = clock.getTimeZone()): ClockState {
  const now = clock.getNow();
  return {now, timeZone, today: toLocalDate(now, timeZone)};
}

/** Runs the app's one ticker. A tick renders only components whose selected value changed. */
export function ClockProvider({children}: PropsWithChildren) {
  const {clock} = useServices();
  const [store] = useState(() => createStore(() => readClock(clock)));

  useEffect(() => {
    const intervalId = setInterval(
      () => store.setState(({timeZone}) => readClock(clock, timeZone)),
      TICK_INTERVAL_MS,
    );
    const unsubscribe = clock.subscribe(() => store.setState(readClock(clock)));
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [clock, store]);

  return <ClockStoreContext value={store}>{children}</ClockStoreContext>;
}

/** Returns `select(clock)`, and renders again when that result changes by shallow comparison. */
export function useClockValue<Value>(
  select: (state: ClockState) => Value,
): Value {
  return useStore(useClockStore(), useShallow(select));
}

export function useTimeZone(): string {
  return useClockValue(state => state.timeZone);
}

export function useToday(): LocalDate {
  return useClockValue(state => state.today);
}

/** Returns the current time in epoch ms, rounded down to the minute. */
export function useCurrentMinute(): number {
  return useClockValue(({now}) => now - (now % MINUTE_MS));
}

/** Returns `formatTimestamp` for the device's time zone. */
export function useFormatTimestamp() {
  const timeZone = useTimeZone();
  return useCallback(
    (timestamp: number, style: TimestampStyle) =>
      formatTimestamp(timestamp, style, timeZone),
    [timeZone],
  );
}

/** Returns a function that reads the clock without waiting for the next tick. */
export function useRefreshClock(): () => void {
  const {clock} = useServices();
  const store = useClockStore();
  return useCallback(() => store.setState(readClock(clock)), [clock, store]);
}
