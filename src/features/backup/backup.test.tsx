import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';

import {toFastRow} from '@/features/fasting/data/rows';
import {NOTIFICATION_SETTING} from '@/features/fasting/notifications/notificationSettings';
import {JOURNAL_LOCK_SETTING} from '@/features/journal/lock/JournalLockProvider';
import {THEME_SETTING} from '@/styles/useTheme';
import {DAY_MS} from '@contracts/time';
import {createTestServices} from '@test/fakes/createTestServices';
import {createBackupJson, dumpTables} from '@test/fixtures/backup';
import {createCheckIn, createFast, insertFasts} from '@test/fixtures/fasts';
import {createJournalEntry, insertJournalEntries} from '@test/fixtures/journal';
import {pressControl, renderApp, storeSetting} from '@test/renderApp';

const NOW = Date.parse('2027-01-10T15:00:00Z');
const FAST = createFast({startAt: NOW - DAY_MS, intention: 'For my family'});
const ENTRY = createJournalEntry({fastId: FAST.id});
const NEW_ENTRY_JSON = createBackupJson(
  {
    journalEntries: [createJournalEntry({id: 'entry-2'})],
    articleReads: [{articleId: 'safety', readAt: 1, updatedAt: 1}],
  },
  {preferences: {[THEME_SETTING.key]: 'dark'}},
);

let services;
let initialRows;

beforeEach(() => {
  services = createTestServices({now: NOW});
});

async function renderDataScreen() {
  await renderApp({
    url: '/settings/data',
    services,
    seed: async transaction => {
      await insertFasts(
        transaction,
        [FAST],
        [createCheckIn({fastId: FAST.id, at: NOW})],
      );
      await insertJournalEntries(transaction, [ENTRY]);
    },
  });
  initialRows = await readRows();
}

async function renderLockedScreen() {
  await storeSetting(JOURNAL_LOCK_SETTING, true);
  services.deviceLock.shouldAccept = false;
  await renderDataScreen();
}

function readRows() {
  return dumpTables(services.databaseFiles.userConnection);
}

async function readSetting({key, defaultValue}) {
  return JSON.parse(await AsyncStorage.getItem(key)) ?? defaultValue;
}

async function submitExport(choice: RegExp) {
  await pressControl(choice, 'radio');
  await pressControl('Export');
}

async function exportData(choice = /^Include everything/) {
  await pressControl('Export my data');
  await submitExport(choice);
  await screen.findByText(/^Last export/);
  return services.sharing.sharedFiles.at(-1);
}

async function pickFile(text: string, sizeBytes?: number) {
  services.sharing.setPickedFile(text, sizeBytes);
  await pressControl('Choose a file');
}

async function submitWipe() {
  await pressControl('Erase data on this phone');
  await pressControl('Erase everything');
  await pressControl('Erase for good');
}

async function wipeData() {
  await submitWipe();
  await screen.findByText('Your data is erased from this phone');
}

/** Fails a statement that follows others in the same transaction. */
function failStatement(event: string) {
  return services.databaseFiles.userConnection.exec(
    `CREATE TRIGGER failure BEFORE ${event} BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
  );
}

test('export, wipe and two imports give the same records', async () => {
  await renderDataScreen();
  const {json} = await exportData();
  await wipeData();
  expect(Object.values(await readRows()).flat()).toEqual([]);

  await pickFile(json);
  await pressControl('Import');
  await screen.findByText('Imported 3 records');
  await pickFile(json);

  await screen.findByText(/nothing in this file to add/);
  expect(await readRows()).toEqual(initialRows);
});

describe('export', () => {
  test('asks about private text each time, with no default', async () => {
    await renderDataScreen();
    await exportData();

    await pressControl('Export my data');

    expect(screen.queryByRole('radio', {checked: true})).toBeNull();
    expect(screen.getByRole('button', {name: 'Export'})).toBeDisabled();
  });

  test('shows its date and whether it left private text out', async () => {
    await renderDataScreen();

    await exportData(/^Leave private text out/);

    expect(
      screen.getByText('Last export: Jan 10, 2027, without private text'),
    ).toBeOnTheScreen();
  });

  test('holds the preferences and no device setting', async () => {
    await storeSetting(THEME_SETTING, 'dark');
    await renderDataScreen();

    const {json} = await exportData();

    expect(JSON.parse(json).preferences[THEME_SETTING.key]).toBe('dark');
    expect(json).not.toContain('device:');
  });

  test('refuses private text while the journal stays locked', async () => {
    await renderLockedScreen();
    await pressControl('Export my data');

    await submitExport(/^Include everything/);

    await screen.findByText(/Your journal is locked/);
    expect(services.sharing.sharedFiles).toEqual([]);
  });

  test('needs no unlock without private text', async () => {
    await renderLockedScreen();

    const {json} = await exportData(/^Leave private text out/);

    expect(json).toContain(FAST.id);
    expect(json).not.toContain(FAST.intention);
  });

  test('records no date when sharing fails', async () => {
    await renderDataScreen();
    services.sharing.error = new Error('disk is full');
    await pressControl('Export my data');

    await submitExport(/^Include everything/);

    await screen.findByText(/The file could not be made/);
    expect(screen.queryByText(/^Last export/)).toBeNull();
  });
});

describe('import', () => {
  test('previews the file before it changes anything', async () => {
    await renderDataScreen();

    await pickFile(NEW_ENTRY_JSON);

    await screen.findByText('1 journal entry');
    expect(await readRows()).toEqual(initialRows);
  });

  test('names a fast that it leaves out', async () => {
    await renderDataScreen();

    await pickFile(
      createBackupJson({fasts: [toFastRow(createFast({startAt: NOW}))]}),
    );

    expect(
      await screen.findByText('Daniel Fast, Jan 10, 2027'),
    ).toBeOnTheScreen();
  });

  test.each([
    [
      'truncated',
      NEW_ENTRY_JSON.slice(0, -9),
      undefined,
      /incomplete or damaged/,
    ],
    ['foreign', '{"notes": []}', undefined, /not a Horeb export/],
    [
      'newer',
      '{"format": "horeb-backup", "version": 2}',
      undefined,
      /newer version/,
    ],
    [
      'invalid',
      NEW_ENTRY_JSON.replace('"prayer"', '"poem"'),
      undefined,
      /Journal entry 1 .* “type”/,
    ],
    [
      'in epoch seconds',
      NEW_ENTRY_JSON.replace(/(At":\d{10})000/g, '$1'),
      undefined,
      /Journal entry 1 .* “createdAt” time in seconds/,
    ],
    ['oversized', NEW_ENTRY_JSON, 100_000_001, /over 100 MB/],
  ])(
    'names the cause for a file that is %s',
    async (_description, text, sizeBytes, expectedMessage) => {
      await renderDataScreen();

      await pickFile(text, sizeBytes);

      await screen.findByText(expectedMessage);
      expect(await readRows()).toEqual(initialRows);
      expect(services.sharing.releaseCount).toBe(1);
    },
  );

  test('applies the preferences', async () => {
    await renderDataScreen();
    await pickFile(NEW_ENTRY_JSON);

    await pressControl('Import');

    await screen.findByText('Imported 2 records');
    expect(await readSetting(THEME_SETTING)).toBe('dark');
  });

  test('keeps the preferences when the user turns that off', async () => {
    await renderDataScreen();
    await pickFile(NEW_ENTRY_JSON);

    await pressControl('Use its settings too', 'switch');
    await pressControl('Import');

    await screen.findByText('Imported 2 records');
    expect(await readSetting(THEME_SETTING)).toBe('system');
  });

  test('cannot turn off the journal lock', async () => {
    await renderLockedScreen();
    const preferences = {
      [JOURNAL_LOCK_SETTING.key]: false,
      [THEME_SETTING.key]: 'dark',
    };
    await pickFile(createBackupJson({}, {preferences}));

    await pressControl('Import');

    await screen.findByText('Your settings are restored');
    expect(await readSetting(JOURNAL_LOCK_SETTING)).toBe(true);
  });

  test.each([
    ['the last table', () => failStatement('INSERT ON articleReads')],
    [
      'the settings',
      () =>
        AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full')),
    ],
  ])(
    'changes nothing when writing %s fails',
    async (_description, injectFailure) => {
      await renderDataScreen();
      await pickFile(NEW_ENTRY_JSON);
      await injectFailure();

      await pressControl('Import');

      await screen.findByText(/The import didn’t finish/);
      expect(await readRows()).toEqual(initialRows);
      expect(await readSetting(THEME_SETTING)).toBe('system');
    },
  );
});

describe('wipe', () => {
  test('offers an export first and then returns', async () => {
    await renderDataScreen();
    await pressControl('Erase data on this phone');

    await pressControl('Export first');
    await submitExport(/^Include everything/);

    await screen.findByRole('button', {name: 'Erase everything'});
    expect(services.sharing.sharedFiles[0].json).toContain(ENTRY.body);
  });

  test('keeps the data when the user cancels', async () => {
    await renderDataScreen();
    await pressControl('Erase data on this phone');
    await pressControl('Erase everything');

    await pressControl('Keep my data');

    expect(await readRows()).toEqual(initialRows);
  });

  test('cancels the notifications', async () => {
    await storeSetting(NOTIFICATION_SETTING, {
      ...NOTIFICATION_SETTING.defaultValue,
      isReadingEnabled: true,
    });
    services.pushService.setPermission('granted');
    await renderDataScreen();
    await waitFor(() => expect(services.pushService.pending).not.toEqual([]));

    await wipeData();

    await waitFor(() => expect(services.pushService.pending).toEqual([]));
  });

  test('removes the downloads', async () => {
    const [{remotePath}] = services.mediaStore.items;
    await services.mediaStore.install(remotePath);
    await renderDataScreen();

    await wipeData();

    expect(await services.mediaStore.localPath(remotePath)).toBeNull();
  });

  test('is refused while the journal stays locked', async () => {
    await renderLockedScreen();

    await submitWipe();

    await screen.findByText(/Your journal is locked/);
    expect(await readRows()).toEqual(initialRows);
  });

  test('leaves the journal lock on', async () => {
    await storeSetting(JOURNAL_LOCK_SETTING, true);
    await renderDataScreen();

    await wipeData();

    expect(await readSetting(JOURNAL_LOCK_SETTING)).toBe(true);
  });

  test.each([
    ['the last table', () => failStatement('DELETE ON fasts')],
    [
      'the settings',
      () =>
        AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full')),
    ],
  ])(
    'changes nothing when clearing %s fails',
    async (_description, injectFailure) => {
      await storeSetting(THEME_SETTING, 'dark');
      await renderDataScreen();
      await injectFailure();

      await submitWipe();

      await screen.findByText(/could not be erased/);
      expect(await readRows()).toEqual(initialRows);
      expect(await readSetting(THEME_SETTING)).toBe('dark');
    },
  );
});
