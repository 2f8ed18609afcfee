import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import * as themedTextModule from '@/components/ThemedText';
import {DAY_MS, HOUR_MS} from '@contracts/time';
import {NOW, renderWithFasts} from '@test/acceptance/fastingSupport';
import {
  createCheckIn,
  createCompletedFast,
  createFast,
  parseLocalTimestamp,
} from '@test/fixtures/fasts';
import {fillField, pressControl, resumeAfter} from '@test/renderApp';

const NOTE_LABEL = 'Note (optional)';
const fast = createFast({startAt: NOW - 50 * HOUR_MS});

afterEach(() => jest.restoreAllMocks());

it('renders only the ring’s text and runs no query on a tick', async () => {
  const textSpy = jest.spyOn(themedTextModule, 'ThemedText');
  const services = await renderWithFasts('/fast', [
    {...fast, eatingWindow: {start: '12:00', end: '18:00'}},
  ]);
  await screen.findByText('No check-ins yet');
  const {queryCount} = services.databaseFiles;
  textSpy.mockClear();

  await act(async () => services.clock.advance(1000));

  expect(textSpy.mock.calls.map(([props]) => props.children)).toEqual([
    'Day 3 of 7',
    '50:00:01',
    '4 d 21 h remaining',
  ]);
  expect(services.databaseFiles.queryCount).toBe(queryCount);
});

it('shows the current day after a night in the background', async () => {
  const now = parseLocalTimestamp('2027-01-10 23:50');
  const services = await renderWithFasts(
    '/fast',
    [createFast({startAt: now - 20 * HOUR_MS})],
    {now},
  );
  await screen.findByText('Day 1 of 7');
  await resumeAfter(services, parseLocalTimestamp('2027-01-11 07:00') - now);

  expect(await screen.findByText('Day 2 of 7')).toBeVisible();
});

it('shows when the eating window next changes', async () => {
  await renderWithFasts('/fast', [
    {...fast, eatingWindow: {start: '12:00', end: '18:00'}},
  ]);

  expect(await screen.findByText('Opens at 12:00 PM, in 3 h')).toBeVisible();
});

it('shows a non-food subject in place of the food rules', async () => {
  await renderWithFasts('/fast', [{...fast, nonFoodSubject: 'TV'}]);

  expect(await screen.findByText('You are giving up: TV')).toBeVisible();
  expect(screen.queryByText(/^Set aside meat/)).toBeNull();
});

it('pauses after a confirmation and shows the resume time', async () => {
  await renderWithFasts('/fast', [fast]);
  await pressControl('Pause day');
  await pressControl('Pause for 24 hours');

  expect(
    await screen.findByText('Your fast resumes by itself on Mon, 9:00 AM.'),
  ).toBeVisible();
});

it('shows a Sunday of Lent as a rest day, without "Pause day"', async () => {
  const lentFast = createFast({
    planId: 'lent',
    startAt: parseLocalTimestamp('2027-02-10 00:00'),
  });
  await renderWithFasts('/fast', [lentFast], {
    now: parseLocalTimestamp('2027-02-14 10:00'),
  });

  expect(await screen.findByText('Sunday is a rest day')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Pause day'})).toBeNull();
});

it('removes a scheduled fast when it is cancelled', async () => {
  await renderWithFasts('/fast', [createFast({startAt: NOW + DAY_MS})]);
  await pressControl('Cancel fast');
  await pressControl('Yes, cancel it');

  expect(
    await screen.findByRole('button', {name: 'Start a fast'}),
  ).toBeVisible();
});

describe('check-in', () => {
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
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(
      'a'.repeat(501),
    );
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
});

describe('ending', () => {
  it('says before confirmation that the status will be "Ended early"', async () => {
    await renderWithFasts('/fast', [fast]);
    await pressControl('End fast');
    await pressControl(/^I completed it/, 'radio');

    expect(
      screen.getByText(/History will list it as “Ended early”/),
    ).toBeVisible();
  });

  it('takes one tap from "I feel unwell" and shows how to return to eating', async () => {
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
});
