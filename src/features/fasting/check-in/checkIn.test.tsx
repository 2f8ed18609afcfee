import {act, fireEvent, screen} from '@testing-library/react-native';

import {HOUR_MS} from '@contracts/time';
import {NOW, renderWithFasts} from '@test/acceptance/fastingSupport';
import {createCheckIn, createFast} from '@test/fixtures/fasts';
import {fillField, pressControl} from '@test/renderApp';

const NOTE_LABEL = 'Note (optional)';
const fast = createFast({startAt: NOW - 50 * HOUR_MS});

async function fillCheckIn(mood, note) {
  await pressControl('Check in');
  await pressControl(mood, 'radio');
  await fillField(NOTE_LABEL, note);
}

it('is answered with a passage', async () => {
  await renderWithFasts('/fast', [fast]);
  await fillCheckIn('Weary', '');
  await pressControl('Save check-in');

  expect(await screen.findByText(/ · WEB$/)).toBeVisible();
});

it('is listed after saving', async () => {
  await renderWithFasts('/fast', [fast]);
  await fillCheckIn('Hopeful', 'A quiet morning');
  await pressControl('Save check-in');
  await pressControl('Done');

  expect(await screen.findByText('A quiet morning')).toBeVisible();
});

it('requires a mood', async () => {
  await renderWithFasts('/fast', [fast]);
  await pressControl('Check in');
  await pressControl('Save check-in');

  expect(
    await screen.findByText('Choose the word that is closest.'),
  ).toBeVisible();
});

it('keeps a note of 501 characters and refuses to save it', async () => {
  await renderWithFasts('/fast', [fast]);
  await fillCheckIn('Steady', 'a'.repeat(501));
  await pressControl('Save check-in');

  expect(
    await screen.findByText('That is 1 character over the limit of 500.'),
  ).toBeVisible();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('a'.repeat(501));
});

it('keeps its note when the fast completes meanwhile', async () => {
  const services = await renderWithFasts('/fast', [fast]);
  await fillCheckIn('Joyful', 'Almost there');
  await act(async () => services.clock.setNow(fast.plannedEndAt));
  await pressControl('Done');

  expect(await screen.findByLabelText(NOTE_LABEL)).toHaveDisplayValue(
    'Almost there',
  );
});

it('opened from a reminder keeps its note when the fast completes meanwhile', async () => {
  const services = await renderWithFasts('/fast?sheet=checkIn', [fast]);
  await fillField(NOTE_LABEL, 'Almost there');
  await act(async () => services.clock.setNow(fast.plannedEndAt));
  await pressControl('Done');

  expect(await screen.findByDisplayValue('Almost there')).toBeVisible();
});

it('is stored once when "Save check-in" is pressed twice', async () => {
  const {databaseFiles} = await renderWithFasts('/fast', [fast]);
  await fillCheckIn('Steady', '');
  const button = screen.getByRole('button', {name: 'Save check-in'});
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Check-in saved');
  expect(
    await databaseFiles.userConnection.getAll('SELECT * FROM checkIns'),
  ).toHaveLength(1);
});

it('offers "I feel unwell" after two in a row at mood 1', async () => {
  await renderWithFasts('/', [fast], {
    checkIns: [createCheckIn({fastId: fast.id, at: NOW - HOUR_MS, mood: 1})],
  });
  await fillCheckIn('Struggling', '');
  await pressControl('Save check-in');
  await pressControl('I feel unwell');

  expect(await screen.findByText('Your health comes first')).toBeVisible();
});
