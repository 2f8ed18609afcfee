import {MAX_START_DAYS_AGO, MAX_START_DAYS_AHEAD} from '@contracts/groups';
import {DAY_MS} from '@contracts/time';

import {createRefusal} from '../lib/refusal';

/** The leader's local date can differ from the UTC date by a day. */
const TIME_ZONE_MARGIN_DAYS = 1;

export function assertStartDateInRange(startDate: string, now: number): void {
  const daysAhead = Date.parse(startDate) / DAY_MS - Math.floor(now / DAY_MS);
  if (
    daysAhead > MAX_START_DAYS_AHEAD + TIME_ZONE_MARGIN_DAYS ||
    -daysAhead > MAX_START_DAYS_AGO + TIME_ZONE_MARGIN_DAYS
  ) {
    throw createRefusal('start_date_out_of_range');
  }
}
