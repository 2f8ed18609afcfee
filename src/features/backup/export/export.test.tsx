import {screen} from '@testing-library/react-native';

import {THEME_SETTING} from '@/styles/useTheme';
import {
  exportData,
  FAST,
  renderDataScreen,
  renderLockedDataScreen,
  submitExport,
} from '@test/dataScreen';
import {pressControl, storeSetting} from '@test/renderApp';

test('asks about private text each time, with no default', async () => {
  const {services} = await renderDataScreen();
  await exportData(services);

  await pressControl('Export my data');

  expect(screen.queryByRole('radio', {checked: true})).toBeNull();
  expect(screen.getByRole('button', {name: 'Export'})).toBeDisabled();
});

test('shows its date and whether it left private text out', async () => {
  const {services} = await renderDataScreen();

  await exportData(services, /^Leave private text out/);

  expect(
    screen.getByText('Last export: Jan 10, 2027, without private text'),
  ).toBeOnTheScreen();
});

test('holds the preferences and no device setting', async () => {
  await storeSetting(THEME_SETTING, 'dark');
  const {services} = await renderDataScreen();

  const {json} = await exportData(services);

  expect(JSON.parse(json).preferences[THEME_SETTING.key]).toBe('dark');
  expect(json).not.toContain('device:');
});

test('refuses private text while the journal stays locked', async () => {
  const {services} = await renderLockedDataScreen();
  await pressControl('Export my data');

  await submitExport(/^Include everything/);

  await screen.findByText(/Your journal is locked/);
  expect(services.sharing.sharedFiles).toEqual([]);
});

test('needs no unlock without private text', async () => {
  const {services} = await renderLockedDataScreen();

  const {json} = await exportData(services, /^Leave private text out/);

  expect(json).toContain(FAST.id);
  expect(json).not.toContain(FAST.intention);
});

test('records no date when sharing fails', async () => {
  const {services} = await renderDataScreen();
  services.sharing.error = new Error('disk is full');
  await pressControl('Export my data');

  await submitExport(/^Include everything/);

  await screen.findByText(/The file could not be made/);
  expect(screen.queryByText(/^Last export/)).toBeNull();
});
