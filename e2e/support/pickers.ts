import type { Page } from 'playwright-core';
import { button, field } from './phone';

/** A date, time or zone field, whose name is its label and then its value. */
export const picker = (page: Page, label: string) => button(page, new RegExp(`^${label}: `));

/** Picks a day, YYYY-MM-DD, that is `monthsOn` months after the one at which the calendar opens. */
export async function pickDay(page: Page, label: string, day: string, monthsOn = 0): Promise<void> {
  const [year, month = 1, date] = day.split('-').map(Number);
  await picker(page, label).click();
  for (let turned = 0; turned < monthsOn; turned++) await button(page.getByRole('dialog'), 'Next').click();
  await page.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${date}`).click();
}

/** Types a time such as "11:30 PM". */
export async function typeTime(page: Page, label: string, time: string): Promise<void> {
  const [hours = '', minutes = '', half = ''] = time.split(/[: ]/);
  const dialog = page.getByRole('dialog');
  await picker(page, label).click();
  await button(dialog, 'Type it').click();
  await field(dialog, 'Hour').fill(hours);
  await field(dialog, 'Minute').fill(minutes);
  await dialog.getByRole('radio', { name: half }).click();
  await button(dialog, 'Done').click();
}
