import type {Page} from '@playwright/test';

export function getVerse(page: Page, verse: number | string) {
  return page.getByRole('checkbox', {name: new RegExp(`^Verse ${verse}\\.`)});
}

/** The text lies above the control that screen readers use, so a pointer click would not reach it. */
export function selectVerse(page: Page, verse: number) {
  return getVerse(page, verse).dispatchEvent('click');
}

export function runSql(page: Page, sql: string) {
  return page.evaluate(statement => globalThis.horebDev.runSql(statement), sql);
}
