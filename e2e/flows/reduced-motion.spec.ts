import {expect, type Page} from '@playwright/test';

import {openApp, pressControl, setControls, test} from '../support/app';

const FRAME_COUNT = 30;

/** Counts the opacities and on-screen positions that `selector` has in its first frames. */
function countDistinctFrames(page: Page, selector: string) {
  return page.evaluate(
    async ({selector, frameCount}) => {
      const frames = [];
      while (frames.length < frameCount) {
        await new Promise(requestAnimationFrame);
        const element = document.querySelector(selector);
        const top = element?.getBoundingClientRect().top;
        if (top < innerHeight) {
          frames.push(`${top} ${getComputedStyle(element).opacity}`);
        }
      }
      return new Set(frames).size;
    },
    {selector, frameCount: FRAME_COUNT},
  );
}

async function countSkeletonFrames(page: Page) {
  await openApp(page, '/history');
  await setControls(page, {databaseMode: 'readsHang'});
  await pressControl(page, 'Growth', 'tab');
  return countDistinctFrames(page, '[aria-label=Loading]');
}

test('a skeleton pulses by default', async ({page}) => {
  await page.emulateMedia({reducedMotion: 'no-preference'});

  expect(await countSkeletonFrames(page)).toBeGreaterThan(1);
});

test('a skeleton does not pulse under reduced motion', async ({page}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});

  expect(await countSkeletonFrames(page)).toBe(1);
});

test('a sheet does not slide in under reduced motion', async ({page}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await openApp(page, '/plan/daniel-7');

  const [distinctFrameCount] = await Promise.all([
    countDistinctFrames(page, '[role=dialog] [aria-label=Close]'),
    pressControl(page, 'Start'),
  ]);

  expect(distinctFrameCount).toBe(1);
});
