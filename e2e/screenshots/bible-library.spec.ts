import {expect} from '@playwright/test';

import {
  openApp,
  pressControl,
  setControls,
  test,
  visitPath,
} from '../support/app';
import {runSql} from '../support/bible';
import {captureScreen} from '../support/capture';
import {captureErrorAndLoading, getSkeletons} from '../support/captureStates';

const NOW = '2027-01-20T15:00:00Z';
const LONGEST_RECENT_SEARCHES = [
  'isn’t this the fast that I have chosen: to release the bonds of wickedness, to undo the straps',
  'wilderness',
  '“bread of life”',
  'fasting prayer',
  'mercy',
];

function searchBible(page, text) {
  return page.getByLabel('Search the Bible').fill(text);
}

test('downloads', async ({page}) => {
  await openApp(page, '/downloads');
  await pressControl(page, 'Download King James Version');
  await page.getByLabel('Remove King James Version').waitFor();
  await setControls(page, {downloadMode: 'diskFull'});
  await pressControl(page, /^Download Nave/);
  await page.getByRole('alert').waitFor();
  await setControls(page, {downloadMode: 'slow'});
  await pressControl(page, 'Download Reina-Valera 1909');
  await page.getByText('Downloading…').waitFor();
  await captureScreen(page, 'bible/downloads', {fullHeight: 1100});
  await pressControl(page, 'Remove King James Version');
  await page.getByText('Remove King James Version?').waitFor();
  await captureScreen(page, 'bible/downloads-remove');
});

test('downloads offline', async ({page}) => {
  await openApp(page, '/downloads', {controls: {isOffline: true}});
  await page.getByLabel('Download King James Version').waitFor();
  await captureScreen(page, 'bible/downloads-offline');
});

test('downloads loading and failure', async ({page}) => {
  await openApp(page, '/downloads', {controls: {catalogMode: 'readsFail'}});
  await page.getByRole('button', {name: 'Try again'}).waitFor();
  await captureScreen(page, 'bible/downloads-error');
  await setControls(page, {catalogMode: 'readsHang'});
  await pressControl(page, 'Try again');
  await getSkeletons(page).waitFor();
  await captureScreen(page, 'bible/downloads-loading');
});

test('search results', async ({page}) => {
  await openApp(page, '/bible-search');
  await page.getByText('Try a search').waitFor();
  await captureScreen(page, 'bible/search-start');
  await searchBible(page, 'fasting prayer');
  await page.getByText(/^\d+ verses$/).waitFor();
  await captureScreen(page, 'bible/search-results');
  await searchBible(page, 'smartphone');
  await pressControl(page, 'New Testament', 'radio');
  await page.getByText('No verses found').waitFor();
  await captureScreen(page, 'bible/search-empty');
});

test('recent searches', async ({page}) => {
  await openApp(page, '/bible-search');
  for (const text of LONGEST_RECENT_SEARCHES) {
    await searchBible(page, text);
    await page.keyboard.press('Enter');
  }
  await searchBible(page, '');
  await page.getByRole('heading', {name: 'Recent'}).waitFor();
  await captureScreen(page, 'bible/search-recent');
  await pressControl(page, 'Clear recent searches');
  await page.getByText('Recent searches cleared').waitFor();
  await captureScreen(page, 'bible/search-recent-cleared');
});

test('saved verses search', async ({page}) => {
  await openApp(page);
  await runSql(
    page,
    `INSERT INTO bookmarks (id, reference, note, createdAt, updatedAt)
     SELECT key, key, value, ${Date.parse(NOW)}, 1 FROM json_each('{
       "Ps.23.4": "For the hard days",
       "Isa.58.6": "Read with José on day 3",
       "Matt.4.4": "When the evening is hard"
     }')`,
  );
  await runSql(
    page,
    `INSERT INTO highlights (book, chapter, verse, color, createdAt, updatedAt)
     SELECT 'Ps', 119, key + 1, value, ${Date.parse(NOW)}, 1
     FROM json_each('["yellow","green","blue","purple","pink","orange","green"]')`,
  );
  await visitPath(page, '/bible/bookmarks');
  await page.getByText(/^Even though I walk/).waitFor();
  await expect(getSkeletons(page)).toHaveCount(0);
  await setControls(page, {databaseMode: 'readsFail'});
  await page.getByLabel('Search your bookmarks').fill('hard');
  await page.getByText(/could not be searched/).waitFor();
  await captureScreen(page, 'bible/bookmarks-search-error');
  await setControls(page, {databaseMode: 'normal'});
  await pressControl(page, 'Try again');
  await expect(page.getByText(/could not be searched/)).toBeHidden();
  await page.getByText('2 of 3 bookmarks').waitFor();
  await expect(getSkeletons(page)).toHaveCount(0);
  await captureScreen(page, 'bible/bookmarks-search');
  await page.getByLabel('Search your bookmarks').fill('Jonah');
  await page.getByText('No bookmarks found').waitFor();
  await captureScreen(page, 'bible/bookmarks-no-match');
  await pressControl(page, 'Highlights', 'tab');
  await page.getByText('No highlights found').waitFor();
  await captureScreen(page, 'bible/highlights-no-match');
  await pressControl(page, 'Show all');
  await pressControl(page, 'Show green highlights', 'checkbox');
  await page.getByText('2 of 7 highlights').waitFor();
  await expect(getSkeletons(page)).toHaveCount(0);
  await captureScreen(page, 'bible/highlights-color');
});

test('search references', async ({page}) => {
  await openApp(page, '/bible-search');
  await searchBible(page, 'dan 10.2-3');
  await page.getByText('Daniel 10:2–3 · WEB').waitFor();
  await captureScreen(page, 'bible/search-reference');
  await searchBible(page, 'John 22');
  await page.getByText('John has 21 chapters.').waitFor();
  await captureScreen(page, 'bible/search-reference-refused');
});

test('translation picker', async ({page}) => {
  await openApp(page, '/bible-search');
  await pressControl(page, /^Change translation/);
  await page.getByRole('radio', {name: /^King James Version/}).waitFor();
  await captureScreen(page, 'bible/translation-picker');
  await pressControl(page, /^King James Version/, 'radio');
  await page.getByText('Download this translation to read offline').waitFor();
  await captureScreen(page, 'bible/translation-not-installed');
  await setControls(page, {isOffline: true});
  await pressControl(page, /^Download \(/);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'bible/translation-download-failed');
});

test('streak', async ({page}) => {
  await openApp(page, '/streak', {now: NOW});
  await page.getByText('Today is a good day to begin').waitFor();
  await captureScreen(page, 'bible/streak-empty');
  await runSql(
    page,
    `INSERT INTO chapterReads
     SELECT printf('2027-01-%02d', value), 'John', value, 'web', 1, 1
     FROM json_each('[2,3,4,5,6,7,8,9,12,16,17,18,19,20]')`,
  );
  await visitPath(page, '/streak');
  await page.getByText('You have read today').waitFor();
  await captureScreen(page, 'bible/streak');
});

test('streak failure and loading', async ({page}) => {
  await openApp(page);
  await captureErrorAndLoading(page, 'bible/streak', () =>
    pressControl(page, /^Bible streak/),
  );
});

test('search failure and loading', async ({page}) => {
  await openApp(page, '/bible-search');
  await page.getByText('Try a search').waitFor();
  await captureErrorAndLoading(page, 'bible/search', () =>
    searchBible(page, 'mercy'),
  );
});
