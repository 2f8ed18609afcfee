import {screen} from '@testing-library/react-native';

import {seedReadingStreak} from '@test/fixtures/bible';
import {findVerse} from '@test/reader';
import {fillField, pressControl, renderApp} from '@test/renderApp';

async function typeReference(text) {
  await renderApp({url: '/bible'});
  await fillField('Go to a book or passage', text);
}

test('a typed reference opens the reader', async () => {
  await typeReference('dan 10.2–3');

  await pressControl('Open Daniel 10:2–3');

  expect(await findVerse(3)).toHaveAccessibleName(/I ate no pleasant/);
});

test('a chapter beyond the book names the chapter count', async () => {
  await typeReference('John 22');

  expect(await screen.findByText('John has 21 chapters.')).toBeVisible();
});

test('an abbreviation alone offers its book', async () => {
  await typeReference('1 jn');

  expect(await screen.findByLabelText('1 John, 5 chapters')).toBeVisible();
});

test('the chapter grid marks the read chapters', async () => {
  await renderApp({
    url: '/bible',
    seed: transaction =>
      seedReadingStreak(transaction, {
        dayCount: 2,
        lastReadAt: Date.parse('2026-05-01T12:00:00Z'),
        timeZone: 'UTC',
      }),
  });

  await pressControl('Genesis, 2 of 50 read');

  expect(await screen.findAllByLabelText(/^Chapter \d+, read$/)).toHaveLength(
    2,
  );
});

test('the verse step opens the reader at the chosen verse', async () => {
  await renderApp({url: '/bible/book/Matt'});
  await pressControl('Choose a verse too', 'switch');
  await screen.findByRole('switch', {checked: true});

  await pressControl('Chapter 26');
  await pressControl('Verse 75');

  expect(await findVerse(75)).toHaveAccessibleName(/wept bitterly/);
});
