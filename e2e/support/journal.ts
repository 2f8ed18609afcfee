import type {Page} from '@playwright/test';

import type {SqlWriter} from '@/lib/database/types';

import {visitPath} from './app';

/** Runs the statements of `seed` on the app's database, then reloads the app at `path`. */
export async function seedAndVisit(
  page: Page,
  path: string,
  seed: (transaction: Pick<SqlWriter, 'run'>) => Promise<unknown>,
) {
  await seed({
    run: async (sql, params) => {
      await page.evaluate(
        values => globalThis.horebDev.runSql(...values),
        [sql, params],
      );
      return {changes: 1};
    },
  });
  await visitPath(page, path);
}
