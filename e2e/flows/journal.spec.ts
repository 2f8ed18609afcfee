import {expect} from '@playwright/test';

import {
  generateJournalEntries,
  insertJournalEntries,
} from '@test/fixtures/journal';

import {openApp, pressControl, test, visitPath} from '../support/app';
import {seedAndVisit} from '../support/journal';

test('a draft survives a reload and becomes an answered prayer, without entering a request', async ({
  page,
}) => {
  const requests: string[] = [];
  page.on('request', request =>
    requests.push(request.url() + request.postData()),
  );
  await openApp(page, '/entry/new');
  await page.getByLabel('Your entry').fill('Zacarías needs work.');
  await page.getByText('Draft saved').waitFor();

  await visitPath(page, '/journal');
  await pressControl(page, /^Zacarías.*Draft/);
  await pressControl(page, 'Save');
  await pressControl(page, /^Zacarías.*Prayer/);
  await pressControl(page, 'Mark as answered');
  await pressControl(page, 'Save');

  await expect(page.getByRole('button', {name: 'Edit answer'})).toBeVisible();
  expect(requests.filter(request => request.includes('Zacar'))).toEqual([]);
});

test('scrolling loads entries beyond the first page', async ({page}) => {
  await openApp(page, '/journal');
  await seedAndVisit(page, '/journal', transaction =>
    insertJournalEntries(transaction, generateJournalEntries(65)),
  );
  await page.getByText('Entry 65', {exact: true}).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Entry 1', {exact: true})).toBeVisible({
      timeout: 500,
    });
  }).toPass();
});

test('the list empties and refills without an error', async ({page}) => {
  await openApp(page, '/journal');
  await seedAndVisit(page, '/journal', transaction =>
    insertJournalEntries(transaction, generateJournalEntries(1)),
  );
  await pressControl(page, /^Entry 1/);
  await pressControl(page, 'Delete entry');
  await page.getByText('A quiet place to write').waitFor();
  await pressControl(page, 'Undo');
  await page.getByText('Entry 1', {exact: true}).waitFor();
  await page.getByLabel('Search your journal').fill('zebra');
  await pressControl(page, 'Show all entries');

  await expect(page.getByText('Entry 1', {exact: true})).toBeVisible();
});
