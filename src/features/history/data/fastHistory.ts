import {fromFastRow, type FastRow} from '@/features/fasting/data/rows';
import type {Fast} from '@/features/fasting/types';
import type {SqlReader} from '@/lib/database/types';
import type {Interval} from '@contracts/fastingIntervals';

export const FAST_PAGE_SIZE = 20;

export interface FastSummary {
  fast: Fast;
  checkInCount: number;
}

export type FastCursor = Pick<Fast, 'startAt' | 'id'>;

const FIRST_CURSOR = {startAt: Number.MAX_SAFE_INTEGER, id: ''};

/** Returns the fasts after `cursor`, latest start first, including the open one. */
export async function listFastPage(
  database: SqlReader,
  cursor: FastCursor | null,
): Promise<FastSummary[]> {
  const {startAt, id} = cursor ?? FIRST_CURSOR;
  const rows = await database.getAll<FastRow & {checkInCount: number}>(
    `SELECT *, (SELECT count(*) FROM checkIns WHERE fastId = fasts.id) AS checkInCount
     FROM fasts WHERE (startAt, id) < (?, ?) ORDER BY startAt DESC, id DESC LIMIT ?`,
    [startAt, id, FAST_PAGE_SIZE],
  );
  return rows.map(({checkInCount, ...row}) => ({
    fast: fromFastRow(row),
    checkInCount,
  }));
}

/** An open fast extends to its planned end. */
export async function listFastsInInterval(
  database: SqlReader,
  {startAt, endAt}: Interval,
): Promise<Fast[]> {
  const rows = await database.getAll<FastRow>(
    'SELECT * FROM fasts WHERE startAt < ? AND coalesce(endedAt, plannedEndAt) > ?',
    [endAt, startAt],
  );
  return rows.map(fromFastRow);
}
