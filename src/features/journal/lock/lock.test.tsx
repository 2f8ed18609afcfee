import {act, screen} from '@testing-library/react-native';

import {setAppState} from '@test/appState';
import {createJournalEntry, insertJournalEntries} from '@test/fixtures/journal';
import {
  fillField,
  pressControl,
  renderApp,
  resumeAfter,
  storeSetting,
} from '@test/renderApp';

import {JOURNAL_LOCK_SETTING} from './JournalLockProvider';
import {JournalLockRow} from './JournalLockRow';

const ENTRY = createJournalEntry();

async function renderLocked(url = '/journal') {
  await storeSetting(JOURNAL_LOCK_SETTING, true);
  return renderApp({
    url,
    seed: transaction => insertJournalEntries(transaction, [ENTRY]),
  });
}

function queryEntryBody() {
  const options = {includeHiddenElements: true};
  return (
    screen.queryByText(ENTRY.body, options) ??
    screen.queryByDisplayValue(ENTRY.body, options)
  );
}

test.each(['/journal', '/entry/entry-1', '/entry/edit/entry-1'])(
  '%s renders no text while authentication fails',
  async url => {
    const {deviceLock} = await renderLocked(url);
    deviceLock.shouldAccept = false;
    await pressControl('Unlock');
    expect(deviceLock.promptMessages).toEqual(['Unlock your journal']);
    expect(queryEntryBody()).toBeNull();
  },
);

test('locks again after the app was in the background', async () => {
  const services = await renderLocked();
  await pressControl('Unlock');
  await screen.findByText(ENTRY.body);
  await resumeAfter(services, 1000);
  expect(queryEntryBody()).toBeNull();
});

test('covers the screen while inactive, and stays unlocked', async () => {
  await renderLocked();
  await pressControl('Unlock');
  await act(async () => setAppState('inactive'));
  expect(screen.getByText('Your journal is private')).toBeOnTheScreen();

  await act(async () => setAppState('active'));
  expect(screen.queryByText('Your journal is private')).toBeNull();
  expect(await screen.findByText(ENTRY.body)).toBeOnTheScreen();
});

test('hides the app switcher preview while the lock is on', async () => {
  const {deviceLock} = await renderLocked();
  await pressControl('Unlock');
  expect(deviceLock.isPreviewHidden).toBe(true);
});

test('opens with a notice after the passcode was removed', async () => {
  const {deviceLock} = await renderLocked();
  deviceLock.isEnrolled = false;
  await pressControl('Unlock');
  expect(await screen.findByText(ENTRY.body)).toBeOnTheScreen();
  expect(screen.getByText(/no longer has a passcode/)).toBeOnTheScreen();
});

test('the editor keeps its text across a lock', async () => {
  const services = await renderLocked('/entry/new');
  await pressControl('Unlock');
  await fillField('Your entry', 'Half a thought');
  await resumeAfter(services, 1000);
  await pressControl('Unlock');
  expect(await screen.findByLabelText('Your entry')).toHaveDisplayValue(
    'Half a thought',
  );
});

test('the answer sheet hides while locked and keeps its note', async () => {
  const services = await renderLocked('/entry/entry-1');
  await pressControl('Unlock');
  await pressControl('Mark as answered');
  await fillField(/^What happened/, 'Good news');
  await resumeAfter(services, 1000);
  expect(screen.queryByDisplayValue('Good news')).toBeNull();

  await pressControl('Unlock');
  expect(await screen.findByDisplayValue('Good news')).toBeOnTheScreen();
});

describe('the switch', () => {
  async function toggleLock(isEnabled, deviceState) {
    await storeSetting(JOURNAL_LOCK_SETTING, isEnabled);
    const {deviceLock} = await renderApp({accessory: <JournalLockRow />});
    Object.assign(deviceLock, deviceState);
    await pressControl('Lock journal', 'switch');
  }

  function findSwitch(checked) {
    return screen.findByRole('switch', {name: 'Lock journal', checked});
  }

  test.each([true, false])(
    'changes from %s after authentication',
    async isEnabled => {
      await toggleLock(isEnabled, {shouldAccept: true});
      expect(await findSwitch(!isEnabled)).toBeOnTheScreen();
    },
  );

  test.each([true, false])(
    'stays %s when authentication fails',
    async isEnabled => {
      await toggleLock(isEnabled, {shouldAccept: false});
      expect(await findSwitch(isEnabled)).toBeOnTheScreen();
    },
  );

  test('stays off on a phone without a passcode', async () => {
    await toggleLock(false, {isEnrolled: false});
    await screen.findByText(/^Set a passcode/);
    expect(await findSwitch(false)).toBeOnTheScreen();
  });
});
