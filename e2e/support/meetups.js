import { pressButton } from './app';

/** Fills the meetup editor's date and time, both in Korean time. */
export async function chooseStart(page, { date, time }) {
  await page.getByRole('button', { name: /^Date and time/ }).click();
  await page.getByLabel('Date', { exact: true }).fill(date);
  await page.getByLabel('Time', { exact: true }).fill(time);
  await pressButton(page, 'Use this time');
}

/** Returns the `yyyy-mm-dd` of the UTC day `dayCount` days from now. */
export function getFutureDate(dayCount) {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString().slice(0, 10);
}
