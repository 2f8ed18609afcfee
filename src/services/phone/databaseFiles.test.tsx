import {Asset} from 'expo-asset';
import {openDatabaseAsync} from 'expo-sqlite';

import {createFile, listFilePaths, Paths} from '@test/fakes/expoFileSystem';

import {createDatabaseFiles} from './databaseFiles';

jest.mock('expo-file-system', () => require('@test/fakes/expoFileSystem'));
jest.mock('expo-asset', () => ({Asset: {fromModule: jest.fn()}}));
jest.mock('expo-sqlite', () => ({openDatabaseAsync: jest.fn()}));

const database = {execAsync: jest.fn(), runAsync: jest.fn()};
const downloadAsync = jest.fn();

function listDocumentPaths() {
  return listFilePaths().filter(filePath => filePath.startsWith('document/'));
}

beforeEach(() => {
  jest.clearAllMocks();
  openDatabaseAsync.mockResolvedValue(database);
  downloadAsync.mockResolvedValue({
    localUri: createFile(Paths.cache, 'asset', 'verses').uri,
  });
  Asset.fromModule.mockReturnValue({hash: 'new', downloadAsync});
});

it('opens the user database without copying the Bible', async () => {
  await createDatabaseFiles().openUserDatabase();
  expect(downloadAsync).not.toHaveBeenCalled();
});

it('binds params instead of interpolating them', async () => {
  const connection = await createDatabaseFiles().openUserDatabase();
  await connection.run('DELETE FROM notes WHERE body = ?', ["God's"]);
  expect(database.runAsync).toHaveBeenCalledWith(
    'DELETE FROM notes WHERE body = ?',
    ["God's"],
  );
});

it('does not copy the bundled Bible again after a restart', async () => {
  await createDatabaseFiles().openBundledBible();
  await createDatabaseFiles().openBundledBible();
  expect(downloadAsync).toHaveBeenCalledTimes(1);
});

it('copies the bundled Bible once for concurrent opens', async () => {
  const files = createDatabaseFiles();
  await Promise.all([files.openBundledBible(), files.openBundledBible()]);
  expect(downloadAsync).toHaveBeenCalledTimes(1);
});

it.each(['old.sqlite', 'copy.tmp'])('removes a leftover %s', async fileName => {
  createFile(Paths.document, `bundled-bible/${fileName}`, 'stale');
  await createDatabaseFiles().openBundledBible();
  expect(listDocumentPaths()).toEqual(['document/bundled-bible/new.sqlite']);
});

it('retries the copy after a failure', async () => {
  const files = createDatabaseFiles();
  downloadAsync.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(files.openBundledBible()).rejects.toThrow('ENOSPC');
  await files.openBundledBible();
  expect(listDocumentPaths()).toEqual(['document/bundled-bible/new.sqlite']);
});

describe('openDownloadedDatabase', () => {
  it('opens the file in place, with the options that FTS5 needs', async () => {
    const file = createFile(Paths.document, 'media/kjv.sqlite', 'verses');
    await createDatabaseFiles().openDownloadedDatabase(file.uri);
    expect(openDatabaseAsync).toHaveBeenCalledWith(
      'kjv.sqlite',
      {useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false},
      `${Paths.document.uri}/media`,
    );
  });

  it('makes the connection query-only', async () => {
    const file = createFile(Paths.document, 'media/kjv.sqlite', 'verses');
    await createDatabaseFiles().openDownloadedDatabase(file.uri);
    expect(database.execAsync).toHaveBeenCalledWith('PRAGMA query_only = ON');
  });

  it('rejects a missing file instead of creating it', async () => {
    await expect(
      createDatabaseFiles().openDownloadedDatabase(
        `${Paths.document.uri}/kjv.sqlite`,
      ),
    ).rejects.toThrow('does not exist');
    expect(openDatabaseAsync).not.toHaveBeenCalled();
  });
});
