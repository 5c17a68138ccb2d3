import path from 'node:path';

const PHOTO_PATH = path.join(__dirname, '../../assets/illustrations/welcome-woman.jpg');

export async function acceptConsents(page) {
  await page.getByRole('checkbox', { name: 'Agree to all' }).click();
  await page.getByRole('button', { name: 'Agree and continue' }).click();
}

/** `file` is a path or a Playwright file payload. */
export async function chooseProfilePhoto(page, file = PHOTO_PATH) {
  await page.getByRole('button', { name: /Add a photo|Change photo/ }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from photos' }).click();
  await (await fileChooser).setFiles(file);
}

export async function openNeighborhoodPicker(page) {
  await page.getByRole('button', { name: /^Neighborhood,/ }).click();
}

/** Fills every field of Basic info, in English, and leaves Next to the caller. */
export async function fillBasicInfo(page, { nickname = '은하수' } = {}) {
  await chooseProfilePhoto(page);
  await page.getByRole('button', { name: 'Change photo' }).waitFor();
  await page.getByLabel('Nickname').fill(nickname);
  await page.getByRole('radio', { name: 'Woman' }).click();
  await openNeighborhoodPicker(page);
  await page.getByLabel('Search by name').fill('불광동');
  await page.getByRole('button', { name: 'Bulgwang 1-dong' }).click();
}
