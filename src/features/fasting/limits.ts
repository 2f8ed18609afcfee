import {DAY_MS, HOUR_MS} from '@contracts/time';

export const MAX_PAUSE_COUNT = 2;
export const MAX_START_DELAY_MS = 30 * DAY_MS;
/** The import refuses earlier times, which it takes for epoch seconds. */
export const MIN_START_AT = Date.UTC(1971, 0, 1);
export const MIN_EATING_WINDOW_MS = HOUR_MS;

export const INTENTION_LIMITS = {max: 200};
export const NON_FOOD_SUBJECT_LIMITS = {max: 40};
export const CHECK_IN_NOTE_LIMITS = {max: 500};
export const REFLECTION_LIMITS = {max: 2000};
