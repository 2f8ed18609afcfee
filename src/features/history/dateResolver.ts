import {tzOffset} from '@date-fns/tz';

import {listLocalDates, type LocalDate} from '@/lib/dates/localDate';
import type {Interval} from '@contracts/fastingIntervals';
import {DAY_MS, MINUTE_MS} from '@contracts/time';

/** No zone changes its offset and changes it back within this duration. */
const BLOCK_MS = 7 * DAY_MS;

export type DateResolver = (timestamp: number) => LocalDate;

/**
 * Returns `toLocalDate` for many timestamps. A zone lookup takes milliseconds on the phone, so it
 * looks up one offset per BLOCK_MS, and single timestamps only in a block where the offset changes.
 */
export function createDateResolver(timeZone: string): DateResolver {
  const blockOffsets = new Map<number, number>();

  function getBlockOffset(blockIndex: number): number {
    const offset =
      blockOffsets.get(blockIndex) ??
      tzOffset(timeZone, new Date(blockIndex * BLOCK_MS));
    blockOffsets.set(blockIndex, offset);
    return offset;
  }

  return timestamp => {
    const blockIndex = Math.floor(timestamp / BLOCK_MS);
    const blockOffset = getBlockOffset(blockIndex);
    const offsetMinutes =
      blockOffset === getBlockOffset(blockIndex + 1)
        ? blockOffset
        : tzOffset(timeZone, new Date(timestamp));
    return new Date(timestamp + offsetMinutes * MINUTE_MS)
      .toISOString()
      .slice(0, 10);
  };
}

/** Returns each local date that a non-empty interval overlaps. `endAt` is exclusive. */
export function listIntervalDates(
  intervals: Interval[],
  resolveDate: DateResolver,
): LocalDate[] {
  return intervals
    .filter(({startAt, endAt}) => startAt < endAt)
    .flatMap(({startAt, endAt}) =>
      listLocalDates(resolveDate(startAt), resolveDate(endAt - 1)),
    );
}
