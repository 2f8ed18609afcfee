import {Database as WasmDatabase} from 'node-sqlite3-wasm';
import {copyFileSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {prepareDatabase} from '@/lib/database/database';
import type {SqlConnection} from '@/lib/database/types';

const temporaryDirectories: string[] = [];

afterAll(() => {
  for (const directory of temporaryDirectories) {
    rmSync(directory, {recursive: true});
  }
});

// The driver locks a file even to read it, so parallel Jest workers cannot share one.
function copyToTemporaryFile(filePath: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'horeb-test-'));
  temporaryDirectories.push(directory);
  const copyPath = path.join(directory, path.basename(filePath));
  copyFileSync(filePath, copyPath);
  return copyPath;
}

/** Opens real SQLite: a temporary copy of `filePath`, or an empty in-memory database. */
export function openTestConnection(filePath?: string): SqlConnection {
  const database = new WasmDatabase(filePath && copyToTemporaryFile(filePath));
  return {
    getAll: async (sql, params = []) => database.all(sql, [...params]),
    getFirst: async (sql, params = []) => database.get(sql, [...params]),
    run: async (sql, params = []) => database.run(sql, [...params]),
    exec: async sql => database.exec(sql),
    close: async () => database.close(),
  };
}

/** Returns an empty, migrated user database. */
export function createTestDatabase() {
  return prepareDatabase(openTestConnection());
}
