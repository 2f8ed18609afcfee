import {act, screen} from '@testing-library/react-native';

import {TRANSLATION_SETTING} from '@/features/bible/translations/translation';
import {DAY_MS} from '@contracts/time';
import {createTestServices} from '@test/fakes/createTestServices';
import {seedReadingStreak} from '@test/fixtures/bible';
import {findVerse, scrollToChapterEnd} from '@test/reader';
import {
  pressControl,
  renderApp,
  resumeAfter,
  storeSetting,
} from '@test/renderApp';

const NOW = Date.parse('2027-03-03T12:00:00Z');

function findStreak(name) {
  return screen.findByRole('button', {name});
}

async function readChapterOnStreakOfFour() {
  const services = await renderApp({
    url: '/bible',
    services: createTestServices({now: NOW, timeZone: 'UTC'}),
    seed: transaction =>
      seedReadingStreak(transaction, {
        dayCount: 4,
        lastReadAt: NOW - DAY_MS,
        timeZone: 'UTC',
      }),
  });
  await findStreak('4-day streak');
  await pressControl('A good place to start, John 1');
  await findVerse(1);
  await scrollToChapterEnd();
  await act(async () => services.clock.advance(30_000));
  await screen.findByText('John 1 marked as read');
  await pressControl('Back');
  return services;
}

async function openJohn3Offline(translationId) {
  const services = createTestServices();
  services.mediaStore.install('bibles/kjv.sqlite');
  services.network.setOnline(false);
  await storeSetting(TRANSLATION_SETTING, translationId);
  await renderApp({url: '/passage/John.3', services});
}

test('acceptance 7: a chapter read to the end for 30 s raises a streak of 4 to 5', async () => {
  await readChapterOnStreakOfFour();

  expect(await findStreak('5-day streak')).toBeVisible();
});

test('acceptance 7: the streak is 0 on the day after a day without a read', async () => {
  const services = await readChapterOnStreakOfFour();

  await resumeAfter(services, 2 * DAY_MS);

  expect(await findStreak('0-day streak')).toBeVisible();
});

test('acceptance 8: a downloaded translation shows John 3 offline', async () => {
  await openJohn3Offline('kjv');

  expect(await findVerse(1)).toHaveAccessibleName(
    /There was a man of the Pharisees, named Nicodemus/,
  );
});

test('acceptance 8: a translation that is not downloaded shows the download message', async () => {
  await openJohn3Offline('rv1909');

  expect(
    await screen.findByText('Download this translation to read offline'),
  ).toBeVisible();
});
