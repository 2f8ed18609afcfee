import {openTestConnection} from '@test/database';
import {createCheckIn, createFast, insertFasts} from '@test/fixtures/fasts';

import {prepareDatabase} from '../database';
import {MIGRATIONS} from './migrations';

const START_AT = Date.UTC(2027, 0, 4);

/** Returns a database at `version`, with a fast and a check-in once their tables exist. */
async function createStoredDatabase(version) {
  const connection = openTestConnection();
  await prepareDatabase(connection, MIGRATIONS.slice(0, version));
  if (version > 0) {
    const fast = createFast({startAt: START_AT});
    const checkIn = createCheckIn({fastId: fast.id, at: START_AT});
    await insertFasts(connection, [fast], [checkIn]);
  }
  return connection;
}

async function dumpDatabase(connection) {
  const schema = await connection.getAll('SELECT * FROM sqlite_schema');
  const tables = schema.filter(({type}) => type === 'table');
  return {
    version: await connection.getFirst('PRAGMA user_version'),
    schema,
    rows: await Promise.all(
      tables.map(({name}) => connection.getAll(`SELECT * FROM ${name}`)),
    ),
  };
}

/** Runs the real migrations, and fails after the last statement of the one at `failingIndex`. */
async function failMigration(connection, failingIndex) {
  const migrations = MIGRATIONS.map((sql, index) =>
    index === failingIndex ? `${sql}; SELECT * FROM missingTable` : sql,
  );
  await expect(prepareDatabase(connection, migrations)).rejects.toThrow(
    'no such table: missingTable',
  );
}

describe.each([...MIGRATIONS.keys()])('a failure in migration %i', index => {
  test('leaves the schema, the rows and user_version unchanged', async () => {
    const connection = await createStoredDatabase(index);
    const expectedDump = await dumpDatabase(connection);

    await failMigration(connection, index);

    expect(await dumpDatabase(connection)).toEqual(expectedDump);
  });

  test('does not prevent the next launch from migrating', async () => {
    const connection = await createStoredDatabase(index);
    await failMigration(connection, index);

    const database = await prepareDatabase(connection);

    expect(await database.getFirst('PRAGMA user_version')).toEqual({
      user_version: MIGRATIONS.length,
    });
  });
});
