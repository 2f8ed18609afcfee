import {openApp, pressControl, test} from '../support/app';
import {captureScreen} from '../support/capture';

test('onboarding', async ({page}) => {
  await openApp(page, '/', {isFirstLaunch: true});
  for (const name of ['fast', 'pray', 'together']) {
    await captureScreen(page, `onboarding/${name}`);
    await pressControl(page, 'Next');
  }
  await captureScreen(page, 'onboarding/reminders');
  await pressControl(page, 'Not now');
  await captureScreen(page, 'onboarding/welcome');
});
