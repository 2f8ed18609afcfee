import {openApp, pressControl, test} from '../support/app';
import {captureScreen} from '../support/capture';

test('learn article', async ({page}) => {
  await openApp(page, '/learn/what-is-fasting');
  await captureScreen(page, 'learn/article', {fullHeight: 3600});
});

test('learn list', async ({page}) => {
  await openApp(page, '/learn');
  await pressControl(page, /^Fasting safely/);
  await page
    .getByRole('button', {name: /^Breaking.*min read/})
    .scrollIntoViewIfNeeded();

  await page.getByRole('button', {name: 'Mark as unread'}).waitFor();
  await captureScreen(page, 'learn/article-end');
  await pressControl(page, 'Back');
  await captureScreen(page, 'learn/list', {fullHeight: 1700});
});
