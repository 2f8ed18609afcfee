import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {JOURNAL_LOCK_SETTING} from '@/features/journal/lock/JournalLockProvider';
import {DAY_MS, HOUR_MS} from '@contracts/time';
import {NOW, renderWithFasts} from '@test/acceptance/fastingSupport';
import {
  createCompletedFast,
  createFast,
  parseLocalTimestamp,
} from '@test/fixtures/fasts';
import {
  fillField,
  pressControl,
  restartApp,
  storeSetting,
} from '@test/renderApp';

const INTENTION_LABEL = /^What are you fasting for/;

async function openStartSheet(planId, fasts?, options?) {
  const services = await renderWithFasts(`/plan/${planId}`, fasts, options);
  await pressControl('Start');
  return services;
}

function listStoredFasts(services) {
  return services.databaseFiles.userConnection.getAll(
    'SELECT * FROM fasts ORDER BY startAt',
  );
}

it('filters the plans by length', async () => {
  await renderWithFasts('/plans');
  await pressControl('40 days', 'radio');

  expect(screen.getAllByRole('button', {name: /, \d+ days, /})).toHaveLength(2);
});

it('shows the not-found screen for an unknown plan', async () => {
  await renderWithFasts('/plan/unknown');

  expect(await screen.findByText('There is nothing here')).toBeVisible();
});

it('stores one fast when "Start fast" is pressed twice', async () => {
  const services = await openStartSheet('daniel-7');
  const button = await screen.findByRole('button', {name: 'Start fast'});
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Day 1 of 7');
  expect(await listStoredFasts(services)).toHaveLength(1);
});

it('schedules a fast for tomorrow morning', async () => {
  await openStartSheet('daniel-7');
  await pressControl('Tomorrow morning', 'radio');
  await pressControl('Schedule fast');

  expect(await screen.findByText('21:00:00')).toBeVisible();
});

it('refuses a start more than 30 days ahead', async () => {
  await openStartSheet('daniel-7');
  await pressControl('Pick a time', 'radio');
  await fillField('Start date', '2027-02-10');

  expect(
    await screen.findByText('Choose a start within the next 30 days.'),
  ).toBeVisible();
  expect(screen.getByRole('button', {name: 'Schedule fast'})).toBeDisabled();
});

it('refuses an overlapping start, with a link to the other fast', async () => {
  await openStartSheet('daniel-7', [
    createCompletedFast({startAt: NOW - 8 * DAY_MS}),
  ]);
  await pressControl('Pick a time', 'radio');
  await fillField('Start date', '2027-01-08');
  await pressControl('Start fast');

  expect(
    await screen.findByText('These dates overlap another fast.'),
  ).toBeVisible();
  expect(screen.getByRole('button', {name: 'View that fast'})).toBeVisible();
});

it.each(['water-3', 'esther-3'])(
  'offers no eating window for %s',
  async planId => {
    await openStartSheet(planId);
    await screen.findByRole('button', {name: 'Start fast'});

    expect(
      screen.queryByRole('switch', {name: 'Daily eating window'}),
    ).toBeNull();
  },
);

it('refuses an eating window under an hour', async () => {
  await openStartSheet('daniel-7');
  await pressControl('Daily eating window', 'switch');
  await fillField('Closes', '12:59');
  await pressControl('Start fast');

  expect(
    await screen.findByText('Make the window at least one hour long.'),
  ).toBeVisible();
});

it('turns a line break pasted into the intention into a space', async () => {
  await openStartSheet('daniel-7');
  await fillField(INTENTION_LABEL, 'For my\r\nbrother');

  expect(screen.getByLabelText(INTENTION_LABEL)).toHaveProp(
    'value',
    'For my brother',
  );
});

it('keeps the intention when the write fails', async () => {
  const services = await openStartSheet('daniel-7');
  await fillField(INTENTION_LABEL, 'Wisdom');
  services.databaseFiles.failNextWrite();
  await pressControl('Start fast');

  expect(await screen.findByText(/could not be saved/)).toBeVisible();
  expect(screen.getByLabelText(INTENTION_LABEL)).toHaveDisplayValue('Wisdom');
});

it('shows the last intention and reflection of the plan', async () => {
  await openStartSheet('daniel-7', [
    createCompletedFast({
      startAt: NOW - 90 * DAY_MS,
      intention: 'Wisdom',
      reflection: 'Peace',
    }),
  ]);

  expect(await screen.findByText('Wisdom')).toBeVisible();
  expect(screen.getByText('Peace')).toBeVisible();
});

it('hides the last reflection while the journal is locked', async () => {
  await storeSetting(JOURNAL_LOCK_SETTING, true);
  await openStartSheet('daniel-7', [
    createCompletedFast({startAt: NOW - 90 * DAY_MS, reflection: 'Peace'}),
  ]);

  expect(await screen.findByText('Your journal is locked')).toBeVisible();
  expect(screen.queryByText('Peace')).toBeNull();
});

it('starts the new plan after the current fast is ended from the prompt', async () => {
  await openStartSheet('first-fast', [createFast({startAt: NOW - HOUR_MS})]);
  await pressControl('End current fast');
  await pressControl('End fast now');
  await pressControl('Start fast');

  expect(await screen.findByText('Day 1 of 3')).toBeVisible();
});

it('advises on returning to eating after a food fast is ended from the prompt', async () => {
  await openStartSheet('first-fast', [createFast({startAt: NOW - HOUR_MS})]);
  await pressControl('End current fast');
  await pressControl('End fast now');

  expect(
    await screen.findByText('Fast ended. Return to eating gently.'),
  ).toBeOnTheScreen();
});

it('warns about diabetes in the start sheet of a plan without the safety notice', async () => {
  await openStartSheet('first-fast');
  await screen.findByRole('button', {name: 'Start fast'});

  expect(screen.getByText(/if you have diabetes/)).toBeVisible();
});

describe('the safety notice', () => {
  it.each(['water-3', 'esther-3', 'daniel-21', 'wilderness-40'])(
    'holds back the start of %s',
    async planId => {
      const services = await openStartSheet(planId);
      await pressControl('Start fast');

      await screen.findByRole('button', {name: 'I understand, continue'});
      expect(await listStoredFasts(services)).toEqual([]);
    },
  );

  it('names the six risk groups', async () => {
    await openStartSheet('water-3');
    await pressControl('Start fast');
    await screen.findByRole('button', {name: 'I understand, continue'});

    for (const riskGroup of [
      'Have diabetes or take medicine that lowers blood glucose',
      'Are pregnant or nursing',
      'Are under 18',
      'Are underweight',
      'Have a chronic illness',
      'Have, or have ever had, an eating disorder',
    ]) {
      expect(screen.getByText(riskGroup)).toBeVisible();
    }
  });

  it('is not shown again for an acknowledged plan', async () => {
    const services = await openStartSheet('water-3');
    await pressControl('Start fast');
    await pressControl('I understand, continue');
    await screen.findByText('Day 1 of 3');
    await services.databaseFiles.userConnection.run('DELETE FROM fasts');

    await restartApp(services, '/plan/water-3');
    await pressControl('Start');
    await pressControl('Start fast');

    expect(await screen.findByText('Day 1 of 3')).toBeVisible();
  });

  it('leads to a non-food fast, which needs no acknowledgement', async () => {
    const services = await openStartSheet('water-3');
    await pressControl('Start fast');
    await pressControl('Give up something else instead');
    await fillField('What will you give up?', ' Social media ');
    await pressControl('Start fast');

    await screen.findByText('Day 1 of 3');
    expect(await listStoredFasts(services)).toMatchObject([
      {nonFoodSubject: 'Social media'},
    ]);
  });
});

describe('Lent', () => {
  const inSeason = {now: parseLocalTimestamp('2027-02-20 10:00')};

  it('cannot be started more than 30 days ahead', async () => {
    await renderWithFasts('/plan/lent');

    await screen.findByText('You can join from Jan 11, 2027');
    expect(screen.queryByRole('button', {name: 'Start'})).toBeNull();
  });

  it('picks up the day of the season', async () => {
    await openStartSheet('lent', [], inSeason);
    await pressControl('Start fast');
    await pressControl('I understand, continue');

    expect(await screen.findByText('Day 10 of 40')).toBeVisible();
  });

  it('is offered on Home from 30 days before Ash Wednesday', async () => {
    const services = await renderWithFasts('/');
    await screen.findByRole('button', {name: 'Start a fast'});
    expect(screen.queryByText('Lent begins Feb 10')).toBeNull();

    await act(async () => services.clock.advance(DAY_MS));
    expect(await screen.findByText('Lent begins Feb 10')).toBeVisible();
  });

  it('is not offered again after a dismissal until the next year', async () => {
    const services = await renderWithFasts('/', [], inSeason);
    await pressControl('Dismiss the Lent offer');
    await waitFor(() =>
      expect(screen.queryByText('Lent has begun')).toBeNull(),
    );

    await act(async () => services.clock.advance(365 * DAY_MS));
    expect(await screen.findByText('Lent begins Mar 1')).toBeVisible();
  });
});
