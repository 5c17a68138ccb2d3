import { pressButton } from './boards';

export { pressButton };

/** Sets members of `window.doranPreview` that the adapters read; pass it as `beforeLoad`. */
export function withPreviewFlags(flags) {
  return (page) =>
    page.addInitScript((values) => Object.assign(window.doranPreview, values), flags);
}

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
