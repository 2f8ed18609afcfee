import {screen} from '@testing-library/react-native';

import {Button} from '@/components/Button';
import {findReadingPlan} from '@/content/readingPlans';
import {useRecordChapterRead} from '@/features/bible/habit/useChapterReads';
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

function openPlan(planId, doneDayCount, accessory?) {
  return renderApp({
    url: `/reading-plans/${planId}`,
    seed: seedDays(planId, doneDayCount),
    accessory,
  });
}

function RecordReadButton() {
  const {mutate} = useRecordChapterRead();
  return (
    <Button
      label="Record John 2"
      onPress={() => mutate({book: 'John', chapter: 2, translation: 'web'})}
    />
  );
}

it('advances when a day is checked', async () => {
  await openPlan('john', 0);

  await pressControl('Day 1', 'checkbox');

  expect(await screen.findByText('Day 2 of 21')).toBeVisible();
});

it('advances when the chapter of the day is read', async () => {
  await openPlan('john', 1, <RecordReadButton />);
  await screen.findByText('Day 2 of 21');

  await pressControl('Record John 2');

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
