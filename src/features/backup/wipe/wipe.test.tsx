import {screen, waitFor} from '@testing-library/react-native';

import {NOTIFICATION_SETTING} from '@/features/fasting/notifications/notificationSettings';
import {JOURNAL_LOCK_SETTING} from '@/features/journal/lock/JournalLockProvider';
import {THEME_SETTING} from '@/styles/useTheme';
import {
  ENTRY,
  failNextSettingWrite,
  NOW,
  readRows,
  readSetting,
  renderDataScreen,
  renderLockedDataScreen,
  submitExport,
  submitWipe,
  wipeData,
} from '@test/dataScreen';
import {createTestServices} from '@test/fakes/createTestServices';
import {failStatement} from '@test/fixtures/backup';
import {pressControl, storeSetting} from '@test/renderApp';

test('offers an export first and then returns', async () => {
  const {services} = await renderDataScreen();
  await pressControl('Erase data on this phone');

  await pressControl('Export first');
  await submitExport(/^Include everything/);

  await screen.findByRole('button', {name: 'Erase everything'});
  expect(services.sharing.sharedFiles[0].json).toContain(ENTRY.body);
});

test('keeps the data when the user cancels', async () => {
  const {services, initialRows} = await renderDataScreen();
  await pressControl('Erase data on this phone');
  await pressControl('Erase everything');

  await pressControl('Keep my data');

  expect(await readRows(services)).toEqual(initialRows);
});

test('cancels the notifications', async () => {
  const services = createTestServices({now: NOW});
  await storeSetting(NOTIFICATION_SETTING, {
    ...NOTIFICATION_SETTING.defaultValue,
    isReadingEnabled: true,
  });
  services.pushService.setPermission('granted');
  await renderDataScreen(services);
  await waitFor(() => expect(services.pushService.pending).not.toEqual([]));

  await wipeData();

  await waitFor(() => expect(services.pushService.pending).toEqual([]));
});

test('removes the downloads', async () => {
  const services = createTestServices({now: NOW});
  const [{remotePath}] = services.mediaStore.items;
  services.mediaStore.install(remotePath);
  await renderDataScreen(services);

  await wipeData();

  expect(await services.mediaStore.localPath(remotePath)).toBeNull();
});

test('is refused while the journal stays locked', async () => {
  const {services, initialRows} = await renderLockedDataScreen();

  await submitWipe();

  await screen.findByText(/Your journal is locked/);
  expect(await readRows(services)).toEqual(initialRows);
});

test('leaves the journal lock on', async () => {
  await storeSetting(JOURNAL_LOCK_SETTING, true);
  await renderDataScreen();

  await wipeData();

  expect(await readSetting(JOURNAL_LOCK_SETTING)).toBe(true);
});

test.each([
  [
    'the last table',
    connection => failStatement(connection, 'DELETE ON fasts'),
  ],
  ['the settings', failNextSettingWrite],
])(
  'changes nothing when clearing %s fails',
  async (_description, injectFailure) => {
    await storeSetting(THEME_SETTING, 'dark');
    const {services, initialRows} = await renderDataScreen();
    await injectFailure(services.databaseFiles.userConnection);

    await submitWipe();

    await screen.findByText(/could not be erased/);
    expect(await readRows(services)).toEqual(initialRows);
    expect(await readSetting(THEME_SETTING)).toBe('dark');
  },
);

test('reports a download that cannot be removed', async () => {
  const services = createTestServices({now: NOW});
  services.mediaStore.install(services.mediaStore.items[0].remotePath);
  services.mediaStore.remove = () => Promise.reject(new Error('I/O error'));
  await renderDataScreen(services);

  await submitWipe();

  expect(await screen.findByText(/some downloads remain/)).toBeOnTheScreen();
});
