import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createTestServices} from '@test/fakes/createTestServices';
import {createJournalEntry, insertJournalEntries} from '@test/fixtures/journal';
import {fillField, pressControl, renderApp} from '@test/renderApp';

import {listJournalEntries} from '../data/entryRepository';

async function openEntry(overrides = {}) {
  const services = await renderApp({
    url: '/journal',
    services: createTestServices({now: Date.parse('2027-01-10T15:00Z')}),
    seed: transaction =>
      insertJournalEntries(transaction, [createJournalEntry(overrides)]),
  });
  await pressControl(/^For a quiet heart/);
  return services;
}

test('deleting can be undone', async () => {
  await openEntry();
  await pressControl('Delete entry');
  await screen.findByText('A quiet place to write');
  await pressControl('Undo');
  expect(await screen.findByText('For a quiet heart')).toBeOnTheScreen();
});

test('deleting with a double tap can be undone', async () => {
  const services = await openEntry();
  const button = await screen.findByRole('button', {name: 'Delete entry'});
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await screen.findByText('Entry deleted');
  await pressControl('Undo');
  await waitFor(async () =>
    expect(
      await listJournalEntries(services.databaseFiles.userConnection),
    ).toHaveLength(1),
  );
});

test('an answer can have an earlier date', async () => {
  await openEntry();
  await pressControl('Mark as answered');
  await fillField('Answered on', '2027-01-08');
  await pressControl('Save');
  expect(await screen.findByText('Answered Jan 8, 2027')).toBeOnTheScreen();
});

test('an answer cannot have a future date', async () => {
  await openEntry();
  await pressControl('Mark as answered');
  await fillField('Answered on', '2027-01-11');
  await pressControl('Save');
  expect(
    await screen.findByText('Choose today or an earlier day.'),
  ).toBeOnTheScreen();
});

test('"Still praying" makes it a prayer again, and Undo restores the answer', async () => {
  await openEntry({type: 'answered', answerNote: 'I slept well.'});
  await pressControl('Still praying');
  await screen.findByRole('button', {name: 'Mark as answered'});
  await pressControl('Undo');
  expect(await screen.findByText('Answered Jan 5, 2027')).toBeOnTheScreen();
  expect(screen.getByText('I slept well.')).toBeOnTheScreen();
});

test.each(['/entry/unknown', '/entry/edit/unknown'])(
  '%s shows the not-found screen',
  async url => {
    await renderApp({url});
    expect(await screen.findByText('There is nothing here')).toBeOnTheScreen();
  },
);
