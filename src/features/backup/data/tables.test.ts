import {createTestDatabase} from '@test/database';

import {
  TABLE_COLUMNS,
  TABLE_NAMES,
  tablesSchema,
  UNEXPORTED_TABLE_NAMES,
} from './tables';

/** The import computes these. */
const DERIVED_COLUMNS = ['searchText'];

async function listNames(sql: string) {
  const database = await createTestDatabase();
  return (await database.getAll(sql)).map(({name}) => name).sort();
}

test('the backup covers every table', async () => {
  expect(
    await listNames("SELECT name FROM sqlite_schema WHERE type = 'table'"),
  ).toEqual([...TABLE_NAMES, ...UNEXPORTED_TABLE_NAMES].sort());
});

test.each(TABLE_NAMES)('the backup covers every column of %s', async name => {
  const columns = await listNames(
    `SELECT name FROM pragma_table_info('${name}')`,
  );

  expect(Object.keys(tablesSchema.shape[name].element.shape).sort()).toEqual(
    columns.filter(column => !DERIVED_COLUMNS.includes(column)),
  );
});

test.each(TABLE_NAMES)('the merge uses the primary key of %s', async name => {
  expect([...TABLE_COLUMNS[name].keyColumns].sort()).toEqual(
    await listNames(
      `SELECT name FROM pragma_table_info('${name}') WHERE pk > 0`,
    ),
  );
});
