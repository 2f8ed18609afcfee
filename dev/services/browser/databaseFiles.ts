import {deserializeDatabaseAsync} from 'expo-sqlite';

import type {SqlConnection} from '@/lib/database/types';
import {
  getBundledBibleAsset,
  openUserDatabase,
  toConnection,
} from '@/services/phone/databaseFiles';
import type {DatabaseFiles} from '@/services/types';

async function openReadOnlyDatabase(url: string): Promise<SqlConnection> {
  const response = await fetch(url);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return toConnection(
    await deserializeDatabaseAsync(bytes, {useNewConnection: true}),
  );
}

export function createBrowserDatabaseFiles(): DatabaseFiles {
  let userConnection: Promise<SqlConnection> | undefined;
  return {
    // The app and `horebDev.runSql` share one connection.
    openUserDatabase: () => (userConnection ??= openUserDatabase()),
    openBundledBible: () => openReadOnlyDatabase(getBundledBibleAsset().uri),
    openDownloadedDatabase: openReadOnlyDatabase,
  };
}
