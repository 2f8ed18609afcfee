import {screen} from '@testing-library/react-native';

import {getDailyVerse} from '@/content/dailyVerses';
import {formatReference} from '@/lib/scripture/passage';
import {HOUR_MS} from '@contracts/time';
import {createTestServices} from '@test/fakes/createTestServices';
import {pressControl, renderApp, resumeAfter} from '@test/renderApp';

function getReference(dayOfYear) {
  return formatReference(getDailyVerse(dayOfYear));
}

async function renderCard() {
  const services = await renderApp({
    services: createTestServices({now: Date.parse('2027-01-10T23:50-05:00')}),
  });
  await screen.findByText(`${getReference(10)} · WEB`);
  return services;
}

it('shows the next verse when the app resumes after midnight', async () => {
  const services = await renderCard();

  await resumeAfter(services, 7 * HOUR_MS);

  expect(await screen.findByText(`${getReference(11)} · WEB`)).toBeVisible();
});

it('shares the verse with its reference and translation', async () => {
  const {sharing} = await renderCard();

  await pressControl('Share today’s verse');

  const [verseText, citation] = sharing.sharedTexts[0].split('\n\n');
  expect(screen.getByText(verseText)).toBeVisible();
  expect(citation).toBe(`${getReference(10)} (WEB)`);
});

it('makes no media request', async () => {
  const {mediaStore} = await renderCard();

  expect(mediaStore).toMatchObject({refreshCount: 0, downloadCalls: []});
});
