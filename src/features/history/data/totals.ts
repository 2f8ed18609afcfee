import {getPlan} from '@/content/plans/catalog';
import type {FastType, PlanId} from '@/content/plans/types';
import type {SqlReader} from '@/lib/database/types';

export type FastCategory = FastType | 'nonFood';

const CATEGORIES: FastCategory[] = [
  'water',
  'esther',
  'partial',
  'daniel',
  'nonFood',
];

export interface FastTotals {
  completedCount: number;
  fastingMs: number;
  /** The largest unpaused duration. */
  longestMs: number;
  /** Only the categories with fasting time. They add up to `fastingMs`. */
  breakdown: {category: FastCategory; fastingMs: number}[];
}

interface PlanTotalsRow {
  planId: PlanId;
  isNonFood: 0 | 1;
  completedCount: number;
  fastingMs: number;
  longestMs: number;
}

function getCategory({planId, isNonFood}: PlanTotalsRow): FastCategory {
  return isNonFood ? 'nonFood' : getPlan(planId).type;
}

function sumColumn(
  rows: PlanTotalsRow[],
  column: 'completedCount' | 'fastingMs',
): number {
  return rows.reduce((sum, row) => sum + row[column], 0);
}

/** An open fast adds nothing, since its stored durations are 0. */
export async function loadFastTotals(database: SqlReader): Promise<FastTotals> {
  const rows = await database.getAll<PlanTotalsRow>(
    `SELECT planId, nonFoodSubject IS NOT NULL AS isNonFood,
       sum(status = 'completed') AS completedCount,
       sum(fastingMs) AS fastingMs, max(unpausedMs) AS longestMs
     FROM fasts GROUP BY planId, isNonFood`,
  );
  return {
    completedCount: sumColumn(rows, 'completedCount'),
    fastingMs: sumColumn(rows, 'fastingMs'),
    longestMs: Math.max(0, ...rows.map(row => row.longestMs)),
    breakdown: CATEGORIES.map(category => ({
      category,
      fastingMs: sumColumn(
        rows.filter(row => getCategory(row) === category),
        'fastingMs',
      ),
    })).filter(({fastingMs}) => fastingMs > 0),
  };
}
