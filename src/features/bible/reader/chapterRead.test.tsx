import {act, screen} from '@testing-library/react-native';

import {layOutChapter, scrollToChapterEnd} from '@test/reader';
import {pressControl, renderApp, resumeAfter} from '@test/renderApp';

async function openChapter(reference) {
  const services = await renderApp({url: `/bible/read/${reference}`});
  await layOutChapter();
  return services;
}

function advanceClock(services, durationMs) {
  return act(async () => services.clock.advance(durationMs));
}

function listReads(services) {
  return services.databaseFiles.userConnection.getAll(
    'SELECT book, chapter FROM chapterReads',
  );
}

test('Psalm 117, which fits on the screen, is read after 30 s', async () => {
  const services = await openChapter('Ps.117');

  await advanceClock(services, 30_000);

  expect(await screen.findByText('Psalm 117 marked as read')).toBeVisible();
});

test('a long chapter is read only when the scroll follows the 30 s', async () => {
  const services = await openChapter('Ps.103');
  await advanceClock(services, 30_000);
  expect(await listReads(services)).toEqual([]);

  await scrollToChapterEnd();

  await screen.findByText('Psalm 103 marked as read');
  expect(await listReads(services)).toEqual([{book: 'Ps', chapter: 103}]);
});

test('only the time in the foreground counts', async () => {
  const services = await openChapter('Ps.117');
  await advanceClock(services, 10_000);

  await resumeAfter(services, 60_000);
  await advanceClock(services, 19_000);
  expect(await listReads(services)).toEqual([]);

  await advanceClock(services, 1000);
  expect(await screen.findByText('Psalm 117 marked as read')).toBeVisible();
});

test('the time on another screen does not count', async () => {
  const services = await openChapter('Ps.117');

  await pressControl('Search the Bible');
  await screen.findByRole('heading', {name: 'Search'});
  await advanceClock(services, 60_000);

  expect(await listReads(services)).toEqual([]);
});

test('the time does not carry over to the next chapter', async () => {
  const services = await openChapter('Ps.133');
  await advanceClock(services, 20_000);

  await pressControl('Next chapter, Psalm 134');
  await layOutChapter();
  await advanceClock(services, 20_000);

  expect(await listReads(services)).toEqual([]);
});

test('a read that could not be saved offers a retry', async () => {
  const services = await openChapter('Ps.117');
  services.databaseFiles.failNextWrite();
  await advanceClock(services, 30_000);
  await screen.findByText(/could not be marked as read/);

  await pressControl('Try again');

  expect(await screen.findByText('Psalm 117 marked as read')).toBeVisible();
});
