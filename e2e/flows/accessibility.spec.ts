import {expect, type Page} from '@playwright/test';

import {DAY_MS} from '../../contracts/time';
import {createAccount} from '../../test/emulator/accounts';
import {createGroup, insertMembers} from '../../test/emulator/groups';
import {startFast} from '../../test/emulator/posts';
import {createFast, insertFasts} from '../../test/fixtures/fasts';
import {listRoutePaths} from '../../test/routes';
import {signIn} from '../support/account';
import {openApp, test} from '../support/app';
import {expectNoSeriousViolation} from '../support/axe';
import {seedAndVisit} from '../support/journal';
import {loadSampleData} from '../support/settings';

const GUEST_ONLY_PATHS = ['/sign-in', '/sign-up'];

async function openWithSampleData(page: Page) {
  await openApp(page);
  await loadSampleData(page, 0.02);
  const openFast = createFast({startAt: Date.now() - DAY_MS});
  await seedAndVisit(page, '/', transaction =>
    insertFasts(transaction, [openFast]),
  );
}

/** A notification tap opens each path, which is much faster than a page load. */
async function checkRoutes(page: Page, paths: string[]) {
  for (const path of paths) {
    await test.step(path, async () => {
      await page.evaluate(
        href => globalThis.horebDev.tapNotification(href),
        path,
      );
      await expect(page).toHaveURL(path);
      await page.getByRole('heading').first().waitFor();
      await expect(
        page.getByRole('progressbar', {name: 'Loading'}),
      ).toHaveCount(0);
      await expectNoSeriousViolation(page, path);
      // Each screen that stays in the stack slows axe down.
      if (path !== '/') {
        await page.goBack();
        await expect(page).toHaveURL('/');
      }
    });
  }
}

test('no route has a serious axe violation for a guest, in the light theme', async ({
  page,
}) => {
  test.slow();
  await openWithSampleData(page);

  await checkRoutes(page, listRoutePaths());
});

test('no route has a serious axe violation for a group leader, in the dark theme', async ({
  page,
}) => {
  test.slow();
  const [leader, member] = await Promise.all([
    createAccount({displayName: 'Naomi'}),
    createAccount({displayName: 'Boaz'}),
  ]);
  const group = await createGroup(leader);
  await insertMembers(group.id, [member]);
  await startFast(member);
  await page.emulateMedia({colorScheme: 'dark'});
  await openWithSampleData(page);
  await signIn(page, leader);

  await checkRoutes(
    page,
    listRoutePaths({'[groupId]': group.id, '[code]': group.code}).filter(
      path => !GUEST_ONLY_PATHS.includes(path),
    ),
  );
});
