import {expect, type Page} from '@playwright/test';

import {
  openApp,
  pressControl,
  setClock,
  setControls,
  test,
  visitPath,
} from '../support/app';
import {expectText, getVisibleText} from '../support/fasting';

async function installApp(page: Page, now: string) {
  await openApp(page, '/', {
    now,
    isFirstLaunch: true,
    controls: {notificationPermission: 'undetermined'},
  });
  await pressControl(page, 'Skip');
  await pressControl(page, 'Turn on reminders');
  await pressControl(page, 'Continue as guest');
}

async function saveCheckIn(page: Page, mood: string, note: string) {
  await pressControl(page, mood, 'radio');
  await page.getByLabel('Note (optional)').fill(note);
  await pressControl(page, 'Save check-in');
  await pressControl(page, 'Done');
}

function listNotifications(page: Page) {
  return page.evaluate(() =>
    globalThis.horebDev
      .listNotifications()
      .sort((first, second) => first.fireAt - second.fireAt),
  );
}

async function tapNextNotification(page: Page) {
  await expect.poll(() => listNotifications(page)).not.toEqual([]);
  const [{href}] = await listNotifications(page);
  await page.evaluate(
    value => globalThis.horebDev.tapNotification(value),
    href,
  );
}

test('a new Christian with diabetes is warned, and keeps a first fast without giving up food', async ({
  page,
}) => {
  await installApp(page, '2027-04-05T08:00-04:00');

  await test.step('the start sheet names diabetes', async () => {
    await pressControl(page, 'Start a fast');
    await pressControl(page, /^A First Fast/);
    await pressControl(page, 'Start');
    await expect(
      page.getByRole('dialog').getByText(/if you have diabetes/),
    ).toBeInViewport();
  });

  await test.step('the same plan starts as a non-food fast', async () => {
    await pressControl(page, 'Give up something else', 'switch');
    await expect(page.getByLabel('What will you give up?')).toBeFocused();
    await page.keyboard.type('Social media');
    await page.getByLabel(/^What are you fasting for/).fill('To learn to pray');
    await pressControl(page, 'Start fast');
    await expectText(page, 'Day 1 of 3');
  });

  await test.step('Home opens the day’s reading', async () => {
    await pressControl(page, /^Today’s reading, Matthew 6:16/);
    await expectText(page, /when you fast, don’t be like/);
    await pressControl(page, 'Back');
  });

  await test.step('the reminder on day 2 opens the check-in', async () => {
    await setClock(page, '2027-04-06T20:00-04:00');
    await tapNextNotification(page);
    await saveCheckIn(page, 'Hopeful', 'Prayed instead of scrolling');
    await expectText(page, 'Day 2 of 3');
    await expectText(page, 'You are giving up: Social media');
  });

  await test.step('completion gives no advice about food', async () => {
    await setClock(page, '2027-04-08T09:00-04:00');
    await expectText(page, 'Your fast is complete');
    await expect(page.getByText('Return to eating gently')).toHaveCount(0);
    await pressControl(page, 'Write a reflection');
    await page.getByLabel(/^What will you carry/).fill('Ten quiet minutes');
    await pressControl(page, 'Save reflection');
    await pressControl(page, 'Done');
    await expectText(page, 'Fast complete');
  });

  await test.step('History counts its hours apart from food', async () => {
    await pressControl(page, 'History');
    await expectText(page, 'Not from food 72 h');
    await pressControl(page, /^A First Fast, Completed/);
    await expectText(page, 'To learn to pray');
    await expectText(page, 'Prayed instead of scrolling');
    await expectText(page, 'Ten quiet minutes');
  });
});

test('a 21-day Daniel fast survives a pause, three days offline and a change of time zone', async ({
  page,
}) => {
  await installApp(page, '2027-04-04T21:00-04:00');

  await test.step('it is scheduled after the safety notice', async () => {
    await pressControl(page, 'Start a fast');
    await pressControl(page, /, 21 days, \w+, Daniel, /);
    await pressControl(page, 'Start');
    await pressControl(page, 'Tomorrow morning', 'radio');
    await pressControl(page, 'Schedule fast');
    await pressControl(page, 'I understand, continue');
    await expectText(page, 'Starts Apr 5, 6:00 AM');
  });

  await test.step('a pause on day 4 moves the end by a day', async () => {
    await setClock(page, '2027-04-08T12:00-04:00');
    await expectText(page, 'Ends Apr 26, 6:00 AM');
    await pressControl(page, 'Open the timer');
    await pressControl(page, 'Pause day');
    await pressControl(page, 'Pause for 24 hours');
    await expectText(
      page,
      /^Your fast resumes by itself on Fri, 12:0\d\sPM\.$/,
    );
    await expectText(page, 'Apr 27, 6:00 AM');
    await pressControl(page, 'Back');
  });

  await test.step('check-ins and readings work offline', async () => {
    await setControls(page, {isOffline: true});
    for (const day of [5, 6, 7]) {
      await setClock(page, `2027-04-${day + 5}T12:00-04:00`);
      await expectText(page, `Day ${day} of 21`);
      await pressControl(page, 'Check in');
      await saveCheckIn(page, 'Steady', `Offline on day ${day}`);
    }
    await visitPath(page, '/');
    await pressControl(page, /^Today’s reading/);
    await expect(page.getByLabel(/I watched until thrones/)).toBeVisible();
    await pressControl(page, 'Back');
    await setControls(page, {isOffline: false});
  });

  await test.step('in London it ends at the same instant', async () => {
    await setClock(page, '2027-04-15T12:00+01:00');
    await setControls(page, {timeZone: 'Europe/London'});
    await expectText(page, 'Day 10 of 21');
    await expectText(page, 'Ends Apr 27, 11:00 AM');
    await expect
      .poll(async () => (await listNotifications(page))[0]?.id)
      .toBe(`checkIn-${Date.parse('2027-04-15T20:00+01:00')}`);
  });

  await test.step('History holds 21 days and every check-in', async () => {
    await setClock(page, '2027-04-29T09:00+01:00');
    await expectText(page, 'Return to eating gently');
    await pressControl(page, 'See this fast in History');
    await expectText(page, '21 of 21');
    await expectText(page, '504 h');
    await expect(getVisibleText(page, /^Offline on day/)).toHaveCount(3);
  });
});
