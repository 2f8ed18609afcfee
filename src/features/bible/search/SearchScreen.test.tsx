import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {openTestConnection} from '@test/database';
import {createTestServices} from '@test/fakes/createTestServices';
import {
  fillField,
  pressControl,
  renderApp,
  storeSetting,
} from '@test/renderApp';

import {TRANSLATION_SETTING} from '../translations/translation';

function getList() {
  return screen.UNSAFE_getByProps({keyboardDismissMode: 'on-drag'});
}

async function searchBible(text, services = createTestServices()) {
  await renderApp({url: '/bible-search', services});
  await fillField('Search the Bible', text);
}

/** The count is the last query of a search. */
async function searchAndWait(text, services?) {
  await searchBible(text, services);
  await screen.findByText(/^\d+ verses?$/);
}

it('marks the stemmed match in a result', async () => {
  await searchAndWait('fasting mourned Saul Jonathan');

  expect(await screen.findByText('2 Samuel 1:12')).toBeVisible();
  expect(screen.getByText('fasted')).toHaveStyle({backgroundColor: '#fef3c7'});
});

it('starts from the query of its link', async () => {
  await renderApp({url: '/bible-search?query=Melchizedek%20Salem'});

  expect(await screen.findByText('2 verses')).toBeVisible();
});

it('counts the results of a phrase', async () => {
  await searchBible('“bread of life”');

  expect(await screen.findByText('2 verses')).toBeVisible();
});

it('opens a result in the reader', async () => {
  await searchAndWait('"Jesus wept"');

  await pressControl(/^John 11:35/);

  expect(
    await screen.findByLabelText('John 11, choose a chapter'),
  ).toBeVisible();
});

it('offers the whole Bible when the testament has no result', async () => {
  await searchAndWait('"Jesus wept"');
  await pressControl('Old Testament', 'radio');

  await pressControl('Search the whole Bible');

  expect(await screen.findByText('1 verse')).toBeVisible();
});

it('loads the next page at the end of the list', async () => {
  await searchAndWait('love');

  await act(async () => fireEvent(getList(), 'endReached'));

  await waitFor(() => expect(getList().props.data).toHaveLength(100));
});

it('offers a retry when the next page fails', async () => {
  const services = createTestServices();
  await searchAndWait('love', services);
  services.databaseFiles.setReadError(new Error('disk I/O error'));
  await act(async () => fireEvent(getList(), 'endReached'));
  await screen.findByText('This could not be loaded');
  services.databaseFiles.setReadError(null);

  await pressControl('Try again');

  await waitFor(() => expect(getList().props.data).toHaveLength(100));
});

it('offers the passage of a typed reference', async () => {
  await searchBible('1 Jn 1:9');

  expect(await screen.findByText(/^If we confess our sins/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Open 1 John 1:9'})).toBeVisible();
});

it('says why a reference is refused', async () => {
  await searchBible('John 22');

  expect(await screen.findByText('John has 21 chapters.')).toBeVisible();
});

it('treats the name of a book as a word', async () => {
  await searchAndWait('Job');

  expect(await screen.findByText('Job 1:1')).toBeVisible();
  expect(screen.queryByText(/Add a chapter/)).toBeNull();
});

it('searches a translation once it is downloaded', async () => {
  await storeSetting(TRANSLATION_SETTING, 'rv1909');
  await searchBible('"lloro Jesus"');
  await screen.findByText('Download this translation to read offline');

  await pressControl('Download (7.3 MB)');

  expect(await screen.findByText('1 verse')).toBeVisible();
});

it('asks for an update when the file has a newer format', async () => {
  const services = createTestServices();
  services.mediaStore.install('bibles/kjv.sqlite');
  services.databaseFiles.openDownloadedDatabase = async () => {
    const connection = openTestConnection();
    await connection.exec('PRAGMA user_version = 2');
    return connection;
  };
  await storeSetting(TRANSLATION_SETTING, 'kjv');

  await renderApp({url: '/bible-search', services});

  expect(await screen.findByText('Update Horeb to open this')).toBeVisible();
});
