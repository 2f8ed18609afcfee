import {openApp, pressControl, test, visitPath} from '../support/app';
import {captureScreen} from '../support/capture';
import {captureNotFound} from '../support/captureStates';

test('learn article', async ({page}) => {
  await openApp(page, '/learn/what-is-fasting');
  await page.getByRole('heading', {name: 'What is fasting?'}).waitFor();
  await captureScreen(page, 'learn/article', {fullHeight: 3600});
  await visitPath(page, '/learn/fasting-without-giving-up-food');
  await page.getByRole('heading', {name: 'Does it count?'}).waitFor();
  await captureScreen(page, 'learn/article-longest-title');
  await captureNotFound(page, 'learn/article', '/learn/unknown');
});

test('learn list', async ({page}) => {
  await openApp(page, '/learn');
  await page.getByText('0 of 10 read').waitFor();
  await captureScreen(page, 'learn/list-unread');
  await pressControl(page, /^Fasting safely/);
  await page
    .getByRole('button', {name: /^Breaking.*min read/})
    .scrollIntoViewIfNeeded();
  await page.getByRole('button', {name: 'Mark as unread'}).waitFor();
  await captureScreen(page, 'learn/article-end');
  await pressControl(page, 'Back');
  await page.getByText('1 of 10 read').waitFor();
  await captureScreen(page, 'learn/list', {fullHeight: 1700});
});
