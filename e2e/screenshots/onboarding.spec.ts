import {expect} from '@playwright/test';

import {openApp, pressControl, test} from '../support/app';
import {captureScreen} from '../support/capture';
import {captureState} from '../support/captureStates';

test('onboarding', async ({page}) => {
  await openApp(page, '/', {isFirstLaunch: true});
  for (const [name, title] of [
    ['fast', 'Fast with Scripture'],
    ['pray', 'Make room to pray'],
    ['together', 'Never fast alone'],
  ]) {
    await expect(page.getByRole('heading', {name: title})).toBeInViewport({
      ratio: 1,
    });
    await captureScreen(page, `onboarding/${name}`);
    await pressControl(page, 'Next');
  }
  await captureState(page, 'onboarding/reminders', 'Not now');
  await pressControl(page, 'Not now');
  await captureState(page, 'onboarding/welcome', 'Continue as guest');
});
