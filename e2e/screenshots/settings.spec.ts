import {randomUUID} from 'node:crypto';

import {createAccount} from '../../test/emulator/accounts';
import {signIn} from '../support/account';
import {
  openApp,
  pressControl,
  setControls,
  test,
  visitPath,
} from '../support/app';
import {captureScreen} from '../support/capture';
import {captureSheet} from '../support/captureStates';
import {expectText} from '../support/fasting';
import {
  exportData,
  loadSampleData,
  pickFile,
  wipeData,
} from '../support/settings';

async function openDataScreen(page) {
  await openApp(page);
  await loadSampleData(page, 1);
  await visitPath(page, '/settings/data');
}

test('settings of a guest', async ({page}) => {
  await openApp(page, '/settings', {
    controls: {notificationPermission: 'denied'},
  });
  await pressControl(page, 'Bible reading', 'switch');
  await page.getByLabel('Reading time').waitFor();
  await captureScreen(page, 'settings/guest', {fullHeight: 2000});
  await page.getByRole('radio', {name: 'Auto'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/appearance');
});

test('settings of a member', async ({page}) => {
  await openApp(page, '/settings', {
    controls: {notificationPermission: 'granted'},
  });
  // With large text, each hyphenated part of this address fits on a line.
  const email = `${randomUUID().slice(0, 8)}-m@example.com`;
  await signIn(page, await createAccount({email}));
  await page.getByText('Sign out').waitFor();
  await captureScreen(page, 'settings/member', {fullHeight: 2200});
  await pressControl(page, /^Your data/);
  await pressControl(page, 'Erase data on this phone');
  await page.getByText('What stays').waitFor();
  await captureScreen(page, 'settings/wipe-member');
});

test('privacy policy and credits', async ({page}) => {
  await openApp(page, '/settings/privacy');
  await page.getByText('Your journal stays with you').waitFor();
  await captureScreen(page, 'settings/privacy', {fullHeight: 2500});
  await page.getByRole('button', {name: 'Contact us'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/privacy-end');
  await visitPath(page, '/settings/credits');
  await page.getByText('World English Bible').waitFor();
  await captureScreen(page, 'settings/credits', {fullHeight: 1900});
});

test('data failure and loading', async ({page}) => {
  await openApp(page, '/settings');
  await setControls(page, {databaseMode: 'readsFail'});
  await pressControl(page, /^Your data/);
  await page.getByText('Keep a backup').waitFor();
  // The header shows a dash for each count, both while it loads and after a failure.
  await captureScreen(page, 'settings/data-uncounted');
});

test('export', async ({page}) => {
  await openDataScreen(page);
  await page.getByText('1,000', {exact: true}).first().waitFor();
  await captureScreen(page, 'settings/data');
  await pressControl(page, 'Export my data');
  await captureSheet(page, 'settings/export', 'Export my data');
  await setControls(page, {databaseMode: 'readsFail'});
  await pressControl(page, /^Leave private text out/, 'radio');
  await pressControl(page, 'Export');
  await page.getByText(/could not be made/).waitFor();
  await captureScreen(page, 'settings/export-failed');
});

test('import', async ({page}) => {
  await openDataScreen(page);
  const json = await exportData(page);
  await pickFile(page, json);
  await page.getByText(/nothing in this file to add/).waitFor();
  await captureScreen(page, 'settings/import-nothing-new');
  await pressControl(page, 'Done');

  await wipeData(page);
  await pickFile(page, json.replace('"20:00"', '"19:00"'));
  await page.getByText('Use its settings too').waitFor();
  await page.getByText(/^Your data is erased/).waitFor({state: 'hidden'});
  await captureScreen(page, 'settings/import');
  await setControls(page, {databaseMode: 'writesFail'});
  await pressControl(page, 'Import');
  await page.getByText(/^The import didn’t finish/).waitFor();
  await captureScreen(page, 'settings/import-failed');
});

test('import problems', async ({page}) => {
  await openDataScreen(page);
  const json = await exportData(page);
  await pickFile(page, json.slice(0, 500));
  await page.getByText('Nothing was imported').waitFor();
  await captureScreen(page, 'settings/import-damaged');

  await pickFile(page, json.replaceAll('sample-', 'other-'));
  await page.getByText('What will be left out').waitFor();
  await captureScreen(page, 'settings/import-conflicts');
});

test('wipe', async ({page}) => {
  await openApp(page, '/settings/data');
  await expectText(page, '0');
  await captureScreen(page, 'settings/data-empty');
  await pressControl(page, 'Erase data on this phone');
  await captureSheet(page, 'settings/wipe', 'Erase data on this phone');
  await pressControl(page, 'Erase everything');
  await page.getByText('Erase everything?').waitFor();
  await captureScreen(page, 'settings/wipe-confirm');
  await setControls(page, {databaseMode: 'writesFail'});
  await pressControl(page, 'Erase for good');
  await page.getByText(/could not be erased/).waitFor();
  await captureScreen(page, 'settings/wipe-failed');
});
