import {expect} from '@playwright/test';

import {
  openApp,
  pressControl,
  setControls,
  test,
  visitPath,
} from '../support/app';
import {captureScreen} from '../support/capture';

function getVerse(page, verse) {
  return page.getByRole('checkbox', {name: new RegExp(`^Verse ${verse}\\.`)});
}

/** The text lies above the control that screen readers use, so a pointer click would not reach it. */
function selectVerse(page, verse) {
  return getVerse(page, verse).dispatchEvent('click');
}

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
  await page.evaluate(() =>
    globalThis.horebDev.runSql(
      `INSERT INTO chapterReads SELECT date('now', '-' || value || ' days'), 'Gen', value, 'web', 1, 1
       FROM json_each('[1, 2, 3, 4, 7]')`,
    ),
  );
  await visitPath(page, '/bible');
  await page.getByText(/^In the beginning was the Word/).waitFor();
  await captureScreen(page, 'bible/home');
  await page.getByLabel('Go to a book or passage').fill('John 22');
  await captureScreen(page, 'bible/jump-error');
  await page.getByLabel('Go to a book or passage').fill('gen');
  await pressControl(page, /^Genesis/);
  await captureScreen(page, 'bible/chapters');
  await pressControl(page, 'Choose a verse too', 'switch');
  await pressControl(page, 'Chapter 5');
  await captureScreen(page, 'bible/verses');
  await pressControl(page, 'Verse 24');
  await scrollToEnd(page);
  await captureScreen(page, 'bible/chapter-end');
  await pressControl(page, /choose a chapter/);
  await captureScreen(page, 'bible/passage-picker');
});

test('selection and saved verses', async ({page}) => {
  await openApp(page, '/bible/bookmarks');
  await page.getByText('No bookmarks yet').waitFor();
  await captureScreen(page, 'bible/bookmarks-empty');
  await visitPath(page, '/bible/read/Matt.6?verse=16');
  await selectVerse(page, 17);
  await pressControl(page, 'Highlight yellow');
  await page.getByRole('checkbox', {name: /Highlighted yellow/}).waitFor();
  await expect(page.getByLabel('Clear selection')).toBeHidden();
  await selectVerse(page, 18);
  await captureScreen(page, 'bible/selection');
  await pressControl(page, 'Share');
  await captureScreen(page, 'bible/share');
  await pressControl(page, 'Close');
  await pressControl(page, 'Bookmark');
  await page.getByLabel('Note (optional)').fill('Keep this fast between us.');
  await captureScreen(page, 'bible/bookmark-note');
  await pressControl(page, 'Save bookmark');
  await page.getByText('Bookmark saved').waitFor();
  await captureScreen(page, 'bible/bookmarked');
  await visitPath(page, '/bible/bookmarks');
  await page.getByText(/^so that you are not seen/).waitFor();
  await captureScreen(page, 'bible/bookmarks');
  await pressControl(page, 'Highlights', 'tab');
  await captureScreen(page, 'bible/highlights');
});

test('preferences', async ({page}) => {
  await openApp(page, '/bible/read/1Thess.5');
  await pressControl(page, 'Reading preferences');
  await captureScreen(page, 'bible/preferences');
  await pressControl(page, 'Sepia', 'radio');
  await pressControl(page, 'Hyperlegible', 'radio');
  await pressControl(page, 'Close');
  await captureScreen(page, 'bible/reader-sepia');
});

test('study', async ({page}) => {
  await openApp(page, '/passage/Dan.10.2');
  await selectVerse(page, 3);
  await selectVerse(page, 5);
  await pressControl(page, 'Study');
  await captureScreen(page, 'bible/study-without-topics');
  await pressControl(page, /^Download \(/);
  await page.getByRole('button', {name: /^Fasting/}).waitFor();
  await captureScreen(page, 'bible/study');
  await pressControl(page, /^Fasting/);
  await captureScreen(page, 'bible/topic');
});

test('other translations', async ({page}) => {
  await openApp(page, '/passage/John.3.16');
  await setControls(page, {isOffline: true});
  await pressControl(page, /choose a translation/);
  await pressControl(page, /^Reina-Valera/, 'radio');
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
  await captureScreen(page, 'bible/reader-collapsed');
  await pressControl(page, 'Show verses 1–162');
  await getVerse(page, 1).waitFor({state: 'attached'});
  await expect(getVerse(page, 164)).toBeInViewport();
  await captureScreen(page, 'bible/reader-expanded');
});

test('reader loading and failure', async ({page}) => {
  await openApp(page, '/passage/Ps.23');
  await getVerse(page, 1).waitFor();
  await setControls(page, {databaseMode: 'readsFail'});
  await pressControl(page, 'Go to Psalm 24');
  await page.getByText('This could not be loaded').waitFor();
  await captureScreen(page, 'bible/reader-error');
  await setControls(page, {databaseMode: 'readsHang'});
  await pressControl(page, 'Try again');
  await captureScreen(page, 'bible/reader-loading');
});

test('saved verses loading and failure', async ({page}) => {
  await openApp(page, '/bible');
  await setControls(page, {databaseMode: 'readsFail'});
  await pressControl(page, 'Saved verses');
  await page.getByText('This could not be loaded').waitFor();
  await captureScreen(page, 'bible/bookmarks-error');
  await setControls(page, {databaseMode: 'readsHang'});
  await pressControl(page, 'Try again');
  await captureScreen(page, 'bible/bookmarks-loading');
});
