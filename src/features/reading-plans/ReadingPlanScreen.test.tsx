import {act, screen} from '@testing-library/react-native';

import {findReadingPlan} from '@/content/readingPlans';
import {scrollToChapterEnd} from '@test/reader';
import {pressControl, renderApp} from '@test/renderApp';

import {setDayDone} from './progressRepository';

function seedDays(planId, doneDayCount) {
  return async transaction => {
    const plan = findReadingPlan(planId);
    for (let day = 1; day <= doneDayCount; day++) {
      await setDayDone(transaction, {plan, day, isDone: true}, 1);
    }
  };
}

function openPlan(planId, doneDayCount) {
  return renderApp({
    url: `/reading-plans/${planId}`,
    seed: seedDays(planId, doneDayCount),
  });
}

it('advances when a day is checked', async () => {
  await openPlan('john', 0);

  await pressControl('Day 1', 'checkbox');

  expect(await screen.findByText('Day 2 of 21')).toBeVisible();
});

it('advances when the chapter of the day is read', async () => {
  const {clock} = await openPlan('john', 1);
  await pressControl('Read day 2, John 2');

  await scrollToChapterEnd();
  await act(async () => clock.advance(30_000));
  await screen.findByText('John 2 marked as read');
  await pressControl('Back');

  expect(await screen.findByText('Day 3 of 21')).toBeVisible();
});

it('starts the plan when one of its chapters is opened', async () => {
  await openPlan('john', 0);

  await pressControl('Read day 1, John 1');
  await pressControl('Back');

  expect(await screen.findByText('0 of 21 days done')).toBeVisible();
});

it('resumes a plan at day 5 after another plan was used', async () => {
  await renderApp({url: '/reading-plans', seed: seedDays('john', 4)});
  await pressControl(/^Meet Jesus in Mark/);
  await pressControl('Day 1', 'checkbox');
  await screen.findByText('Day 2 of 14');
  await pressControl('Back');

  await pressControl(/^John in 21 Days/);

  expect(await screen.findByText('Day 5 of 21')).toBeVisible();
});

it('opens a long plan on the page of its current day', async () => {
  await openPlan('whole-bible', 60);

  expect(await screen.findByText('Days 61–90')).toBeVisible();
});

it('pages back through a long plan', async () => {
  await openPlan('whole-bible', 30);

  await pressControl('Earlier days');

  expect(screen.getByRole('checkbox', {name: 'Day 30'})).toBeChecked();
});

it('finishes with the last day', async () => {
  await openPlan('fasting-in-the-bible', 6);

  await pressControl('Mark day 7 as done');

  expect(await screen.findByText('You finished this plan')).toBeVisible();
});

it.each([
  ['Start again', 'Restart', '0 of 21 days done'],
  ['Stop this plan', 'Stop', 'Start this plan'],
])('clears the days on "%s"', async (menuItem, confirmLabel, expectedText) => {
  await openPlan('john', 4);

  await pressControl('Plan options');
  await pressControl(menuItem);
  await pressControl(confirmLabel);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('shows the not-found screen for an unknown plan', async () => {
  await renderApp({url: '/reading-plans/unknown'});

  expect(await screen.findByText('There is nothing here')).toBeVisible();
});

it('continues the plan in progress from Home', async () => {
  await renderApp({seed: seedDays('john', 4)});

  await pressControl('John in 21 Days, Day 5 · John 5');

  expect(await screen.findByText('Day 5 of 21')).toBeVisible();
});

it.each([
  ['Start again', 'Restart'],
  ['Stop this plan', 'Stop'],
])('keeps the days when "%s" cannot be saved', async (action, confirmation) => {
  const {databaseFiles} = await openPlan('john', 4);
  await pressControl('Plan options');
  await pressControl(action);
  databaseFiles.failNextWrite();

  await pressControl(confirmation);

  expect(await screen.findByText(/could not be saved/)).toBeVisible();
  expect(screen.getByText('4 of 21 days done')).toBeVisible();
});

it.each([
  ['Start this plan', 'button'],
  ['Day 1', 'checkbox'],
  ['Mark day 1 as done', 'button'],
])('stays unstarted when "%s" cannot be saved', async (name, role) => {
  const {databaseFiles} = await openPlan('john', 0);
  databaseFiles.failNextWrite();

  await pressControl(name, role);

  expect(await screen.findByText(/could not be saved/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Start this plan'})).toBeVisible();
});

it('opens the chapter with an error when the plan cannot be started', async () => {
  const {databaseFiles} = await openPlan('john', 0);
  databaseFiles.failNextWrite();

  await pressControl('Read John 1');

  expect(await screen.findByText(/could not be saved/)).toBeVisible();
  expect(screen.getByLabelText('John 1, choose a chapter')).toBeVisible();
});
