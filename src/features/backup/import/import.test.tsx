import {screen} from '@testing-library/react-native';

import {toFastRow} from '@/features/fasting/data/rows';
import {JOURNAL_LOCK_SETTING} from '@/features/journal/lock/JournalLockProvider';
import {THEME_SETTING} from '@/styles/useTheme';
import {
  exportData,
  failNextSettingWrite,
  NOW,
  readRows,
  readSetting,
  renderDataScreen,
  renderLockedDataScreen,
  wipeData,
} from '@test/dataScreen';
import {createBackupJson, failStatement} from '@test/fixtures/backup';
import {createFast} from '@test/fixtures/fasts';
import {createJournalEntry} from '@test/fixtures/journal';
import {pressControl} from '@test/renderApp';

const NEW_ENTRY_JSON = createBackupJson(
  {
    journalEntries: [createJournalEntry({id: 'entry-2'})],
    articleReads: [{articleId: 'safety', readAt: 1, updatedAt: 1}],
  },
  {preferences: {[THEME_SETTING.key]: 'dark'}},
);

async function pickFile({sharing}, text: string, sizeBytes?: number) {
  sharing.setPickedFile(text, sizeBytes);
  await pressControl('Choose a file');
}

test('export, wipe and two imports give the same records', async () => {
  const {services, initialRows} = await renderDataScreen();
  const {json} = await exportData(services);
  await wipeData();
  expect(Object.values(await readRows(services)).flat()).toEqual([]);

  await pickFile(services, json);
  await pressControl('Import');
  await screen.findByText('Imported 3 records');
  await pickFile(services, json);

  await screen.findByText(/nothing in this file to add/);
  expect(await readRows(services)).toEqual(initialRows);
});

test('previews the file before it changes anything', async () => {
  const {services, initialRows} = await renderDataScreen();

  await pickFile(services, NEW_ENTRY_JSON);

  await screen.findByText('1 journal entry');
  expect(await readRows(services)).toEqual(initialRows);
});

test('names a fast that it leaves out', async () => {
  const {services} = await renderDataScreen();

  await pickFile(
    services,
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
    const {services, initialRows} = await renderDataScreen();

    await pickFile(services, text, sizeBytes);

    await screen.findByText(expectedMessage);
    expect(await readRows(services)).toEqual(initialRows);
    expect(services.sharing.releaseCount).toBe(1);
  },
);

test('applies the preferences', async () => {
  const {services} = await renderDataScreen();
  await pickFile(services, NEW_ENTRY_JSON);

  await pressControl('Import');

  await screen.findByText('Imported 2 records');
  expect(await readSetting(THEME_SETTING)).toBe('dark');
});

test('keeps the preferences when the user turns that off', async () => {
  const {services} = await renderDataScreen();
  await pickFile(services, NEW_ENTRY_JSON);

  await pressControl('Use its settings too', 'switch');
  await pressControl('Import');

  await screen.findByText('Imported 2 records');
  expect(await readSetting(THEME_SETTING)).toBe('system');
});

test('cannot turn off the journal lock', async () => {
  const {services} = await renderLockedDataScreen();
  const preferences = {
    [JOURNAL_LOCK_SETTING.key]: false,
    [THEME_SETTING.key]: 'dark',
  };
  await pickFile(services, createBackupJson({}, {preferences}));

  await pressControl('Import');

  await screen.findByText('Your settings are restored');
  expect(await readSetting(JOURNAL_LOCK_SETTING)).toBe(true);
});

test.each([
  [
    'the last table',
    connection => failStatement(connection, 'INSERT ON articleReads'),
  ],
  ['the settings', failNextSettingWrite],
])(
  'changes nothing when writing %s fails',
  async (_description, injectFailure) => {
    const {services, initialRows} = await renderDataScreen();
    await pickFile(services, NEW_ENTRY_JSON);
    await injectFailure(services.databaseFiles.userConnection);

    await pressControl('Import');

    await screen.findByText(/The import didn’t finish/);
    expect(await readRows(services)).toEqual(initialRows);
    expect(await readSetting(THEME_SETTING)).toBe('system');
  },
);
