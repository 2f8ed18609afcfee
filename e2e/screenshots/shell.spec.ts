import {openApp, test} from '../support/app';
import {captureScreen} from '../support/capture';

test('unknown route', async ({page}) => {
  await openApp(page, '/unknown');
  await captureScreen(page, 'shell/not-found');
});
