import {screen, waitFor} from '@testing-library/react-native';

import {createTestServices} from '@test/fakes/createTestServices';
import {seedMarks} from '@test/fixtures/bible';
import {
  fillField,
  pressControl,
  renderApp,
  storeSetting,
} from '@test/renderApp';

import {TRANSLATION_SETTING} from '../translations/translation';
import {saveBookmark, saveHighlights} from './markRepository';

async function seedSeveralMarks(transaction) {
  await seedMarks(transaction, 0);
  await saveBookmark(
    transaction,
    {id: 'isaiah', reference: 'Isa.58.6', note: 'José’s verse'},
    1,
  );
  await saveHighlights(
    transaction,
    {book: 'John', chapter: 3, verses: [16], color: 'green'},
    1,
  );
  await saveHighlights(
    transaction,
    {book: 'Joel', chapter: 2, verses: [12], color: 'blue'},
    2,
  );
}

function openBookmarks(seed = seedSeveralMarks) {
  return renderApp({url: '/bible/bookmarks', seed});
}

async function openHighlights(seed?) {
  const services = await openBookmarks(seed);
  await pressControl('Highlights', 'tab');
  return services;
}

function toggleColor(color) {
  return pressControl(`Show ${color} highlights`, 'checkbox');
}

function getListedReferences() {
  return screen
    .queryAllByRole('button', {name: /^Open /})
    .map(card => card.props.accessibilityLabel.replace('Open ', ''))
    .sort();
}

function expectListedReferences(references) {
  return waitFor(() => expect(getListedReferences()).toEqual(references));
}

test('searches the notes of bookmarks', async () => {
  await openBookmarks();

  await fillField('Search your bookmarks', "jose's");

  await expectListedReferences(['Isaiah 58:6']);
});

test('searches every verse of a highlight', async () => {
  await openHighlights();

  await fillField('Search your highlights', 'shepherd pastures');

  await expectListedReferences(['Psalm 23:1–2']);
});

test('searches the verses of the chosen translation', async () => {
  const services = createTestServices();
  services.mediaStore.install('bibles/kjv.sqlite');
  await storeSetting(TRANSLATION_SETTING, 'kjv');
  await renderApp({url: '/bible/bookmarks', services, seed: seedSeveralMarks});

  await fillField('Search your bookmarks', 'thy rod');

  await expectListedReferences(['Psalm 23:4']);
});

test('searches the bundled translation while the chosen one is not installed', async () => {
  await storeSetting(TRANSLATION_SETTING, 'kjv');
  await openBookmarks();

  await fillField('Search your bookmarks', 'your rod');

  await expectListedReferences(['Psalm 23:4']);
});

async function searchWithReadError(searchText) {
  const {databaseFiles} = await openBookmarks();
  await screen.findByText('For the hard days');
  databaseFiles.setReadError(new Error('disk I/O error'));
  await fillField('Search your bookmarks', searchText);
  await screen.findByText('The words of the verses could not be searched.');
  databaseFiles.setReadError(null);
}

test('searches the notes when the verses cannot be read', async () => {
  await searchWithReadError('hard');

  await expectListedReferences(['Psalm 23:4']);
});

test('a failed read of the verses can be tried again', async () => {
  await searchWithReadError('valley');

  await pressControl('Try again');

  await screen.findByText('1 of 2 bookmarks');
  expect(getListedReferences()).toEqual(['Psalm 23:4']);
});

test('counts the matches', async () => {
  await openBookmarks();

  await fillField('Search your bookmarks', 'hard');

  expect(await screen.findByText('1 of 2 bookmarks')).toBeVisible();
});

test('applies the search to the other tab', async () => {
  await openBookmarks();
  await fillField('Search your bookmarks', 'ps 23');

  await pressControl('Highlights', 'tab');

  await screen.findByText('1 of 3 highlights');
  expect(getListedReferences()).toEqual(['Psalm 23:1–2']);
});

test('says when no bookmark matches', async () => {
  await openBookmarks();

  await fillField('Search your bookmarks', 'Jonah');

  expect(await screen.findByText('No bookmarks found')).toBeVisible();
});

test('searches the new text of an edited note', async () => {
  await openBookmarks();
  await fillField('Search your bookmarks', 'hard');
  await pressControl('Edit the bookmark on Psalm 23:4');
  await fillField('Note (optional)', 'For every day');

  await pressControl('Save bookmark');

  expect(await screen.findByText('No bookmarks found')).toBeVisible();
});

test('has no search field without marks', async () => {
  await renderApp({url: '/bible/bookmarks'});

  await screen.findByText('No bookmarks yet');

  expect(screen.queryByLabelText('Search your bookmarks')).toBeNull();
});

test('lists the highlights of the selected colors', async () => {
  await openHighlights();

  await toggleColor('green');
  await toggleColor('blue');

  expect(getListedReferences()).toEqual(['Joel 2:12', 'John 3:16']);
});

test('a second press deselects a color', async () => {
  await openHighlights();
  await toggleColor('green');

  await toggleColor('green');

  expect(getListedReferences()).toHaveLength(3);
});

test('offers only the colors in use', async () => {
  await openHighlights();

  expect(await screen.findAllByRole('checkbox')).toHaveLength(3);
});

test('has no color filter for a single color', async () => {
  await openHighlights(transaction => seedMarks(transaction, 0));

  await screen.findByText('Psalm 23:1–2');

  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('Show all clears both the search and the colors', async () => {
  await openHighlights();
  await toggleColor('green');
  await fillField('Search your highlights', 'Joel');

  await pressControl('Show all');

  expect(getListedReferences()).toHaveLength(3);
});

test('a color stops filtering when its last highlight is removed', async () => {
  await openHighlights();
  await toggleColor('green');

  await pressControl('Remove the highlight on John 3:16');

  await screen.findByText('Highlight removed');
  expect(getListedReferences()).toEqual(['Joel 2:12', 'Psalm 23:1–2']);
});

test('a failed removal keeps the filtered list', async () => {
  const {databaseFiles} = await openHighlights();
  await toggleColor('green');
  databaseFiles.failNextWrite();

  await pressControl('Remove the highlight on John 3:16');

  await screen.findByText(/could not be saved/);
  expect(getListedReferences()).toEqual(['John 3:16']);
});
