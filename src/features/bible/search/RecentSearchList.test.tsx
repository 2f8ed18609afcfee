import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  exportData,
  failNextSettingWrite,
  readSetting,
  renderDataScreen,
  wipeData,
} from '@test/dataScreen';
import {
  fillField,
  pressControl,
  renderApp,
  restartApp,
  storeSetting,
} from '@test/renderApp';

import {RECENT_SEARCHES_SETTING} from './recentSearches';

async function openSearch(recentSearches = []) {
  await storeSetting(RECENT_SEARCHES_SETTING, recentSearches);
  const services = await renderApp({url: '/bible-search'});
  await screen.findByText('Try a search');
  return services;
}

async function typeSearch(text) {
  await fillField('Search the Bible', text);
  await screen.findByText(/^\d+ verses?$/);
}

function submitSearch() {
  const field = screen.getByLabelText('Search the Bible');
  return act(async () => fireEvent(field, 'submitEditing'));
}

function readRecentSearches() {
  return readSetting(RECENT_SEARCHES_SETTING);
}

it('lists a submitted search after a restart', async () => {
  const services = await openSearch();
  await typeSearch('Melchizedek');
  await submitSearch();

  await restartApp(services, '/bible-search');

  expect(await screen.findByText('Melchizedek')).toBeVisible();
});

it('stores a search when one of its results is opened', async () => {
  await openSearch();
  await typeSearch('"Jesus wept"');

  await pressControl(/^John 11:35/);

  expect(await readRecentSearches()).toEqual(['"Jesus wept"']);
});

it('stores a reference when its passage is opened', async () => {
  await openSearch();
  await fillField('Search the Bible', '1 Jn 1:9');

  await pressControl('Open 1 John 1:9');

  expect(await readRecentSearches()).toEqual(['1 Jn 1:9']);
});

it('does not store text that was only typed', async () => {
  await openSearch();

  await typeSearch('Melchizedek');

  expect(await readRecentSearches()).toEqual([]);
});

it('runs a recent search again', async () => {
  await openSearch(['Melchizedek Salem']);

  await pressControl('Melchizedek Salem');

  expect(await screen.findByText('2 verses')).toBeVisible();
});

it('Clear removes the list', async () => {
  await openSearch(['Melchizedek']);

  await pressControl('Clear recent searches');

  expect(screen.queryByText('Recent')).toBeNull();
  expect(await readRecentSearches()).toEqual([]);
});

it('Undo restores the cleared list', async () => {
  await openSearch(['Melchizedek']);
  await pressControl('Clear recent searches');

  await pressControl('Undo');

  expect(await screen.findByText('Melchizedek')).toBeVisible();
});

it('a failed Clear shows an error and keeps the list', async () => {
  await openSearch(['Melchizedek']);
  failNextSettingWrite();

  await pressControl('Clear recent searches');

  expect(await screen.findByText(/could not be saved/)).toBeVisible();
  expect(screen.getByText('Melchizedek')).toBeVisible();
});

it('a failed write shows an error and keeps the earlier searches', async () => {
  await openSearch(['Melchizedek']);
  await typeSearch('Salem');
  failNextSettingWrite();

  await submitSearch();

  expect(await screen.findByText(/could not be saved/)).toBeVisible();
  expect(await readRecentSearches()).toEqual(['Melchizedek']);
});

it('is left out of an export', async () => {
  await storeSetting(RECENT_SEARCHES_SETTING, ['Melchizedek']);
  const {services} = await renderDataScreen();

  const {json} = await exportData(services);

  expect(json).not.toContain('Melchizedek');
});

it('is removed by erasing the data on the phone', async () => {
  await storeSetting(RECENT_SEARCHES_SETTING, ['Melchizedek']);
  await renderDataScreen();

  await wipeData();

  expect(await readRecentSearches()).toEqual([]);
});
