import {test as baseTest, expect, type Page} from '@playwright/test';

/** Fails a test whose page throws, or contacts any host but this machine. */
export const test = baseTest.extend({
  page: async ({page}, runTest) => {
    const faults: string[] = [];
    page.on('pageerror', error => faults.push(error.message));
    await page.context().route(
      url => !['localhost', '127.0.0.1'].includes(url.hostname),
      route => {
        faults.push(`request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(page);
    expect(faults).toEqual([]);
  },
});

interface OpenOptions {
  /** An ISO timestamp that the app's clock starts from. */
  now?: string;
  /** Initial values of dev/services/devControls.ts. */
  controls?: Record<string, unknown>;
  isFirstLaunch?: boolean;
}

/** Opens the dev entry at `path`, with the safe areas of a phone. */
export async function openApp(
  page: Page,
  path = '/',
  {now, controls, isFirstLaunch}: OpenOptions = {},
) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: {top: 47, bottom: 24},
  });
  await page.addInitScript(
    options => {
      // The script runs on every load, and a reload must keep the controls that changed since.
      if (sessionStorage.getItem('hasLoaded')) {
        return;
      }
      sessionStorage.setItem('hasLoaded', 'true');
      globalThis.horebInitialControls = options.controls;
      localStorage.setItem(
        'device:isOnboarded',
        String(!options.isFirstLaunch),
      );
    },
    {
      isFirstLaunch,
      controls: {
        isMenuHidden: true,
        clockOffsetMs: now ? Date.parse(now) - Date.now() : 0,
        ...controls,
      },
    },
  );
  await visitPath(page, path);
}

/** Reloads the app at `path`, as a link would after a restart. */
export async function visitPath(page: Page, path: string) {
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
}

export function setControls(page: Page, controls: Record<string, unknown>) {
  return page.evaluate(
    values => globalThis.horebDev.setControls(values),
    controls,
  );
}

/** Moves the app's clock to the ISO timestamp `now`. */
export function setClock(page: Page, now: string) {
  return setControls(page, {clockOffsetMs: Date.parse(now) - Date.now()});
}

export function pressControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  return page.getByRole(role, {name, exact: true}).click();
}
