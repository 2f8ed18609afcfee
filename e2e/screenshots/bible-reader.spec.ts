import {expect} from '@playwright/test';

import {
  openApp,
  pressControl,
  setControls,
  test,
  visitPath,
} from '../support/app';
import {getVerse, runSql} from '../support/bible';
import {captureScreen} from '../support/capture';
import {
  captureErrorAndLoading,
  captureNotFound,
  captureSheet,
} from '../support/captureStates';

function scrollToEnd(page) {
  return expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 5000);
    await expect(
      page.getByRole('button', {name: /^Next chapter/}),
    ).toBeInViewport({ratio: 1, timeout: 500});
  }).toPass();
}

for (const reference of [
  'Gen.1',
  'Ps.3',
  'Ps.119',
  'Ps.119.105-Ps.119.106',
  'Matt.6.9-Matt.6.13',
  'Acts.8.37',
  '2Thess.3',
]) {
  test(`chapter ${reference}`, async ({page}) => {
    await openApp(page, `/passage/${reference}`);
    const firstVerse = reference.split(/[.-]/)[2] ?? 1;
    await expect(getVerse(page, firstVerse)).toBeInViewport();
    await captureScreen(page, `bible/reader-${reference}`);
  });
}

test('books and chapters', async ({page}) => {
  await openApp(page, '/bible');
  await runSql(
    page,
    `INSERT INTO chapterReads SELECT date('now', '-' || value || ' days'), 'Gen', value, 'web', 1, 1
       FROM json_each('[1, 2, 3, 4, 7]')`,
  );
  await visitPath(page, '/bible');
  await page.getByText(/^In the beginning was the Word/).waitFor();
  await captureScreen(page, 'bible/home');
  await page.getByLabel('Go to a book or passage').fill('John 22');
  await page.getByText('John has 21 chapters.').waitFor();
  await captureScreen(page, 'bible/jump-error');
  await page.getByLabel('Go to a book or passage').fill('on');
  await page.getByText('Song of Solomon').waitFor();
  await page.getByText('Genesis').waitFor({state: 'hidden'});
  await captureScreen(page, 'bible/jump-books');
  await page.getByLabel('Go to a book or passage').fill('gen');
  await pressControl(page, /^Genesis/);
  await page.getByLabel('Chapter 7, read').waitFor();
  await captureScreen(page, 'bible/chapters');
  await pressControl(page, 'Choose a verse too', 'switch');
  await pressControl(page, 'Chapter 5');
  await page.getByLabel('Verse 24').waitFor();
  await captureScreen(page, 'bible/verses');
  await pressControl(page, 'Verse 24');
  await scrollToEnd(page);
  await captureScreen(page, 'bible/chapter-end');
  await pressControl(page, /choose a chapter/);
  await captureSheet(page, 'bible/passage-picker', 'Genesis');
  await pressControl(page, 'All books');
  await captureSheet(page, 'bible/passage-picker-books', 'Books');
});

test('preferences', async ({page}) => {
  await openApp(page, '/bible/read/1Thess.5');
  await pressControl(page, 'Reading preferences');
  await page.getByText(/I am the way/).waitFor();
  await captureScreen(page, 'bible/preferences');
  await pressControl(page, 'Sepia', 'radio');
  await pressControl(page, 'Hyperlegible', 'radio');
  await pressControl(page, 'Close');
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  await captureScreen(page, 'bible/reader-sepia');
});

test('other translations', async ({page}) => {
  await openApp(page, '/passage/John.3.16');
  await setControls(page, {isOffline: true});
  await pressControl(page, /choose a translation/);
  await pressControl(page, /^Reina-Valera/, 'radio');
  await page.getByText('Download this translation to read offline').waitFor();
  await captureScreen(page, 'bible/reader-not-downloaded');
  await setControls(page, {isOffline: false});
  await pressControl(page, /^Download \(/);
  await getVerse(page, 16).waitFor();
  await captureScreen(page, 'bible/reader-reina-valera');
});

test('collapsed verses', async ({page}) => {
  await openApp(page, '/passage/Ps.119.170');
  await expect(getVerse(page, 170)).toBeInViewport();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -5000);
  await expect(page.getByText('Show verses 1–162')).toBeInViewport();
  await captureScreen(page, 'bible/reader-collapsed');
  await pressControl(page, 'Show verses 1–162');
  await getVerse(page, 1).waitFor({state: 'attached'});
  await expect(getVerse(page, 164)).toBeInViewport();
  await captureScreen(page, 'bible/reader-expanded');
});

test('reader failure and loading', async ({page}) => {
  await openApp(page, '/passage/Ps.23');
  await getVerse(page, 1).waitFor();
  await captureErrorAndLoading(page, 'bible/reader', () =>
    pressControl(page, 'Go to Psalm 24'),
  );
});

test('unknown book and chapter', async ({page}) => {
  await openApp(page, '/bible');
  await captureNotFound(page, 'bible/book', '/bible/book/unknown');
  await captureNotFound(page, 'bible/reader', '/passage/John.22');
});
