import {Mutex} from 'async-mutex';

import {MIGRATIONS} from './migrations/migrations';
import type {Database, SqlConnection} from './types';

export class DatabaseVersionError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `user_version must be <= ${supportedVersion}, received ${storedVersion}`,
    );
  }
}

/** Applies the pending `migrations` and returns the database. A failure leaves the file intact. */
export async function prepareDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  // secure_delete overwrites deleted rows, which can hold private text.
  await connection.exec('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  const database = serializeAccess(connection);
  await database.write(async transaction => {
    const row = await transaction.getFirst<{user_version: number}>(
      'PRAGMA user_version',
    );
    const storedVersion = row?.user_version ?? 0;
    if (storedVersion > migrations.length) {
      throw new DatabaseVersionError(storedVersion, migrations.length);
    }
    for (const [index, migration] of migrations.entries()) {
      if (index >= storedVersion) {
        await transaction.exec(migration);
        await transaction.exec(`PRAGMA user_version = ${index + 1}`);
      }
    }
  });
  return database;
}

// Every statement on a connection joins its open transaction, so reads take the mutex too.
function serializeAccess(connection: SqlConnection): Database {
  const mutex = new Mutex();
  return {
    getAll: (sql, params) =>
      mutex.runExclusive(() => connection.getAll(sql, params)),
    getFirst: (sql, params) =>
      mutex.runExclusive(() => connection.getFirst(sql, params)),
    write: task =>
      mutex.runExclusive(async () => {
        await connection.exec('BEGIN');
        try {
          const result = await task(connection);
          await connection.exec('COMMIT');
          return result;
        } catch (error) {
          // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
          await connection.exec('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
