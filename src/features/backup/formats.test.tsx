import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {
  BLOCKED_PEOPLE_SETTING,
  MEMBER_SETTING,
} from '@/features/account/session/settings';
import {JOURNAL_LOCK_SETTING} from '@/features/journal/lock/JournalLockProvider';
import {ONBOARDING_SETTING} from '@/features/onboarding/onboardingSetting';
import {prepareDatabase} from '@/lib/database/database';
import {readQueue} from '@/lib/server/queueStorage';
import {parseSetting} from '@/lib/settings/setting';
import {loadSettingsStore} from '@/lib/settings/settingsStore';
import {createTestDatabase, openTestConnection} from '@test/database';
import {createTestServices} from '@test/fakes/createTestServices';
import {dumpTables} from '@test/fixtures/backup';
import {pressControl, renderApp} from '@test/renderApp';

import {readTables} from './data/tables';
import {LAST_EXPORT_SETTING} from './export/lastExport';
import {getPreferences} from './preferences';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

function readFixture(fileName: string) {
  return readFileSync(
    path.join(ROOT_DIRECTORY, 'test/fixtures/formats', fileName),
    'utf8',
  );
}

// The three fixtures hold the same user's data.
const EXPORT_JSON = readFixture('export-v1.json');
const EXPORT = JSON.parse(EXPORT_JSON);
const STORED_VALUES = JSON.parse(readFixture('async-storage-v1.json'));

async function openDatabaseFixture() {
  const connection = openTestConnection();
  await connection.exec(readFixture('database-v4.sql'));
  return prepareDatabase(connection);
}

async function importExportFixture() {
  const services = createTestServices({now: Date.parse(EXPORT.exportedAt)});
  services.sharing.setPickedFile(EXPORT_JSON);
  await renderApp({url: '/settings/data', services});
  await pressControl('Choose a file');
  await pressControl('Import');
  await screen.findByText('Imported 11 records');
  return services;
}

describe('database version 4', () => {
  test('opens with every record', async () => {
    expect(await readTables(await openDatabaseFixture())).toEqual(
      EXPORT.tables,
    );
  });

  test('migrates to the schema of a new database', async () => {
    const sql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
    const expectedSchema = await (await createTestDatabase()).getAll(sql);

    expect(await (await openDatabaseFixture()).getAll(sql)).toEqual(
      expectedSchema,
    );
  });
});

describe('export version 1', () => {
  test('imports every record', async () => {
    const {databaseFiles} = await importExportFixture();

    expect(await dumpTables(databaseFiles.userConnection)).toEqual(
      await dumpTables(await openDatabaseFixture()),
    );
  });

  test('imports every preference', async () => {
    await importExportFixture();

    expect((await loadSettingsStore()).getState()).toMatchObject(
      EXPORT.preferences,
    );
  });
});

describe('AsyncStorage version 1', () => {
  beforeEach(() =>
    AsyncStorage.multiSet(
      Object.entries(STORED_VALUES).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
  );

  test('opens with every preference', async () => {
    expect(getPreferences((await loadSettingsStore()).getState())).toEqual({
      ...EXPORT.preferences,
      'preference:reader': {
        ...EXPORT.preferences['preference:reader'],
        speechSpeed: 'normal',
      },
    });
  });

  test.each([
    MEMBER_SETTING,
    BLOCKED_PEOPLE_SETTING,
    JOURNAL_LOCK_SETTING,
    ONBOARDING_SETTING,
    LAST_EXPORT_SETTING,
  ])('opens with $key', async setting => {
    const settings = (await loadSettingsStore()).getState();

    expect(parseSetting(setting, settings[setting.key])).toEqual(
      STORED_VALUES[setting.key],
    );
  });

  test('opens with every queued action', async () => {
    expect(await readQueue('user-1')).toEqual(
      STORED_VALUES['actionQueue:user-1'],
    );
  });
});

test('the export covers every preference that the source defines', () => {
  const sourceDirectory = path.join(ROOT_DIRECTORY, 'src');
  const source = readdirSync(sourceDirectory, {recursive: true})
    .filter(fileName => /(?<!\.test)\.tsx?$/.test(fileName))
    .map(fileName => readFileSync(path.join(sourceDirectory, fileName), 'utf8'))
    .join('');
  const definedKeys = [
    ...source.matchAll(/defineSetting\(\s*'preference',\s*'(\w+)'/g),
  ].map(([, name]) => `preference:${name}`);

  expect(Object.keys(getPreferences({})).sort()).toEqual(definedKeys.sort());
});
