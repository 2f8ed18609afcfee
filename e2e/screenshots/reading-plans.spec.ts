import {openApp, pressControl, test, visitPath} from '../support/app';
import {runSql} from '../support/bible';
import {captureScreen} from '../support/capture';
import {
  captureErrorAndLoading,
  captureNotFound,
  captureSheet,
} from '../support/captureStates';

function seedPlan(page, planId, doneDayCount) {
  const doneDays = Array.from({length: doneDayCount}, (_, index) => index + 1);
  return runSql(
    page,
    `INSERT INTO readingPlanProgress VALUES ('${planId}', 1, '[${doneDays}]', ${doneDayCount + 1})`,
  );
}

test('home cards', async ({page}) => {
  await openApp(page);
  await seedPlan(page, 'new-testament', 8);
  await visitPath(page, '/');
  await page
    .getByText(/ · WEB$/)
    .first()
    .waitFor();
  await page.getByText('The New Testament in 90 Days').waitFor();
  await captureScreen(page, 'reading-plans/home-bible-cards', {
    fullHeight: 1100,
  });
});

test('reading plan list', async ({page}) => {
  await openApp(page, '/reading-plans');
  await page.getByText('Choose a plan', {exact: true}).waitFor();
  await captureScreen(page, 'reading-plans/list');
  await seedPlan(page, 'whole-bible', 124);
  await seedPlan(page, 'mark', 14);
  await visitPath(page, '/reading-plans');
  await page.getByText('In progress').waitFor();
  await captureScreen(page, 'reading-plans/list-started', {fullHeight: 1300});
});

test('reading plans failure and loading', async ({page}) => {
  await openApp(page, '/bible');
  await captureErrorAndLoading(page, 'reading-plans/list', () =>
    pressControl(page, 'Reading plans'),
  );
});

test('reading plan failure and loading', async ({page}) => {
  await openApp(page, '/reading-plans');
  await page.getByText('Choose a plan', {exact: true}).waitFor();
  await captureErrorAndLoading(page, 'reading-plans/plan', () =>
    pressControl(page, /^The New Testament in 90 Days/),
  );
});

test('reading plan detail', async ({page}) => {
  await openApp(page, '/reading-plans/fasting-in-the-bible');
  await page.getByText('Day 1 of 7').waitFor();
  await captureScreen(page, 'reading-plans/plan');
  await seedPlan(page, 'whole-bible', 121);
  await seedPlan(page, 'mark', 14);
  await visitPath(page, '/reading-plans/whole-bible');
  await page.getByText('Day 122 of 365').waitFor();
  await captureScreen(page, 'reading-plans/plan-year');
  await visitPath(page, '/reading-plans/mark');
  await page.getByText('You finished this plan').waitFor();
  await captureScreen(page, 'reading-plans/plan-finished');
  await pressControl(page, 'Plan options');
  await captureSheet(page, 'reading-plans/plan-menu', 'Meet Jesus in Mark');
  await pressControl(page, 'Stop this plan');
  await page.getByText('Stop this plan?').waitFor();
  await captureScreen(page, 'reading-plans/plan-stop');
  await captureNotFound(page, 'reading-plans/plan', '/reading-plans/unknown');
});
