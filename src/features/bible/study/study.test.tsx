import {screen} from '@testing-library/react-native';

import {createTestServices} from '@test/fakes/createTestServices';
import {selectVerses} from '@test/reader';
import {pressControl, renderApp} from '@test/renderApp';

async function openStudySheet(chapter, verse, services) {
  await renderApp({url: `/passage/${chapter}`, services});
  await selectVerses(verse);
  await pressControl('Study');
}

test('shows the footnotes of the verse', async () => {
  await openStudySheet('Gen.1', 1);

  expect(await screen.findByText(/The Hebrew word rendered/)).toBeVisible();
});

test('shows the verse in the installed translations only', async () => {
  const services = createTestServices();
  services.mediaStore.install('bibles/kjv.sqlite');

  await openStudySheet('Ps.23', 1, services);

  expect(await screen.findByText(/I shall not want/)).toBeVisible();
  expect(screen.queryByText(/Reina-Valera/)).toBeNull();
});

test('after the download, a topic leads to its passages', async () => {
  await openStudySheet('Dan.10', 3);

  await pressControl(/^Download \(/);
  await pressControl(/^Fasting/);
  await pressControl('Psalm 35:13');

  expect(
    await screen.findByRole('button', {name: 'Psalm 35, choose a chapter'}),
  ).toBeVisible();
});

test('a failed download of the topics can be tried again', async () => {
  const services = createTestServices();
  services.mediaStore.setFailure('network');
  await openStudySheet('Dan.10', 3, services);
  await pressControl(/^Download \(/);
  await screen.findByText(/^The download failed/);
  services.mediaStore.setFailure(null);

  await pressControl('Try again');

  expect(await screen.findByRole('button', {name: /^Fasting/})).toBeVisible();
});
