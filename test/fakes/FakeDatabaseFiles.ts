import path from 'node:path';
import {fileURLToPath} from 'node:url';

import type {SqlConnection} from '@/lib/database/types';
import type {DatabaseFiles} from '@/services/types';

import {openTestConnection} from '../database';

const BUNDLED_BIBLE_PATH = path.resolve(
  __dirname,
  '../../assets/bibles/web.sqlite',
);

/** Real SQLite. Every open returns the same user database, so a second render simulates a restart. */
export class FakeDatabaseFiles implements DatabaseFiles {
  /** Direct access to the user database, which is not counted and never fails. */
  userConnection = openTestConnection();
  /** The number of statements that the app ran, on any database. */
  queryCount = 0;
  private nextWriteError: Error | null = null;
  private nextOpenError: Error | null = null;
  private readError: Error | null = null;

  openUserDatabase = async () => ({
    ...this.instrumentConnection(() => this.userConnection),
    close: async () => {},
  });

  openBundledBible = async () =>
    this.instrumentConnection(() => openTestConnection(BUNDLED_BIBLE_PATH));

  openDownloadedDatabase = async (uri: string) =>
    this.instrumentConnection(() => openTestConnection(fileURLToPath(uri)));

  /** Fails the next `run`. */
  failNextWrite(error = new Error('database or disk is full')) {
    this.nextWriteError = error;
  }

  /** Fails the next open of any database. */
  failNextOpen(error = new Error('unable to open database file')) {
    this.nextOpenError = error;
  }

  /** Fails every read with `error` until it is set to null. */
  setReadError(error: Error | null) {
    this.readError = error;
  }

  private instrumentConnection(
    openConnection: () => SqlConnection,
  ): SqlConnection {
    const openError = this.nextOpenError;
    this.nextOpenError = null;
    if (openError) {
      throw openError;
    }
    const connection = openConnection();
    return {
      getAll: (sql, params) =>
        this.runQuery(this.readError, () => connection.getAll(sql, params)),
      getFirst: (sql, params) =>
        this.runQuery(this.readError, () => connection.getFirst(sql, params)),
      run: (sql, params) => {
        const writeError = this.nextWriteError;
        this.nextWriteError = null;
        return this.runQuery(writeError, () => connection.run(sql, params));
      },
      exec: sql => this.runQuery(null, () => connection.exec(sql)),
      close: () => connection.close(),
    };
  }

  private runQuery<Result>(error: Error | null, query: () => Promise<Result>) {
    this.queryCount += 1;
    return error ? Promise.reject(error) : query();
  }
}
