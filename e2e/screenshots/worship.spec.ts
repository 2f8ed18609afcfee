import {
  openApp,
  pressControl,
  setClock,
  setControls,
  test,
} from '../support/app';
import {captureScreen} from '../support/capture';
import {captureState} from '../support/captureStates';

test('worship list', async ({page}) => {
  await openApp(page, '/worship');
  await captureScreen(page, 'worship-list', {fullHeight: 2050});
  await pressControl(page, 'Downloaded', 'radio');
  await captureScreen(page, 'worship-list-empty');
});

test('worship list loading and failure', async ({page}) => {
  await openApp(page, '/worship', {controls: {catalogMode: 'readsFail'}});
  await page.getByRole('button', {name: 'Try again'}).waitFor();
  await captureScreen(page, 'worship-list-error');
  await setControls(page, {catalogMode: 'readsHang'});
  await pressControl(page, 'Try again');
  await captureScreen(page, 'worship-list-loading');
});

test('worship downloads', async ({page}) => {
  await openApp(page, '/worship');
  await pressControl(page, 'Download Beginning a Fast');
  await page.getByRole('button', {name: 'Remove Beginning a Fast'}).waitFor();
  await setControls(page, {downloadMode: 'diskFull'});
  await pressControl(page, 'Download Morning Prayer');
  await page.getByRole('alert').waitFor();
  await setControls(page, {downloadMode: 'slow'});
  await pressControl(page, 'Download When Hunger Comes');
  await captureScreen(page, 'worship-list-downloads');
  await setControls(page, {isOffline: true});
  await captureScreen(page, 'worship-list-offline');
});

test('worship prayer', async ({page}) => {
  await openApp(page, '/worship');
  await pressControl(page, /^Morning Prayer/);
  await captureScreen(page, 'worship-prayer', {fullHeight: 1600});
  await pressControl(page, /^Prayer speed/);
  await captureScreen(page, 'worship-speed');
});

test('worship prayer offline', async ({page}) => {
  await openApp(page, '/worship');
  await pressControl(page, /^Morning Prayer/);
  await page.getByText('0:01').waitFor();
  await setControls(page, {isOffline: true});
  await captureScreen(page, 'worship-player-offline');
  await pressControl(page, 'Back');
  await captureScreen(page, 'worship-list-offline-playing');
});

test('worship hymn', async ({page}) => {
  await openApp(page, '/worship');
  await pressControl(page, /^Be Thou My Vision/);
  await pressControl(page, 'Repeat: off');
  await pressControl(page, 'Sleep timer');
  await pressControl(page, '15 minutes');
  await captureScreen(page, 'worship-hymn', {fullHeight: 1400});
  await pressControl(page, /^Sleep timer/);
  await captureScreen(page, 'worship-sleep-timer');
});

test('worship mini player', async ({page}) => {
  await openApp(page, '/worship');
  await pressControl(page, /^Lord, Who Throughout/);
  await page.getByText('0:02').waitFor();
  await pressControl(page, 'Pause');
  await captureScreen(page, 'worship-hymn-paused');
  await pressControl(page, 'Back');
  await captureScreen(page, 'worship-list-mini-player');
  await pressControl(page, 'Back');
  await captureScreen(page, 'worship-tabs-mini-player');
});

test('worship player without audio', async ({page}) => {
  await openApp(page, '/worship/player', {controls: {downloadMode: 'slow'}});
  await captureScreen(page, 'worship-player-empty');
  await pressControl(page, 'Browse Worship');
  await pressControl(page, /^Abide with Me/);
  await captureScreen(page, 'worship-player-downloading');
  await setControls(page, {downloadMode: 'network'});
  await pressControl(page, 'Next');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'worship-player-download-failed');
});

test('worship mini player during a download', async ({page}) => {
  await openApp(page, '/worship', {controls: {downloadMode: 'slow'}});
  await pressControl(page, /^Morning Prayer/);
  await pressControl(page, 'Back');
  await page.getByRole('button', {name: /, Downloading…$/}).waitFor();
  await captureScreen(page, 'worship-mini-player-downloading');
});

test('worship player on a tablet in landscape', async ({page}) => {
  await page.setViewportSize({width: 1180, height: 820});
  await openApp(page, '/worship');
  await pressControl(page, /^Morning Prayer/);
  await page.getByText('0:01').waitFor();
  await page.screenshot({path: 'screenshots/worship-prayer.landscape.png'});
});

test('worship playback error', async ({page}) => {
  await page.route(/\.m4a/, route => route.fulfill({body: 'not audio'}));
  // The browser's player leaves the rejection of its own `play()` call unhandled.
  await page.addInitScript(() =>
    addEventListener('unhandledrejection', event => {
      if (event.reason.name === 'NotSupportedError') {
        event.preventDefault();
        event.stopImmediatePropagation();
      }
    }),
  );
  await openApp(page, '/worship');
  await pressControl(page, /^Evening Prayer/);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'worship-player-playback-failed');
  await pressControl(page, 'Back');
  await captureScreen(page, 'worship-mini-player-failed');
});

test('worship quiet prayer', async ({page}) => {
  await openApp(page, '/worship/quiet-prayer', {now: '2027-01-10T15:00:00Z'});
  await captureState(page, 'worship-quiet-setup', 'Soft music');
  await pressControl(page, 'Begin');
  await setClock(page, '2027-01-10T15:02:00Z');
  await captureScreen(page, 'worship-quiet-running');
  await pressControl(page, 'Pause');
  await captureScreen(page, 'worship-quiet-paused');
  await pressControl(page, 'Resume');
  await setClock(page, '2027-01-10T15:10:00Z');
  await page.getByRole('heading', {name: 'Amen'}).waitFor();
  await captureScreen(page, 'worship-quiet-end');
});

test('worship quiet prayer offline', async ({page}) => {
  await openApp(page, '/worship/quiet-prayer', {controls: {isOffline: true}});
  await captureState(page, 'worship-quiet-offline', /music offline/);
});

test('worship quiet music failure', async ({page}) => {
  await openApp(page, '/worship/quiet-prayer', {
    controls: {downloadMode: 'network'},
  });
  await pressControl(page, 'Soft music', 'switch');
  await pressControl(page, 'Begin');
  await page.getByText(/could not start/).waitFor();
  await captureScreen(page, 'worship-quiet-music-failed');
});
