import {TABLE_COLUMNS, type TableName, type TableRow} from './tables';

/** Returns the version to store, which is `storedRow` itself when nothing changes. */
function mergeRow<Row extends {updatedAt: number}>(
  storedRow: Row,
  importedRow: Row,
  privateColumns: (keyof Row)[],
): Row {
  const isImportNewer = importedRow.updatedAt > storedRow.updatedAt;
  const [newerRow, olderRow] = isImportNewer
    ? [importedRow, storedRow]
    : [storedRow, importedRow];
  // Either row may have passed through an export without private text.
  const missingColumns = privateColumns.filter(
    column => newerRow[column] === '' && olderRow[column],
  );
  if (missingColumns.length === 0) return newerRow;

  const mergedRow = {...newerRow};
  for (const column of missingColumns) mergedRow[column] = olderRow[column];
  // The stored text may be out of date, so a full export of the same version must still be newer.
  if (isImportNewer) mergedRow.updatedAt -= 1;
  const isUnchanged = Object.entries(storedRow).every(
    ([column, value]) => Reflect.get(mergedRow, column) === value,
  );
  return isUnchanged ? storedRow : mergedRow;
}

/** Returns the rows to insert or update so that each key holds its newer version. */
export function listChangedRows<Name extends TableName>(
  name: Name,
  storedRows: TableRow<Name>[],
  importedRows: TableRow<Name>[],
): TableRow<Name>[] {
  const {keyColumns, privateColumns} = TABLE_COLUMNS[name];
  const getKey = (row: TableRow<Name>) =>
    keyColumns.map(column => row[column]).join('/');
  const storedRowsByKey = new Map(storedRows.map(row => [getKey(row), row]));
  const changedRowsByKey = new Map<string, TableRow<Name>>();
  for (const importedRow of importedRows) {
    const key = getKey(importedRow);
    const currentRow = changedRowsByKey.get(key) ?? storedRowsByKey.get(key);
    const mergedRow = currentRow
      ? mergeRow(currentRow, importedRow, privateColumns)
      : importedRow;
    if (mergedRow !== currentRow) changedRowsByKey.set(key, mergedRow);
  }
  return [...changedRowsByKey.values()];
}
