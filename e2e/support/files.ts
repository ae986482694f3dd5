import { readFile } from 'node:fs/promises';
import type { FileChooser, Page } from 'playwright-core';
import { button } from './phone';

export type Files = Parameters<FileChooser['setFiles']>[0];

export async function chooseFiles(page: Page, buttonName: string, files: Files): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles(files);
}

/** The text of the file that a button saves. */
export async function downloadFrom(page: Page, buttonName: string | RegExp): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, buttonName).click()]);
  return readFile(await download.path(), 'utf8');
}
