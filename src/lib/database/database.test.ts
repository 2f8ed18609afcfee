import {openTestConnection} from '@test/database';

import {DatabaseVersionError, prepareDatabase} from './database';

const CREATE_NOTES = 'CREATE TABLE notes (body TEXT)';
const INSERT_NOTE = "INSERT INTO notes (body) VALUES ('kept')";

test('applies only the migrations after the stored user_version', async () => {
  const connection = openTestConnection();
  await prepareDatabase(connection, [CREATE_NOTES, INSERT_NOTE]);

  const database = await prepareDatabase(connection, [
    CREATE_NOTES,
    INSERT_NOTE,
    'ALTER TABLE notes ADD title TEXT',
  ]);

  expect(await database.getAll('SELECT * FROM notes')).toEqual([
    {body: 'kept', title: null},
  ]);
});

test('keeps the stored rows when a migration fails', async () => {
  const connection = openTestConnection();
  await prepareDatabase(connection, [CREATE_NOTES, INSERT_NOTE]);

  await expect(
    prepareDatabase(connection, [
      CREATE_NOTES,
      INSERT_NOTE,
      'DELETE FROM notes',
      'INVALID',
    ]),
  ).rejects.toThrow('syntax error');

  expect(await connection.getAll('SELECT * FROM notes')).toEqual([
    {body: 'kept'},
  ]);
});

test('refuses a database with a newer user_version', async () => {
  const connection = openTestConnection();
  await prepareDatabase(connection, [CREATE_NOTES, INSERT_NOTE]);

  await expect(prepareDatabase(connection, [CREATE_NOTES])).rejects.toThrow(
    DatabaseVersionError,
  );
});

test('rolls back only the failed one of two overlapping writes', async () => {
  const database = await prepareDatabase(openTestConnection(), [CREATE_NOTES]);

  await Promise.allSettled([
    database.write(async transaction => {
      await transaction.run("INSERT INTO notes VALUES ('rolled back')");
      throw new Error('task failed');
    }),
    database.write(transaction => transaction.run(INSERT_NOTE)),
  ]);

  expect(await database.getAll('SELECT * FROM notes')).toEqual([
    {body: 'kept'},
  ]);
});

test('hides the rows of an uncommitted transaction from a read', async () => {
  const database = await prepareDatabase(openTestConnection(), [CREATE_NOTES]);
  let concurrentRead;

  await database
    .write(async transaction => {
      await transaction.run(INSERT_NOTE);
      concurrentRead = database.getAll('SELECT * FROM notes');
      throw new Error('task failed');
    })
    .catch(() => undefined);

  expect(await concurrentRead).toEqual([]);
});
