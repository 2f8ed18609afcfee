/** A record as SQLite holds it, with `verseRefs` as a JSON array. */
export type StoredRow<Value> = Omit<Value, 'verseRefs'> & {verseRefs: string};

export function parseRow<Row extends {verseRefs: string}>(
  row: Row,
): Omit<Row, 'verseRefs'> & {verseRefs: string[]} {
  return {...row, verseRefs: JSON.parse(row.verseRefs)};
}

/** Binds a `fastId`, or NULL if that fast has been deleted since the value was read. */
export const EXISTING_FAST_ID_SQL = '(SELECT id FROM fasts WHERE id = ?)';
