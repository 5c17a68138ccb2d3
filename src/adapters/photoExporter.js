import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import { AppError } from '../utils/AppError';

async function downloadFile({ url, fileName }) {
  const destination = new File(Paths.cache, fileName);
  return (await File.downloadFileAsync(url, destination, { idempotent: true })).uri;
}

/** Takes the JPEG at `url` out of the app, as `fileName`. */
export const photoExporter = {
  async savePhoto(source) {
    // Write-only access: the app never reads the library.
    const { granted } = await requestPermissionsAsync(true, []);
    if (!granted) throw new AppError('photo_library_denied');
    await Asset.create(await downloadFile(source));
  },
  async sharePhoto(source) {
    await shareAsync(await downloadFile(source), { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
  },
};
