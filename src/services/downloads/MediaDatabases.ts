import {Mutex} from 'async-mutex';

import type {SqlConnection, SqlReader} from '@/lib/database/types';
import {BIBLE_FORMAT_VERSION} from '@/lib/scripture/fileFormat';

import type {Services} from '../types';

export const BUNDLED_BIBLE_ID = 'web';

/** `unsupported` means that the file's format is not BIBLE_FORMAT_VERSION. */
export type UnavailableStatus = 'notInstalled' | 'unsupported';

export type MediaQueryResult<Value> =
  {status: 'ready'; value: Value} | {status: UnavailableStatus};

/** Holds one connection per translation or topic file, opened by its first read. */
export class MediaDatabases {
  private readonly connections = new Map<string, SqlConnection>();
  private readonly mutex = new Mutex();

  constructor(private readonly services: Services) {}

  /** `itemId` is a catalog id or BUNDLED_BIBLE_ID. */
  read<Value>(
    itemId: string,
    readValue: (database: SqlReader) => Promise<Value>,
  ): Promise<MediaQueryResult<Value>> {
    return this.mutex.runExclusive(async () => {
      const connection =
        this.connections.get(itemId) ?? (await this.openConnection(itemId));
      return typeof connection === 'string'
        ? {status: connection}
        : {status: 'ready', value: await readValue(connection)};
    });
  }

  /** Waits for pending reads, and blocks new ones until `removeFile` has finished. */
  closeAndRemove(
    itemId: string,
    removeFile: () => Promise<void>,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const connection = this.connections.get(itemId);
      this.connections.delete(itemId);
      await connection?.close();
      await removeFile();
    });
  }

  private async openConnection(
    itemId: string,
  ): Promise<SqlConnection | UnavailableStatus> {
    const connection = await this.openFile(itemId);
    if (!connection) {
      return 'notInstalled';
    }
    try {
      const row = await connection.getFirst<{user_version: number}>(
        'PRAGMA user_version',
      );
      if (row?.user_version !== BIBLE_FORMAT_VERSION) {
        return 'unsupported';
      }
      this.connections.set(itemId, connection);
      return connection;
    } finally {
      if (!this.connections.has(itemId)) {
        await connection.close();
      }
    }
  }

  private async openFile(itemId: string): Promise<SqlConnection | null> {
    const {databaseFiles, mediaStore} = this.services;
    if (itemId === BUNDLED_BIBLE_ID) {
      return databaseFiles.openBundledBible();
    }
    const item = (await mediaStore.list()).find(({id}) => id === itemId);
    const uri = item && (await mediaStore.localPath(item.remotePath));
    return uri ? databaseFiles.openDownloadedDatabase(uri) : null;
  }
}
