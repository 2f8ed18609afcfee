import {expect} from '@playwright/test';

import {openApp, pressControl, test} from '../support/app';

test('downloads a hymn, plays it and continues with the next one', async ({
  page,
}) => {
  await openApp(page, '/worship');
  await pressControl(page, 'Download Amazing Grace');
  await pressControl(page, 'Amazing Grace, 2:33, Downloaded');

  const slider = page.getByRole('slider', {name: 'Playback position'});
  await expect
    .poll(async () => Number(await slider.getAttribute('aria-valuenow')))
    .toBeGreaterThanOrEqual(2);

  const {width, height} = await slider.boundingBox();
  await slider.click({position: {x: width * 0.96, y: height / 2}});
  await expect(
    page.getByRole('heading', {name: 'I Need Thee Every Hour'}),
  ).toBeVisible({timeout: 30_000});
  await expect(page.getByRole('button', {name: 'Pause'})).toBeVisible();
});
