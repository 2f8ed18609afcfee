import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';

import {pressControl} from './app';

/** Exports from the open data screen, and returns the file's text. */
export async function exportData(page: Page) {
  await pressControl(page, 'Export my data');
  await pressControl(page, /^Include everything/, 'radio');
  const download = page.waitForEvent('download');
  await pressControl(page, 'Export');
  return readFile(await (await download).path(), 'utf8');
}

export async function pickFile(page: Page, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose a file');
  await (
    await fileChooser
  ).setFiles({
    name: 'horeb.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

export async function wipeData(page: Page) {
  await pressControl(page, 'Erase data on this phone');
  await pressControl(page, 'Erase everything');
  await pressControl(page, 'Erase for good');
  await page.getByText('Your data is erased from this phone').waitFor();
}

export function loadSampleData(page: Page, scale: number) {
  return page.evaluate(
    value => globalThis.horebDev.loadSampleData(value),
    scale,
  );
}
