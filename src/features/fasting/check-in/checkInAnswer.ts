import {getEntryForDay} from '@/content/dailyEntries';
import {MOOD_PASSAGES} from '@/content/moodPassages';
import {DAY_MS} from '@contracts/time';

import type {CheckIn, Fast, Mood} from '../types';

export interface CheckInAnswer {
  mood: Mood;
  /** An OSIS string. */
  reference: string;
  shouldOfferUnwell: boolean;
}

/** `earlierCheckIns` lists the fast's other check-ins, newest first. */
export function getCheckInAnswer(
  fast: Fast,
  mood: Mood,
  earlierCheckIns: CheckIn[],
): CheckInAnswer {
  const passages = MOOD_PASSAGES[mood];
  const sameMoodCount = earlierCheckIns.filter(
    checkIn => checkIn.mood === mood,
  ).length;
  // The start date offsets the rotation, so that fasts do not all open with the same passage.
  const index =
    (Math.floor(fast.startAt / DAY_MS) + sameMoodCount) % passages.length;
  return {
    mood,
    reference: getEntryForDay(passages, index + 1),
    shouldOfferUnwell: mood === 1 && earlierCheckIns[0]?.mood === 1,
  };
}
