import {DAY_MS} from '@contracts/time';

import {parseWallClock, toWallClock} from './timeZone';

/** A calendar date as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;
/** A wall-clock time as `HH:mm`. */
export type LocalTime = string;

export function toLocalDate(timestamp: number, timeZone: string): LocalDate {
  return toWallClock(timestamp, timeZone).toISOString().slice(0, 10);
}

export function toLocalTime(timestamp: number, timeZone: string): LocalTime {
  return toWallClock(timestamp, timeZone).toISOString().slice(11, 16);
}

/** Returns epoch ms. A `time` that DST skips moves forward by the length of the gap. */
export function toTimestamp(
  date: LocalDate,
  time: LocalTime,
  timeZone: string,
): number {
  return parseWallClock(`${date}T${time}`, timeZone);
}

// The functions below compute in UTC, where every date lasts DAY_MS.

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Returns the first date of the month that is `monthCount` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthCount = 0): LocalDate {
  const monthStart = new Date(date);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthCount, 1);
  return monthStart.toISOString().slice(0, 10);
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Includes both `firstDate` and `lastDate`. */
export function listLocalDates(
  firstDate: LocalDate,
  lastDate: LocalDate,
): LocalDate[] {
  return Array.from(
    {length: countDaysBetween(firstDate, lastDate) + 1},
    (_, index) => addLocalDays(firstDate, index),
  );
}

/** Returns 1 for January 1. */
export function getDayOfYear(date: LocalDate): number {
  return countDaysBetween(`${date.slice(0, 4)}-01-01`, date) + 1;
}

/** Returns 0 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return new Date(date).getUTCDay();
}
