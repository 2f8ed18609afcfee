import {expect, type Page} from '@playwright/test';

import {insertFasts} from '@test/fixtures/fasts';

import {openApp} from './app';
import {seedAndVisit} from './journal';

const NOW_ISO = '2027-01-10T12:48:00Z';
export const NOW = Date.parse(NOW_ISO);

/** Opens the app at `path` with `fasts` stored. */
export async function openWithFasts(
  page: Page,
  path: string,
  fasts = [],
  {checkIns = [], now = NOW_ISO, controls = {}} = {},
) {
  await openApp(page, '/plans', {now, controls});
  await seedAndVisit(page, path, transaction =>
    insertFasts(transaction, fasts, checkIns),
  );
}

/** Screens below the top one stay mounted, so this ignores their text. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

export function expectText(page: Page, text: string | RegExp) {
  return expect(getVisibleText(page, text).last()).toBeVisible();
}

/** Returns `length` characters of prose, for a field at its limit. */
export function createLongText(length: number) {
  return 'Reconciliation with my brother, and patience while we wait. '
    .repeat(length)
    .slice(0, length);
}
