import {expect} from '@playwright/test';

import {openApp, pressControl, test, visitPath} from '../support/app';

test('a reader jumps to a verse, highlights it and continues there after a restart', async ({
  page,
}) => {
  await openApp(page, '/bible');
  await page.getByLabel('Go to a book or passage').fill('mt 6:17');
  await pressControl(page, 'Open Matthew 6:17');

  const verseText = page
    .getByTestId('chapter-list')
    .getByText(/^But you, when you fast/);
  await expect(verseText).toBeInViewport();
  await verseText.click();
  await pressControl(page, 'Highlight green');
  await expect(
    page.getByRole('checkbox', {name: /^Verse 17\..*Highlighted green/}),
  ).toBeAttached();

  await visitPath(page, '/bible');
  await pressControl(page, 'Continue reading, Matthew 6:17');
  await expect(verseText).toBeInViewport();
});
