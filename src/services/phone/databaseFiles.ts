import {Mutex} from 'async-mutex';
import {Asset} from 'expo-asset';
import {Directory, File, Paths} from 'expo-file-system';
import {openDatabaseAsync, type SQLiteDatabase} from 'expo-sqlite';

import type {SqlConnection} from '@/lib/database/types';

import type {DatabaseFiles} from '../types';
import {copyAsset, createDirectory} from './files';

function toConnection(database: SQLiteDatabase): SqlConnection {
  return {
    getAll: (sql, params = []) => database.getAllAsync(sql, [...params]),
    getFirst: (sql, params = []) => database.getFirstAsync(sql, [...params]),
    run: (sql, params = []) => database.runAsync(sql, [...params]),
    exec: sql => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}

export async function openUserDatabase(): Promise<SqlConnection> {
  return toConnection(await openDatabaseAsync('horeb.db'));
}

export function getBundledBibleAsset(): Asset {
  return Asset.fromModule(require('../../../assets/bibles/web.sqlite'));
}

async function openReadOnlyDatabase(file: File): Promise<SqlConnection> {
  // SQLite would create an empty database, which would then count as installed.
  if (!file.exists) {
    throw new Error(`Database file does not exist: ${file.uri}`);
  }
  const database = await openDatabaseAsync(
    file.name,
    {
      // A cached connection would still point at a file that was removed and downloaded again.
      useNewConnection: true,
      // The default also finalizes the statements that FTS5 owns, which crashes on close.
      finalizeUnusedStatementsBeforeClosing: false,
    },
    file.parentDirectory.uri,
  );
  await database.execAsync('PRAGMA query_only = ON');
  return toConnection(database);
}

/** SQLite cannot open a file inside the app package, so each version of the asset is copied once. */
async function installBundledBible(): Promise<File> {
  const asset = getBundledBibleAsset();
  const directory = new Directory(Paths.document, 'bundled-bible');
  const file = new File(directory, `${asset.hash}.sqlite`);
  if (file.exists) {
    return file;
  }
  // Whatever the directory holds is an older version or an interrupted copy.
  if (directory.exists) {
    directory.delete();
  }
  createDirectory(directory);
  const temporaryFile = new File(directory, 'copy.tmp');
  await copyAsset(asset, temporaryFile);
  await temporaryFile.move(file);
  return file;
}

export function createDatabaseFiles(): DatabaseFiles {
  const installMutex = new Mutex();
  return {
    openUserDatabase,
    openBundledBible: async () =>
      openReadOnlyDatabase(
        await installMutex.runExclusive(installBundledBible),
      ),
    openDownloadedDatabase: uri => openReadOnlyDatabase(new File(uri)),
  };
}
