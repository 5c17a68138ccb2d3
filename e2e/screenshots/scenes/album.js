import { failRequests, goOffline, holdRequests, pressButton } from '../../support';
import { createClubWithMember } from '../../support/clubs';
import { choosePhotos, CORRUPT_PHOTO, listPhotoFiles } from '../../support/photos';
import { captureTabStates } from '../captureTabStates';

async function openFilledAlbum(fixtures) {
  const club = await createClubWithMember(fixtures);
  const photos = { clubId: club.clubId, count: 17, daysApart: 2.5 };
  await fixtures.runScenario('boards.create_album_photos', photos);
  const page = await club.openTab('album');
  await page
    .getByRole('button', { name: /^Photo by/ })
    .first()
    .waitFor();
  return page;
}

export default {
  grid: async ({ capture, ...fixtures }) => {
    const page = await openFilledAlbum(fixtures);
    await capture(page);
    await goOffline(page);
    await capture(page, 'offline');
  },
  viewer: async ({ capture, ...fixtures }) => {
    const page = await openFilledAlbum(fixtures);
    await page
      .getByRole('button', { name: /^Photo by 은하수/ })
      .first()
      .click();
    await capture(page);
    await pressButton(page, 'More');
    await capture(page, 'menu');
    await pressButton(page, 'Edit the caption');
    await page.getByRole('textbox').waitFor();
    await capture(page, 'caption');
  },
  upload: async ({ capture, ...fixtures }) => {
    const page = await openFilledAlbum(fixtures);
    let uploadCount = 0;
    const releaseUploads = await holdRequests(page, '/media');
    await page.route(/\/media$/, (route) =>
      ++uploadCount <= 2 ? route.continue() : route.fallback(),
    );
    await choosePhotos(page, 'Add photos', listPhotoFiles(6));
    await page.getByText('2 / 6').waitFor();
    await capture(page);
    await pressButton(page, 'Show each');
    await capture(page, 'expanded');
    releaseUploads();
    await page.getByText('6 photos were added to the album.').waitFor();
    await failRequests(page, '/media');
    await choosePhotos(page, 'Add photos', [...listPhotoFiles(2), CORRUPT_PHOTO]);
    await page.getByRole('button', { name: 'Try all again' }).waitFor();
    await page.getByTestId('toast').waitFor({ state: 'hidden' });
    await capture(page, 'failed');
  },
  states: (fixtures) =>
    captureTabStates(fixtures, { tab: 'album', apiPath: /\/photos$/, emptyTitle: 'No photos yet' }),
};
