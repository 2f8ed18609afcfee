import {expect} from '@playwright/test';

import {
  openApp,
  pressControl,
  setControls,
  test,
  visitPath,
} from '../support/app';
import {runSql} from '../support/bible';

test('searches a downloaded translation while offline', async ({page}) => {
  await openApp(page, '/bible-search');
  await pressControl(page, /^Change translation/);
  await pressControl(page, /^Reina-Valera 1909/, 'radio');
  await pressControl(page, /^Download \(/);
  await page.getByText('Try a search').waitFor();

  await setControls(page, {isOffline: true});
  await page.getByLabel('Search the Bible').fill('"lloro Jesus"');

  await expect(page.getByText('John 11:35')).toBeVisible();
});

test('keeps the focus while typing a search of thousands of highlights', async ({
  page,
}) => {
  await openApp(page);
  await runSql(
    page,
    `WITH RECURSIVE counter (number) AS (SELECT 0 UNION ALL SELECT number + 1 FROM counter WHERE number < 2999)
     INSERT INTO highlights (book, chapter, verse, color, createdAt, updatedAt)
     SELECT 'Ps', number / 20 + 1, number % 20 + 1, 'yellow', number, number FROM counter`,
  );
  await visitPath(page, '/bible/bookmarks');
  await pressControl(page, 'Highlights', 'tab');

  await page
    .getByLabel('Search your highlights')
    .pressSequentially('green pastures');

  await expect(page.getByText('1 of 3,000 highlights')).toBeVisible();
  await expect(page.getByLabel('Search your highlights')).toBeFocused();
});
