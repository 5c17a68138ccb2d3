import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pressButton } from './app';

const ILLUSTRATION_DIRECTORY = path.resolve(__dirname, '../../server/dev/assets/illustrations');
const ILLUSTRATION_NAMES = ['cosmos-field', 'snowy-pines', 'ginkgo-avenue', 'bamboo-grove'];

export const CORRUPT_PHOTO = { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };

/** Returns `count` picker files. */
export function listPhotoFiles(count) {
  return Array.from({ length: count }, (_, index) => {
    const name = `${ILLUSTRATION_NAMES[index % ILLUSTRATION_NAMES.length]}.jpg`;
    const buffer = readFileSync(path.join(ILLUSTRATION_DIRECTORY, name));
    return { name: `${index}-${name}`, mimeType: 'image/jpeg', buffer };
  });
}

/** Presses the button `buttonName` and answers the photo picker with `files`. */
export async function choosePhotos(page, buttonName, files) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooser).setFiles(files);
}
