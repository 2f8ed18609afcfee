import {getFastDay} from '@/features/fasting/progress';
import type {CheckIn, Fast} from '@/features/fasting/types';

/** A day's typical mood needs check-ins on that day in this many fasts. */
const MIN_FAST_COUNT = 3;
/** A chart needs this many days. */
export const MIN_MOOD_DAY_COUNT = 2;

export interface DayMood {
  day: number;
  /** A mean from 1 to 5. */
  mood: number;
}

export interface FastCheckIns {
  fast: Fast;
  checkIns: Pick<CheckIn, 'at' | 'mood'>[];
}

/** A correction can leave `timestamp` outside the fast. It then counts for the first or last day. */
export function getNearestFastDay(fast: Fast, timestamp: number): number {
  const lastMomentAt = (fast.endedAt ?? fast.plannedEndAt) - 1;
  return getFastDay(
    fast,
    Math.max(fast.startAt, Math.min(timestamp, lastMomentAt)),
  );
}

function averageByDay(dayMoods: DayMood[], minSampleCount: number): DayMood[] {
  const totals = new Map<number, {sum: number; count: number}>();
  for (const {day, mood} of dayMoods) {
    const {sum, count} = totals.get(day) ?? {sum: 0, count: 0};
    totals.set(day, {sum: sum + mood, count: count + 1});
  }
  return [...totals]
    .filter(([, {count}]) => count >= minSampleCount)
    .map(([day, {sum, count}]) => ({day, mood: sum / count}))
    .sort((first, second) => first.day - second.day);
}

/** Returns the mean mood of each day that has a check-in. */
export function getDayMoods({fast, checkIns}: FastCheckIns): DayMood[] {
  return averageByDay(
    checkIns.map(({at, mood}) => ({day: getNearestFastDay(fast, at), mood})),
    1,
  );
}

/** Each fast weighs the same on a day, whatever its number of check-ins. */
export function getTypicalDayMoods(fasts: FastCheckIns[]): DayMood[] {
  return averageByDay(fasts.flatMap(getDayMoods), MIN_FAST_COUNT);
}

/** Returns the earliest lowest and highest days, or null when all moods display as equal. */
export function findMoodExtremes(dayMoods: DayMood[]) {
  const [lowest] = [...dayMoods].sort(
    (first, second) => first.mood - second.mood,
  );
  const [highest] = [...dayMoods].sort(
    (first, second) => second.mood - first.mood,
  );
  return lowest &&
    highest &&
    formatMood(lowest.mood) !== formatMood(highest.mood)
    ? {lowest, highest}
    : null;
}

export function formatMood(mood: number): string {
  return String(Math.round(mood * 10) / 10);
}
