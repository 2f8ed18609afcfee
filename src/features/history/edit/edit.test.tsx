import {screen, waitFor} from '@testing-library/react-native';

import {createTestServices} from '@test/fakes/createTestServices';
import {
  createCheckIn,
  createCompletedFast,
  createFast,
  insertFasts,
} from '@test/fixtures/fasts';
import {fillField, pressControl, renderApp} from '@test/renderApp';

const parseJanuaryTime = time => Date.parse(`2027-01-${time}-05:00`);

function renderHistory(now, fasts, checkIns = []) {
  return renderApp({
    url: '/history',
    services: createTestServices({now: parseJanuaryTime(now)}),
    seed: transaction => insertFasts(transaction, fasts, checkIns),
  });
}

async function fillTimestamp(label, time) {
  const [day, localTime] = time.split('T');
  await fillField(`${label} date`, `2027-01-${day}`);
  await fillField(`${label} time`, localTime);
}

const WATER_FAST = createCompletedFast({
  planId: 'water-3',
  startAt: parseJanuaryTime('11T18:00'),
});

describe('correcting a fast', () => {
  async function openCorrection() {
    await pressControl(/ of \d days/);
    await pressControl('Correct times');
  }

  async function saveCorrection() {
    await pressControl('Save');
    await screen.findByText('Times corrected');
  }

  it('makes an earlier end ended early, and updates the totals', async () => {
    await renderHistory('15T09:00', [WATER_FAST]);
    await openCorrection();

    await fillTimestamp('End', '12T12:00');
    await saveCorrection();
    await pressControl('Back');

    expect(await screen.findByText('Water 18 h')).toBeOnTheScreen();
    expect(screen.getByText('Ended early')).toBeOnTheScreen();
  });

  describe('that is open', () => {
    const fast = createFast({startAt: parseJanuaryTime('12T08:00')});
    const checkIn = createCheckIn({
      fastId: fast.id,
      at: parseJanuaryTime('12T08:30'),
    });

    async function correctStart() {
      const services = await renderHistory('12T09:00', [fast], [checkIn]);
      await openCorrection();
      await fillField('Start date', '2027-01-11');
      await saveCorrection();
      return services;
    }

    it('keeps its check-ins, which move to day 2', async () => {
      await correctStart();

      expect(
        await screen.findByText('Day 2 · Jan 12, 8:30 AM'),
      ).toBeOnTheScreen();
    });

    it('reschedules the notifications', async () => {
      const {pushService} = await correctStart();

      await waitFor(() =>
        expect(Math.max(...pushService.pending.map(({fireAt}) => fireAt))).toBe(
          parseJanuaryTime('18T08:00'),
        ),
      );
    });

    async function endThroughCorrection(openFast) {
      await renderHistory('13T09:00', [openFast]);
      await openCorrection();
      await pressControl('I’ve already ended it', 'switch');
      await fillTimestamp('End', '12T20:00');
      await pressControl('Save');
    }

    it('ends it at a time that has passed', async () => {
      await endThroughCorrection(fast);

      expect(await screen.findByText('12 h')).toBeOnTheScreen();
      expect(screen.getByText('Ended early')).toBeOnTheScreen();
    });

    it('links to the advice on returning to eating when it ends a food fast', async () => {
      await endThroughCorrection(fast);
      await screen.findByText('Fast ended. Return to eating gently.');

      await pressControl('How');

      expect(
        await screen.findByRole('heading', {name: 'Breaking a fast'}),
      ).toBeOnTheScreen();
    });

    it('shows the plain confirmation when it ends a non-food fast', async () => {
      await endThroughCorrection({...fast, nonFoodSubject: 'TV'});

      expect(await screen.findByText('Times corrected')).toBeOnTheScreen();
    });
  });
});

describe('adding a past fast', () => {
  async function openSheet(fasts = []) {
    const services = await renderHistory('25T09:00', fasts);
    await pressControl('Add a past fast');
    return services;
  }

  it('stores it as completed when only the start is chosen', async () => {
    await openSheet();
    await pressControl('Daniel Fast', 'radio');
    await fillTimestamp('Start', '04T06:00');

    await pressControl('Add to History');

    expect(
      await screen.findByRole('button', {
        name: 'Daniel Fast, Completed, Jan 4–11, 7 of 7 days',
      }),
    ).toBeOnTheScreen();
  });

  it('refuses an end before the start', async () => {
    await openSheet();
    await fillTimestamp('Start', '10T06:00');
    await fillTimestamp('End', '09T06:00');

    await pressControl('Add to History');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'The end must come after the start.',
    );
  });

  it('links an overlap to the other fast', async () => {
    await openSheet([WATER_FAST]);
    await fillTimestamp('Start', '12T06:00');
    await pressControl('Add to History');

    await pressControl('View that fast');

    expect(await screen.findByText('Jan 11, 6:00 PM')).toBeOnTheScreen();
  });

  it('keeps the intention when the write fails', async () => {
    const services = await openSheet();
    await fillField(/^What did you fast for/, 'For my brother');
    services.databaseFiles.failNextWrite();

    await pressControl('Add to History');

    await screen.findByText(/^That could not be saved/);
    expect(screen.getByDisplayValue('For my brother')).toBeOnTheScreen();
  });
});
