import {screen} from '@testing-library/react-native';

import {createTestServices} from '@test/fakes/createTestServices';
import {renderApp, storeSetting} from '@test/renderApp';

import {PassageText} from './PassageText';
import {TRANSLATION_SETTING} from './translations/translation';

async function renderPassage(reference, translationId, installedPath?) {
  const services = createTestServices();
  if (installedPath) {
    services.mediaStore.install(installedPath);
  }
  await storeSetting(TRANSLATION_SETTING, translationId);
  await renderApp({
    url: '/streak',
    services,
    accessory: <PassageText reference={reference} />,
  });
}

it('quotes the chosen translation', async () => {
  await renderPassage('Ps.23.1', 'kjv', 'bibles/kjv.sqlite');

  expect(await screen.findByText(/I shall not want/)).toBeVisible();
  expect(screen.getByText('Psalm 23:1 · KJV')).toBeVisible();
});

it.each([
  ['is not installed', 'kjv'],
  ['is not in the catalog', 'unknown'],
])('quotes the WEB when the chosen translation %s', async (_case, id) => {
  await renderPassage('Ps.23.1', id);

  expect(await screen.findByText('Psalm 23:1 · WEB')).toBeVisible();
});

it('drops a quotation mark that closes in a later verse', async () => {
  await renderPassage('Matt.11.28', 'web');

  expect(await screen.findByText(/^Come to me/)).toBeVisible();
});

it('says so when the translation omits the verse', async () => {
  await renderPassage('Acts.8.37', 'web');

  expect(
    await screen.findByText('This verse is not in the WEB.'),
  ).toBeVisible();
});
