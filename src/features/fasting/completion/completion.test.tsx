import {screen, waitFor} from '@testing-library/react-native';

import {DAY_MS, HOUR_MS} from '@contracts/time';
import {NOW, renderWithFasts} from '@test/acceptance/fastingSupport';
import {createCompletedFast, createFast} from '@test/fixtures/fasts';
import {fillField, pressControl} from '@test/renderApp';

const fast = createFast({startAt: NOW - 50 * HOUR_MS});

it('says before confirmation that the status will be "Ended early"', async () => {
  await renderWithFasts('/fast', [fast]);
  await pressControl('End fast');
  await pressControl(/^I completed it/, 'radio');

  expect(
    screen.getByText(/History will list it as “Ended early”/),
  ).toBeVisible();
});

it('lists the signs that need emergency care in "I feel unwell"', async () => {
  await renderWithFasts('/fast', [fast]);
  await pressControl('I feel unwell');
  await screen.findByText(/call your local emergency number now/);

  for (const sign of [
    'Fainting or a seizure',
    'Confusion',
    'Chest pain',
    'Breathlessness',
  ]) {
    expect(screen.getByText(sign)).toBeVisible();
  }
});

it('advises a clinician for repeated vomiting in "I feel unwell"', async () => {
  await renderWithFasts('/fast', [fast]);
  await pressControl('I feel unwell');

  expect(
    await screen.findByText(
      /contact a clinician if you have repeated vomiting/,
    ),
  ).toBeVisible();
});

it('ends in one tap from "I feel unwell" and shows how to return to eating', async () => {
  await renderWithFasts('/fast', [fast]);
  await pressControl('I feel unwell');
  await pressControl('End my fast now');

  expect(await screen.findByText('Return to eating gently')).toBeVisible();
});

it('saves a closing reflection', async () => {
  const endedFast = createCompletedFast({startAt: NOW - 8 * DAY_MS});
  await renderWithFasts(`/completion/${endedFast.id}`, [endedFast]);
  await pressControl('Write a reflection');
  await fillField(/^What will you carry/, 'Patience');
  await pressControl('Save reflection');

  await screen.findByRole('button', {name: 'Edit reflection'});
  expect(screen.getByText('Patience')).toBeVisible();
});

it('shares the completion card as an image', async () => {
  const endedFast = createCompletedFast({startAt: NOW - 8 * DAY_MS});
  const {sharing} = await renderWithFasts(`/completion/${endedFast.id}`, [
    endedFast,
  ]);
  await screen.findByText(/ · WEB$/);
  await pressControl('Share as an image');

  await waitFor(() => expect(sharing.sharedImageCount).toBe(1));
});

it('does not speak of ending early to a user who answered "I completed it"', async () => {
  await renderWithFasts('/fast', [fast]);
  await pressControl('End fast');
  await pressControl(/^I completed it/, 'radio');
  await pressControl('End fast now');

  expect(
    await screen.findByText(/^Take a moment to give thanks/),
  ).toBeVisible();
});

it('returns to Home when the fast is deleted from its link to History', async () => {
  await renderWithFasts('/', [fast]);
  await pressControl('Open the timer');
  await pressControl('End fast');
  await pressControl('End fast now');
  await pressControl('See this fast in History');
  await pressControl('Delete fast');
  await pressControl('Delete');

  expect(
    await screen.findByRole('button', {name: 'Start a fast'}),
  ).toBeVisible();
});
