import {mkdirSync, rmSync} from 'node:fs';
import path from 'node:path';

import {Database} from 'node-sqlite3-wasm';

import {BIBLE_FORMAT_VERSION} from '@/lib/scripture/fileFormat';

/** Replaces the file at `filePath` with a compacted database that `populate` fills. */
export function writeDatabase(
  filePath: string,
  populate: (database: Database) => void,
): void {
  mkdirSync(path.dirname(filePath), {recursive: true});
  rmSync(filePath, {force: true});
  const database = new Database(filePath);
  try {
    database.exec(
      `PRAGMA journal_mode = DELETE; PRAGMA user_version = ${BIBLE_FORMAT_VERSION}; BEGIN`,
    );
    populate(database);
    database.exec('COMMIT; VACUUM');
  } finally {
    database.close();
  }
}

export function insertRows(
  database: Database,
  sql: string,
  rows: (string | number | null)[][],
): void {
  const statement = database.prepare(sql);
  for (const row of rows) statement.run(row);
  statement.finalize();
}
