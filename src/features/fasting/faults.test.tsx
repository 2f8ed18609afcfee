import {act, screen, waitFor} from '@testing-library/react-native';

import {DAY_MS, HOUR_MS} from '@contracts/time';
import {NOW, renderWithFasts} from '@test/acceptance/fastingSupport';
import {createTestServices} from '@test/fakes/createTestServices';
import {
  createCompletedFast,
  createFast,
  insertFasts,
} from '@test/fixtures/fasts';
import {
  fillField,
  pressControl,
  renderApp,
  restartApp,
  resumeAfter,
} from '@test/renderApp';

const ERROR_MESSAGE = /could not be saved/;
const activeFast = createFast({startAt: NOW - 50 * HOUR_MS});
const scheduledFast = createFast({startAt: NOW + DAY_MS});
const endedFast = createCompletedFast({startAt: NOW - 30 * DAY_MS});

async function readRows({databaseFiles: {userConnection}}) {
  return {
    fasts: await userConnection.getAll('SELECT * FROM fasts'),
    checkIns: await userConnection.getAll('SELECT * FROM checkIns'),
  };
}

describe('a failed write', () => {
  it.each([
    ['Pause day', 'Pause for 24 hours', '/fast', activeFast],
    ['End fast', 'End fast now', '/fast', activeFast],
    ['I feel unwell', 'End my fast now', '/fast', activeFast],
    ['Cancel fast', 'Yes, cancel it', '/fast', scheduledFast],
    ['Correct times', 'Save', `/history/${endedFast.id}`, endedFast],
    ['Delete fast', 'Delete', `/history/${endedFast.id}`, endedFast],
  ])(
    'of "%s" shows an error and changes no row',
    async (openLabel, confirmLabel, url, fast) => {
      const services = await renderWithFasts(url, [fast]);
      const expectedRows = await readRows(services);
      await pressControl(openLabel);
      services.databaseFiles.failNextWrite();
      await pressControl(confirmLabel);

      expect(await screen.findByText(ERROR_MESSAGE)).toBeVisible();
      expect(await readRows(services)).toEqual(expectedRows);
    },
  );

  it('of a check-in keeps the note for a retry', async () => {
    const services = await renderWithFasts('/fast?sheet=checkIn', [activeFast]);
    await pressControl('Steady', 'radio');
    await fillField('Note (optional)', 'A quiet morning');
    services.databaseFiles.failNextWrite();
    await pressControl('Save check-in');
    await screen.findByText(ERROR_MESSAGE);
    await pressControl('Save check-in');

    await screen.findByText('Check-in saved');
    expect((await readRows(services)).checkIns).toMatchObject([
      {note: 'A quiet morning'},
    ]);
  });

  it('of a reflection keeps its text', async () => {
    const services = await renderWithFasts(`/completion/${endedFast.id}`, [
      endedFast,
    ]);
    await pressControl('Write a reflection');
    await fillField(/^What will you carry/, 'Patience');
    services.databaseFiles.failNextWrite();
    await pressControl('Save reflection');

    await screen.findByText(ERROR_MESSAGE);
    expect(screen.getByDisplayValue('Patience')).toBeVisible();
  });

  it('of the seen completion opens that screen again at the next launch', async () => {
    const services = createTestServices({now: NOW});
    await renderApp({
      services,
      seed: async transaction => {
        await insertFasts(transaction, [
          {...endedFast, isCompletionSeen: false},
        ]);
        services.databaseFiles.failNextWrite();
      },
    });
    await screen.findByText(ERROR_MESSAGE);
    await restartApp(services);

    expect(await screen.findByText('Your fast is complete')).toBeVisible();
  });

  it('of the automatic completion is retried on the next foreground', async () => {
    const services = await renderWithFasts('/', [activeFast]);
    await screen.findByText('Day 3 of 7');
    services.databaseFiles.failNextWrite();
    await act(async () => services.clock.setNow(activeFast.plannedEndAt));
    await screen.findByText(ERROR_MESSAGE);
    await resumeAfter(services, HOUR_MS);

    expect(await screen.findByText('Your fast is complete')).toBeVisible();
  });
});

it('reloads every card of Home with "Try again" after a failed read', async () => {
  const {databaseFiles} = await renderWithFasts('/plans', [activeFast]);
  await screen.findByText('Your fast');
  databaseFiles.setReadError(new Error('disk I/O error'));
  await pressControl('Home', 'tab');
  await screen.findByText('The passage could not be loaded.');
  databaseFiles.setReadError(null);
  await pressControl('Try again');

  expect(await screen.findByText('Day 3 of 7')).toBeVisible();
  expect(await screen.findByText(/ · WEB$/)).toBeVisible();
});

it('shows an error when a notification cannot be scheduled', async () => {
  const services = await renderWithFasts('/', [activeFast]);
  await waitFor(() => expect(services.pushService.pending).toHaveLength(6));
  jest
    .spyOn(services.pushService, 'schedule')
    .mockRejectedValueOnce(new Error('unavailable'));
  await act(async () => services.clock.setTimeZone('Europe/London'));

  expect(await screen.findByText(/^Your reminders could not/)).toBeVisible();
});
