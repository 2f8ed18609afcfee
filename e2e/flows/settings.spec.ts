import {expect} from '@playwright/test';

import {openApp, pressControl, test, visitPath} from '../support/app';
import {
  exportData,
  loadSampleData,
  pickFile,
  wipeData,
} from '../support/settings';

test('an exported file restores the data after a wipe', async ({page}) => {
  await openApp(page);
  await loadSampleData(page, 0.05);
  await visitPath(page, '/settings');
  await pressControl(page, /^Your data/);
  const json = await exportData(page);
  await wipeData(page);

  await pickFile(page, json);
  await pressControl(page, 'Import');
  await page.getByText(/^Imported/).waitFor();

  await visitPath(page, '/settings/data');
  expect(JSON.parse(await exportData(page)).tables).toEqual(
    JSON.parse(json).tables,
  );
});
