import { pressButton } from './app';

/** Chooses `actionName` from the More menu of the topmost screen. */
export async function chooseMenuAction(page, actionName) {
  await pressButton(page, 'More');
  await page.getByRole('button', { name: actionName }).last().click();
}

/** Answers the open report sheet with `reason`. */
export async function submitReport(page, reason) {
  await page.getByRole('radio', { name: reason }).click();
  await pressButton(page, 'Submit');
  await page.getByText('Report received').waitFor();
}
