import { expect, failRequests, holdRequests, pressButton } from './support';
import { test } from './support/clubs';
import { choosePhotos, CORRUPT_PHOTO, listPhotoFiles } from './support/photos';
import { chooseMenuAction, submitReport } from './support/safety';

const MEGABYTE = 1024 * 1024;
// The browser resizes in JavaScript, which is slow for 12 megapixels.
const RESIZE_TIMEOUT_MS = 90_000;

const getTiles = (page) => page.getByRole('button', { name: /^Photo by/ });

/** Returns a 4000 × 3000 JPEG of noise, which compresses poorly. */
async function createLargeJpeg(page) {
  const dataUrl = await page.evaluate(() => {
    const image = new ImageData(4000, 3000);
    let state = 1;
    for (let index = 0; index < image.data.length; index += 1) {
      state = (state * 48271) % 2147483647;
      image.data[index] = index % 4 === 3 ? 255 : state % 256;
    }
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    canvas.getContext('2d').putImageData(image, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.96);
  });
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

test('acceptance 11: a 12 MB photo is compressed and appears in the grid', async ({
  club,
  createApiClient,
}) => {
  const page = await club.openTab('album');
  const buffer = await createLargeJpeg(page);
  expect(buffer.length).toBeGreaterThanOrEqual(12 * MEGABYTE);
  const uploadRequest = page.waitForRequest((request) => request.url().endsWith('/media'), {
    timeout: RESIZE_TIMEOUT_MS,
  });

  await choosePhotos(page, 'Add photos', { name: 'large.jpg', mimeType: 'image/jpeg', buffer });

  const thumbnail = getTiles(page).locator('img[src*="/media/"]');
  await expect(thumbnail).not.toHaveJSProperty('naturalWidth', 0, { timeout: RESIZE_TIMEOUT_MS });
  const sentBytes = Number(await (await uploadRequest).headerValue('content-length'));
  expect(sentBytes).toBeGreaterThan(0);
  expect(sentBytes).toBeLessThan(10 * MEGABYTE);
  const { results } = await createApiClient(club.host).get(`/clubs/${club.clubId}/photos`);
  expect(results[0].photo).toMatchObject({ width: 1600, height: 1200 });
});

test('one bad file does not lose the other nine', async ({ club }) => {
  const page = await club.openTab('album', { viewport: { width: 390, height: 1400 } });

  await choosePhotos(page, 'Add photos', [CORRUPT_PHOTO, ...listPhotoFiles(9)]);

  await expect(getTiles(page)).toHaveCount(9, { timeout: 30_000 });
  await expect(page.getByText("That photo can't be opened.")).toBeVisible();
});

test('uploads continue after leaving the club, except a cancelled one', async ({ club }) => {
  const page = await club.openTab('album');
  const releaseUploads = await holdRequests(page, '/media');
  await choosePhotos(page, 'Add photos', listPhotoFiles(3));
  await pressButton(page, 'Show each');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  releaseUploads();

  await expect(page.getByText('2 photos were added to the album.')).toBeVisible();
});

test('a failed upload succeeds on retry', async ({ club }) => {
  const page = await club.openTab('album');
  const restoreUploads = await failRequests(page, '/media');
  await choosePhotos(page, 'Add photos', listPhotoFiles(1));
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await restoreUploads();

  await pressButton(page, 'Try again');

  await expect(getTiles(page)).toHaveCount(1);
});

test('"Try all again" retries every failed upload', async ({ club }) => {
  const page = await club.openTab('album', { viewport: { width: 390, height: 1400 } });
  const restoreUploads = await failRequests(page, '/media');
  await choosePhotos(page, 'Add photos', listPhotoFiles(2));
  await page.getByRole('button', { name: 'Try all again' }).waitFor();
  await restoreUploads();

  await pressButton(page, 'Try all again');

  await expect(getTiles(page)).toHaveCount(2);
});

test('"Cancel all" ends every upload', async ({ club }) => {
  const page = await club.openTab('album');
  await holdRequests(page, '/media');
  await choosePhotos(page, 'Add photos', listPhotoFiles(4));
  await pressButton(page, 'Show each');

  await pressButton(page, 'Cancel all');

  await expect(page.getByRole('progressbar')).toHaveCount(0);
});

test('an upload that a restart interrupted reaches the album', async ({ club }) => {
  const page = await club.openTab('album');
  await page.getByText('No photos yet').waitFor();
  const isAlbumWrite = (request) => request.method() === 'POST' && /\/photos$/.test(request.url());
  let isRestarted = false;
  await page.route(/\/photos$/, (route) =>
    isRestarted || !isAlbumWrite(route.request()) ? route.fallback() : undefined,
  );
  const heldRequest = page.waitForRequest(isAlbumWrite);
  await choosePhotos(page, 'Add photos', listPhotoFiles(1));
  await heldRequest;
  isRestarted = true;

  await page.reload();

  await expect(page.getByText('1 photo was added to the album.')).toBeVisible();
});

test('the viewer pages past the loaded grid', async ({ club, runScenario }) => {
  await runScenario('boards.create_album_photos', { clubId: club.clubId, count: 33 });
  const page = await club.openTab('album', { viewport: { width: 430, height: 600 } });
  await getTiles(page).first().click();
  await expect(page.getByText('1 / 30+')).toBeVisible();

  for (let step = 0; step < 32; step += 1) await pressButton(page, 'Next');

  await expect(page.getByText('33 / 33')).toBeVisible();
});

test.describe('the uploader', () => {
  let page;

  test.beforeEach(async ({ club, runScenario }) => {
    await runScenario('boards.create_album_photos', { clubId: club.clubId, count: 2 });
    page = await club.openTab('album');
    await page.getByRole('button', { name: /^Photo by 은하수/ }).click();
  });

  async function saveCaption(caption) {
    await chooseMenuAction(page, 'Edit the caption');
    await page.getByRole('textbox', { name: 'About this photo' }).fill(caption);
    await pressButton(page, 'Save');
  }

  test('captions a photo and returns to it', async () => {
    await saveCaption('담양 죽녹원');

    await expect(page.getByText('2 / 2')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);
    await expect(page.getByText('담양 죽녹원')).toBeVisible();
  });

  test('saves a photo to the phone', async () => {
    const download = page.waitForEvent('download');

    await pressButton(page, 'Save');

    expect((await download).suggestedFilename()).toMatch(/^doran-.*\.jpg$/);
  });

  test('deletes a photo from the viewer and the grid', async () => {
    await saveCaption('담양 죽녹원');
    await page.getByRole('textbox').waitFor({ state: 'detached' });

    await chooseMenuAction(page, 'Delete');
    await page.getByText('Delete this photo?').waitFor();
    await pressButton(page, 'Delete');

    await expect(page.getByText('담양 죽녹원')).toBeHidden();
    await pressButton(page, 'Close');
    await expect(getTiles(page)).toHaveCount(1);
  });
});

test('the mounted tiles stay bounded while scrolling through 5,000 photos', async ({
  club,
  runScenario,
}) => {
  test.slow();
  await runScenario('boards.create_album_rows', { clubId: club.clubId, count: 5000 });
  let isLastPageLoaded = false;
  const beforeLoad = async (page) => {
    await page.route(/\/media\//, (route) => route.fulfill({ body: thumbnail }));
    page.on('response', async (response) => {
      if (!response.url().includes('/photos') || response.request().method() !== 'GET') return;
      isLastPageLoaded ||= (await response.json()).nextCursor === null;
    });
  };
  const thumbnail = Buffer.from('R0lGODlhAQABAAAAACwAAAAAAQABAAACAkwBADs=', 'base64');
  const page = await club.openTab('album', { beforeLoad });
  await getTiles(page).first().hover();

  let maxTileCount = 0;
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    maxTileCount = Math.max(maxTileCount, await page.locator('[aria-label^="Photo by"]').count());
    expect(isLastPageLoaded).toBe(true);
  }).toPass({ intervals: [50], timeout: 150_000 });

  expect(maxTileCount).toBeLessThan(100);
});

test('reporting a photo and blocking its uploader empties the grid', async ({
  club,
  runScenario,
}) => {
  await runScenario('boards.create_album_photos', { clubId: club.clubId, count: 1 });
  const page = await club.openTab('album');
  await getTiles(page).click();
  await pressButton(page, 'More');
  await pressButton(page, 'Report');
  await submitReport(page, 'Advertising or selling');

  await pressButton(page, 'Block');

  await expect(page.getByText('No photos yet')).toBeVisible();
});
