import {TABLE_NAMES, type TableName, type Tables} from './tables';

const TIMESTAMP_COLUMN_PATTERN = /^at$|At$/;
/** Date formatting throws on timestamps far beyond this one. */
const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);
// As milliseconds, this range is Jan 11 to Feb 17, 1970. Smaller values stay valid, because a
// phone whose clock was reset writes them, and its export must still import.
const MIN_EPOCH_SECONDS = Date.UTC(2000, 0, 1) / 1000;
const MAX_EPOCH_SECONDS = Date.UTC(2100, 0, 1) / 1000;

export interface RecordProblem {
  reason: 'invalidRecord' | 'timestampUnit';
  table: TableName;
  index: number;
  field: string | null;
}

function isInOtherUnit(timestamp: number): boolean {
  return (
    timestamp > MAX_TIMESTAMP ||
    (timestamp >= MIN_EPOCH_SECONDS && timestamp < MAX_EPOCH_SECONDS)
  );
}

/** Returns the first timestamp that is in epoch seconds, or too large to be epoch milliseconds. */
export function findTimestampProblem(tables: Tables): RecordProblem | null {
  for (const table of TABLE_NAMES) {
    for (const [index, row] of tables[table].entries()) {
      for (const [field, value] of Object.entries(row)) {
        if (
          typeof value === 'number' &&
          isInOtherUnit(value) &&
          TIMESTAMP_COLUMN_PATTERN.test(field)
        ) {
          return {reason: 'timestampUnit', table, index, field};
        }
      }
    }
  }
  return null;
}
