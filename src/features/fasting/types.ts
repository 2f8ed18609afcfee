import type {PlanId} from '@/content/plans/types';
import type {LocalTime} from '@/lib/dates/localDate';
import type {Interval} from '@contracts/fastingIntervals';

/** `end` precedes `start` when the window crosses midnight. */
export interface EatingWindow {
  start: LocalTime;
  end: LocalTime;
}

export type EndAnswer = 'completed' | 'ended_early';

export interface Fast {
  id: string;
  /** The account that started the fast or agreed to share it. Null for a guest. */
  userId: string | null;
  planId: PlanId;
  groupId: string | null;
  startAt: number;
  /** The start of Ash Wednesday for Lent, from which its days count. Otherwise null. */
  seasonStartAt: number | null;
  durationDays: number;
  pauseStartTimes: number[];
  restIntervals: Interval[];
  plannedEndAt: number;
  /** The IANA zone at the start, in which `fastingMs` evaluates the eating window. */
  timeZone: string;
  eatingWindow: EatingWindow | null;
  intention: string;
  nonFoodSubject: string | null;
  /** An open fast is `active`. Scheduled and paused are phases that `getFastProgress` derives. */
  status: 'active' | 'completed' | 'ended_early';
  endedAt: number | null;
  /** The user's answer in the end sheet, which does not affect `status`. */
  endAnswer: EndAnswer | null;
  /** `unpausedMs` minus eating windows. 0 while the fast is open. */
  fastingMs: number;
  /** 0 while the fast is open. */
  unpausedMs: number;
  reflection: string;
  isCompletionSeen: boolean;
  isShared: boolean;
  feedMessage: string | null;
  /** Increases with every write, even after the clock moves back. */
  updatedAt: number;
}

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export interface CheckIn {
  id: string;
  fastId: string;
  at: number;
  mood: Mood;
  note: string;
  updatedAt: number;
}
