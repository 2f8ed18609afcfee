import {expect} from '@playwright/test';

import {
  openApp,
  pressControl,
  setControls,
  test,
  visitPath,
} from '../support/app';
import {selectVerse} from '../support/bible';
import {captureScreen} from '../support/capture';
import {
  captureErrorAndLoading,
  captureNotFound,
  captureSheet,
  getSkeletons,
} from '../support/captureStates';
import {expectText} from '../support/fasting';

const LONGEST_NOTE = ''.padEnd(1000, 'Pray this for the church on Sunday. ');

test('selection and saved verses', async ({page}) => {
  await openApp(page, '/bible/bookmarks');
  await page.getByText('No bookmarks yet').waitFor();
  await captureScreen(page, 'bible/bookmarks-empty');
  await pressControl(page, 'Highlights', 'tab');
  await page.getByText('No highlights yet').waitFor();
  await captureScreen(page, 'bible/highlights-empty');
  await visitPath(page, '/bible/read/Matt.6?verse=16');
  await selectVerse(page, 17);
  await pressControl(page, 'Highlight yellow');
  await page.getByRole('checkbox', {name: /Highlighted yellow/}).waitFor();
  await expect(page.getByLabel('Clear selection')).toBeHidden();
  await selectVerse(page, 18);
  await page.getByLabel('Clear selection').waitFor();
  await captureScreen(page, 'bible/selection');
  await pressControl(page, 'Share');
  await captureSheet(page, 'bible/share', 'Share');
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
  await page.getByText(/^But you, when you fast/).waitFor();
  await captureScreen(page, 'bible/highlights');
});

test('longest bookmark and selection', async ({page}) => {
  await openApp(page, '/bible/read/2Thess.1');
  for (const verse of [1, 3, 4, 5, 6, 7, 8, 9, 11]) {
    await selectVerse(page, verse);
  }
  await pressControl(page, 'Share');
  await page.getByText(/^This is too long for an image/).waitFor();
  await captureScreen(page, 'bible/share-too-long');
  await pressControl(page, 'Close');
  await pressControl(page, 'Bookmark');
  await page.getByLabel('Note (optional)').fill(`${LONGEST_NOTE} Amen.`);
  await page.getByText(/over the limit/).waitFor();
  await captureScreen(page, 'bible/bookmark-over-limit');
  await page.getByLabel('Note (optional)').fill(LONGEST_NOTE);
  await pressControl(page, 'Save bookmark');
  await page.getByText('Bookmark saved').waitFor();
  await visitPath(page, '/bible/bookmarks');
  await expectText(page, /^Paul, Silvanus/);
  await captureScreen(page, 'bible/bookmarks-longest');
});

test('saved verses failure and loading', async ({page}) => {
  await openApp(page, '/bible');
  await captureErrorAndLoading(page, 'bible/bookmarks', () =>
    pressControl(page, 'Saved verses'),
  );
});

test('study', async ({page}) => {
  await openApp(page, '/passage/Dan.10.2');
  await selectVerse(page, 3);
  await selectVerse(page, 5);
  await pressControl(page, 'Study');
  await page.getByText(/^Download it to see the topics/).waitFor();
  await captureScreen(page, 'bible/study-without-topics');
  await pressControl(page, /^Download \(/);
  await page.getByRole('button', {name: /^Fasting/}).waitFor();
  await captureScreen(page, 'bible/study');
  await pressControl(page, /^Fasting/);
  await page.getByLabel('Psalm 35:13').waitFor();
  await expect(getSkeletons(page)).toHaveCount(0);
  await captureScreen(page, 'bible/topic');
});

test('topic unavailable', async ({page}) => {
  await openApp(page, '/topic/1', {controls: {isOffline: true}});
  await pressControl(page, /^Download \(/);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'bible/topic-offline');
  await setControls(page, {isOffline: false});
  await pressControl(page, 'Try again');
  await page.getByRole('heading', {name: 'Aaron', exact: true}).waitFor();
  await captureNotFound(page, 'bible/topic', '/topic/0');
});

test('topic failure and loading', async ({page}) => {
  await openApp(page, '/passage/Dan.10.3');
  await selectVerse(page, 3);
  await pressControl(page, 'Study');
  await pressControl(page, /^Download \(/);
  await page.getByRole('button', {name: /^Fasting/}).waitFor();
  await captureErrorAndLoading(page, 'bible/topic', () =>
    pressControl(page, /^Fasting/),
  );
});
