import type {Sqlite3Static} from '@sqlite.org/sqlite-wasm';

import type {SqlConnection, SqlParams} from '@/lib/database/types';
import {
  getBundledBibleAsset,
  openUserDatabase,
} from '@/services/phone/databaseFiles';
import type {DatabaseFiles} from '@/services/types';

// The browser build of expo-sqlite lacks FTS5, so the read-only files use SQLite's own build.
// Metro cannot resolve that package's worker URLs, so dev/public links to it and serves it as is.
const SQLITE_SCRIPT_URL = '/sqlite-wasm/sqlite3.js';

declare const sqlite3InitModule: () => Promise<Sqlite3Static>;

let sqlitePromise: Promise<Sqlite3Static> | undefined;

async function loadSqlite(): Promise<Sqlite3Static> {
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = SQLITE_SCRIPT_URL;
    script.onload = resolve;
    script.onerror = () =>
      reject(new Error(`Failed to load ${SQLITE_SCRIPT_URL}`));
    document.head.append(script);
  });
  // Silences the warning that OPFS is unavailable: these databases stay in memory.
  Object.assign(globalThis, {sqlite3ApiConfig: {warn() {}}});
  return sqlite3InitModule();
}

async function openReadOnlyDatabase(url: string): Promise<SqlConnection> {
  sqlitePromise ??= loadSqlite();
  const [{capi, oo1}, response] = await Promise.all([
    sqlitePromise,
    fetch(url),
  ]);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  const filePath = `/${encodeURIComponent(url)}`;
  capi.sqlite3_js_posix_create_file(filePath, await response.arrayBuffer());
  const database = new oo1.DB(filePath, 'r');

  async function getAll<Row>(sql: string, params: SqlParams = []) {
    // The driver rejects an empty list for a statement without parameters.
    return database.selectObjects(
      sql,
      params.length > 0 ? [...params] : undefined,
    ) as Row[];
  }

  return {
    getAll,
    getFirst: async <Row>(sql: string, params?: SqlParams) =>
      (await getAll<Row>(sql, params))[0] ?? null,
    run: () => Promise.reject(new Error(`${url} is read-only`)),
    exec: async sql => void database.exec(sql),
    close: async () => database.close(),
  };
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
