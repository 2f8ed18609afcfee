import {screen} from '@testing-library/react-native';

import {seedMarks} from '@test/fixtures/bible';
import {findVerse} from '@test/reader';
import {pressControl, renderApp} from '@test/renderApp';

function openSavedVerses() {
  return renderApp({
    url: '/bible/bookmarks',
    seed: transaction => seedMarks(transaction, 0),
  });
}

test('a bookmark opens its passage', async () => {
  await openSavedVerses();

  await pressControl('Open Psalm 23:4');

  expect(await findVerse(4)).toHaveAccessibleName(/Bookmarked$/);
});

test('Undo restores a removed bookmark with its note', async () => {
  await openSavedVerses();
  await pressControl('Edit the bookmark on Psalm 23:4');
  await pressControl('Remove bookmark');
  await screen.findByText('No bookmarks yet');

  await pressControl('Undo');

  expect(await screen.findByText('For the hard days')).toBeVisible();
});

test('Undo restores a removed highlight', async () => {
  await openSavedVerses();
  await pressControl('Highlights', 'tab');
  await pressControl('Remove the highlight on Psalm 23:1–2');
  await screen.findByText('No highlights yet');

  await pressControl('Undo');

  expect(await screen.findByText('Psalm 23:1–2')).toBeVisible();
});

test('a failed removal keeps the bookmark', async () => {
  const {databaseFiles} = await openSavedVerses();
  await pressControl('Edit the bookmark on Psalm 23:4');
  databaseFiles.failNextWrite();

  await pressControl('Remove bookmark');
  await screen.findByText(/could not be saved/);
  await pressControl('Close');

  expect(await screen.findByText('For the hard days')).toBeVisible();
});

test('a failed removal keeps the highlight', async () => {
  const {databaseFiles} = await openSavedVerses();
  await pressControl('Highlights', 'tab');
  databaseFiles.failNextWrite();

  await pressControl('Remove the highlight on Psalm 23:1–2');

  expect(await screen.findByText(/could not be saved/)).toBeVisible();
  expect(screen.getByText('Psalm 23:1–2')).toBeVisible();
});

test('a failed Undo of a bookmark can be tried again', async () => {
  const {databaseFiles} = await openSavedVerses();
  await pressControl('Edit the bookmark on Psalm 23:4');
  await pressControl('Remove bookmark');
  await screen.findByText('No bookmarks yet');
  databaseFiles.failNextWrite();
  await pressControl('Undo');

  await pressControl('Try again');

  expect(await screen.findByText('For the hard days')).toBeVisible();
});

test('a failed Undo of a highlight can be tried again', async () => {
  const {databaseFiles} = await openSavedVerses();
  await pressControl('Highlights', 'tab');
  await pressControl('Remove the highlight on Psalm 23:1–2');
  await screen.findByText('No highlights yet');
  databaseFiles.failNextWrite();
  await pressControl('Undo');

  await pressControl('Try again');

  expect(await screen.findByText('Psalm 23:1–2')).toBeVisible();
});
