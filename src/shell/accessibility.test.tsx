import {act, screen, waitFor, within} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {DAY_MS} from '@contracts/time';
import {listUnlabeledControls} from '@test/controls';
import {createTestServices} from '@test/fakes/createTestServices';
import {createFast, insertFasts} from '@test/fixtures/fasts';
import {insertSampleData} from '@test/fixtures/sampleData';
import {pressControl, renderApp} from '@test/renderApp';
import {listRoutePaths} from '@test/routes';

const NOW = Date.UTC(2027, 0, 12, 17);
const TIME_ZONE = 'America/New_York';

async function renderWithSampleData(url) {
  const startAt = NOW - 2 * DAY_MS;
  const services = await renderApp({
    url,
    services: createTestServices({now: NOW, timeZone: TIME_ZONE}),
    seed: async transaction => {
      const options = {now: startAt, timeZone: TIME_ZONE, scale: 0.02};
      await insertSampleData(transaction, options);
      await insertFasts(transaction, [createFast({startAt})]);
    },
  });
  await screen.findAllByRole('button');
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return services;
}

// Every screen test repeats this check, which covers signed-in screens, sheets and dialogs.
test.each(listRoutePaths())(
  'every control on %s has a role and a label',
  async url => {
    await renderWithSampleData(url);

    expect(listUnlabeledControls()).toEqual([]);
  },
);

function openFastTimer() {
  return renderWithSampleData('/fast');
}

async function openPrayerTimer() {
  const services = await renderWithSampleData('/worship/quiet-prayer');
  await pressControl('Begin');
  return services;
}

describe.each([
  {name: 'fast', openTimer: openFastTimer, ringLabel: /^Day 3 of/},
  {name: 'prayer', openTimer: openPrayerTimer, ringLabel: /^\d+ min/},
])('the $name timer', ({openTimer, ringLabel}) => {
  /** Returns the ring, after the clock has left the minute boundary. */
  async function findRing(clock) {
    await act(async () => clock.advance(1000));
    return screen.findByRole('img', {name: ringLabel});
  }

  test('keeps its label while its seconds change', async () => {
    const {clock} = await openTimer();
    const ring = await findRing(clock);
    const expectedLabel = ring.props['aria-label'];
    const previousTime = within(ring).getByText(/:\d\d$/).props.children;

    await act(async () => clock.advance(1000));

    expect(within(ring).queryByText(previousTime)).toBeNull();
    expect(ring).toHaveAccessibleName(expectedLabel);
  });

  test('announces nothing on a tick', async () => {
    const {clock} = await openTimer();
    await findRing(clock);
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await act(async () => clock.advance(1000));

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  test('has no live region on its screen', async () => {
    const {clock} = await openTimer();
    await findRing(clock);

    expect(
      screen.UNSAFE_root.findAll(
        ({props}) => props['aria-live'] ?? props.accessibilityLiveRegion,
      ),
    ).toHaveLength(0);
  });
});
