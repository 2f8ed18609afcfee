import {act, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {DAY_MS, HOUR_MS} from '@contracts/time';
import {NOW, renderWithFasts} from '@test/acceptance/fastingSupport';
import {createFast, parseLocalTimestamp} from '@test/fixtures/fasts';
import {pressControl, restartApp, resumeAfter} from '@test/renderApp';

const COMPLETION_TITLE = 'Your fast is complete';
const fast = createFast({startAt: NOW - HOUR_MS});
const elapsedFast = createFast({startAt: NOW - 8 * DAY_MS});

function listFireTimes({pushService}) {
  return pushService.pending.map(({fireAt}) => fireAt).sort();
}

async function renderScheduled(url, openFast = fast) {
  const services = await renderWithFasts(url, [openFast]);
  await waitFor(() =>
    expect(listFireTimes(services)).toContain(openFast.plannedEndAt),
  );
  return services;
}

describe('completion', () => {
  it('opens once, although no notification was delivered', async () => {
    const services = await renderWithFasts('/', [elapsedFast]);
    await screen.findByText(COMPLETION_TITLE);
    await pressControl('Done');
    await restartApp(services);

    expect(await screen.findByText('Fast complete')).toBeVisible();
    expect(screen.queryByText(COMPLETION_TITLE)).toBeNull();
  });

  it('opens one screen when its notification resumes the app', async () => {
    const services = await renderScheduled('/');
    await act(async () => {
      services.clock.advance(7 * DAY_MS);
      services.pushService.tap(`/completion/${fast.id}`);
    });
    await screen.findByText(COMPLETION_TITLE);
    await pressControl('Done');

    await waitFor(() =>
      expect(screen.queryByText(COMPLETION_TITLE)).toBeNull(),
    );
  });

  it('returns to Home, not to an empty timer', async () => {
    const services = await renderScheduled('/');
    await pressControl('Open the timer');
    await screen.findByRole('button', {name: 'End fast'});
    await resumeAfter(services, 7 * DAY_MS);
    await pressControl('Done');

    expect(await screen.findByText('Fast complete')).toBeVisible();
  });

  it('stays when the clock moves back', async () => {
    const services = await renderWithFasts('/', [elapsedFast]);
    await pressControl('Done');
    await resumeAfter(services, -5 * DAY_MS);

    expect(await screen.findByText('Fast complete')).toBeVisible();
  });
});

describe('notifications', () => {
  it('are rescheduled by a pause', async () => {
    const services = await renderScheduled('/fast');
    await pressControl('Pause day');
    await pressControl('Pause for 24 hours');

    await waitFor(() =>
      expect(listFireTimes(services).at(-1)).toBe(fast.plannedEndAt + DAY_MS),
    );
  });

  it('are cancelled when the fast ends', async () => {
    const services = await renderScheduled('/fast');
    await pressControl('End fast');
    await pressControl('End fast now');

    await screen.findByText('Your fast has ended');
    await waitFor(() => expect(listFireTimes(services)).toEqual([]));
  });

  it('are refilled on resume', async () => {
    const longFast = createFast({
      planId: 'wilderness-40',
      startAt: NOW,
      eatingWindow: {start: '12:00', end: '18:00'},
    });
    const services = await renderScheduled('/', longFast);
    await resumeAfter(services, 10 * DAY_MS);

    await waitFor(() =>
      expect(
        listFireTimes(services).filter(fireAt => fireAt > NOW + 10 * DAY_MS),
      ).toHaveLength(60),
    );
  });

  it('follow a change of time zone, except for the completion', async () => {
    const services = await renderScheduled('/');
    await act(async () => services.clock.setTimeZone('Europe/London'));

    await waitFor(() =>
      expect(listFireTimes(services)[0]).toBe(
        parseLocalTimestamp('2027-01-10 20:00', 'Europe/London'),
      ),
    );
    expect(listFireTimes(services).at(-1)).toBe(fast.plannedEndAt);
  });

  it('can be allowed in system settings from the banner after a denial', async () => {
    await renderWithFasts('/', [fast], {permission: 'denied'});
    await pressControl('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('are scheduled on foreground after permission is granted in system settings', async () => {
    const services = await renderWithFasts('/', [fast], {permission: 'denied'});
    await screen.findByText('Notifications are off');
    services.pushService.setPermission('granted');
    await resumeAfter(services, 0);

    await waitFor(() =>
      expect(screen.queryByText('Notifications are off')).toBeNull(),
    );
    expect(listFireTimes(services)).toContain(fast.plannedEndAt);
  });

  it('open the check-in sheet from the check-in reminder', async () => {
    const {pushService} = await renderScheduled('/');
    await act(async () => pushService.tap(pushService.pending[0].href));
    await pressControl('Close');

    expect(await screen.findByRole('button', {name: 'End fast'})).toBeVisible();
  });
});
