import {expect} from '@playwright/test';

import {
  openApp,
  pressControl,
  setControls,
  test,
  visitPath,
} from '../support/app';
import {captureScreen} from '../support/capture';

const NOW = '2027-01-20T15:00:00Z';

function runSql(page, sql) {
  return page.evaluate(statement => globalThis.horebDev.runSql(statement), sql);
}

function seedPlan(page, planId, doneDayCount) {
  const doneDays = Array.from({length: doneDayCount}, (_, index) => index + 1);
  return runSql(
    page,
    `INSERT INTO readingPlanProgress VALUES ('${planId}', 1, '[${doneDays}]', ${doneDayCount + 1})`,
  );
}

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
  await captureScreen(page, 'downloads', {fullHeight: 1100});
  await pressControl(page, 'Remove King James Version');
  await captureScreen(page, 'downloads-remove');
});

test('downloads offline', async ({page}) => {
  await openApp(page, '/downloads', {controls: {isOffline: true}});
  await captureScreen(page, 'downloads-offline');
});

test('downloads loading and failure', async ({page}) => {
  await openApp(page, '/downloads', {controls: {catalogMode: 'readsFail'}});
  await page.getByRole('button', {name: 'Try again'}).waitFor();
  await captureScreen(page, 'downloads-error');
  await setControls(page, {catalogMode: 'readsHang'});
  await pressControl(page, 'Try again');
  await captureScreen(page, 'downloads-loading');
});

test('search results', async ({page}) => {
  await openApp(page, '/bible-search');
  await page.getByText('Try a search').waitFor();
  await captureScreen(page, 'search-start');
  await searchBible(page, 'fasting prayer');
  await page.getByText(/^\d+ verses$/).waitFor();
  await captureScreen(page, 'search-results');
  await searchBible(page, 'smartphone');
  await pressControl(page, 'New Testament', 'radio');
  await page.getByText('No verses found').waitFor();
  await captureScreen(page, 'search-empty');
});

test('search references', async ({page}) => {
  await openApp(page, '/bible-search');
  await searchBible(page, 'dan 10.2-3');
  await page.getByText('Daniel 10:2–3 · WEB').waitFor();
  await captureScreen(page, 'search-reference');
  await searchBible(page, 'John 22');
  await page.getByText('John has 21 chapters.').waitFor();
  await captureScreen(page, 'search-reference-refused');
});

test('translation picker', async ({page}) => {
  await openApp(page, '/bible-search');
  await pressControl(page, /^Change translation/);
  await captureScreen(page, 'translation-picker');
  await pressControl(page, /^King James Version/, 'radio');
  await page.getByText('Download this translation to read offline').waitFor();
  await captureScreen(page, 'translation-not-installed');
  await setControls(page, {isOffline: true});
  await pressControl(page, /^Download \(/);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'translation-download-failed');
});

test('streak', async ({page}) => {
  await openApp(page, '/streak', {now: NOW});
  await page.getByText('Today is a good day to begin').waitFor();
  await captureScreen(page, 'streak-empty');
  await runSql(
    page,
    `INSERT INTO chapterReads
     SELECT printf('2027-01-%02d', value), 'John', value, 'web', 1, 1
     FROM json_each('[2,3,4,5,6,7,8,9,12,16,17,18,19,20]')`,
  );
  await visitPath(page, '/streak');
  await page.getByText('You have read today').waitFor();
  await captureScreen(page, 'streak');
});

test('streak loading and failure', async ({page}) => {
  await openApp(page);
  await setControls(page, {databaseMode: 'readsFail'});
  await pressControl(page, /^Bible streak/);
  await page.getByText('This could not be loaded').waitFor();
  await captureScreen(page, 'streak-error');
  await setControls(page, {databaseMode: 'readsHang'});
  await pressControl(page, 'Try again');
  await captureScreen(page, 'streak-loading');
});

test('home cards', async ({page}) => {
  await openApp(page);
  await seedPlan(page, 'new-testament', 8);
  await visitPath(page, '/');
  await page
    .getByText(/ · WEB$/)
    .first()
    .waitFor();
  await captureScreen(page, 'home-bible-cards', {fullHeight: 1100});
});

test('reading plan list', async ({page}) => {
  await openApp(page, '/reading-plans');
  await page.getByText('Choose a plan', {exact: true}).waitFor();
  await captureScreen(page, 'reading-plans');
  await seedPlan(page, 'whole-bible', 124);
  await seedPlan(page, 'mark', 14);
  await visitPath(page, '/reading-plans');
  await expect(page.getByText('In progress')).toBeVisible();
  await captureScreen(page, 'reading-plans-started', {fullHeight: 1300});
});

test('reading plans loading and failure', async ({page}) => {
  await openApp(page, '/bible');
  await setControls(page, {databaseMode: 'readsFail'});
  await pressControl(page, 'Reading plans');
  await page.getByText('This could not be loaded').waitFor();
  await captureScreen(page, 'reading-plans-error');
  await setControls(page, {databaseMode: 'readsHang'});
  await pressControl(page, 'Try again');
  await captureScreen(page, 'reading-plans-loading');
});

test('reading plan detail', async ({page}) => {
  await openApp(page, '/reading-plans/fasting-in-the-bible');
  await page.getByText('Day 1 of 7').waitFor();
  await captureScreen(page, 'reading-plan');
  await seedPlan(page, 'whole-bible', 121);
  await seedPlan(page, 'mark', 14);
  await visitPath(page, '/reading-plans/whole-bible');
  await page.getByText('Day 122 of 365').waitFor();
  await captureScreen(page, 'reading-plan-year');
  await visitPath(page, '/reading-plans/mark');
  await page.getByText('You finished this plan').waitFor();
  await captureScreen(page, 'reading-plan-finished');
  await pressControl(page, 'Plan options');
  await captureScreen(page, 'reading-plan-menu');
});
