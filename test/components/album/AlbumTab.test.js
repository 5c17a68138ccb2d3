import { act, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { addAlbumPhoto, removeMemberFromAlbums } from '../../../src/api/albumPhotos';
import { AlbumTab } from '../../../src/components/album/AlbumTab';
import { AppError } from '../../../src/utils/AppError';
import { buildMember, buildPage, pressButton, renderScreen, stubApi } from '../../support';
import { buildAlbumPhoto } from '../../support/boardBuilders';

jest.mock('expo-image-picker');

async function openViewer({ albumPhoto = buildAlbumPhoto(), role = 'member', adapters } = {}) {
  stubApi({ 'GET /clubs/club-1/photos': buildPage([albumPhoto]) });
  const result = await renderScreen(<AlbumTab club={{ id: 'club-1', role }} />, { adapters });
  await pressButton(/^Photo by/);
  return result;
}

test('the viewer names a deleted uploader "Deleted member"', async () => {
  await openViewer({ albumPhoto: buildAlbumPhoto({ uploader: null }) });

  expect(screen.getByText('Deleted member')).toBeOnTheScreen();
});

test.each([
  ['host', 1],
  ['member', 0],
])("a %s has %i Delete action for someone else's photo", async (role, expectedCount) => {
  await openViewer({ role });

  await pressButton('More');

  expect(screen.queryAllByRole('button', { name: 'Delete' })).toHaveLength(expectedCount);
});

test('a finished upload does not change the open photo', async () => {
  const { queryClient } = await openViewer({ albumPhoto: buildAlbumPhoto({ caption: '백운대' }) });
  const createdAt = '2027-01-11T10:00:00+09:00';
  stubApi({ 'POST /clubs/club-1/photos': buildAlbumPhoto({ id: 'newer', createdAt }) });

  await act(() => addAlbumPhoto(queryClient, { clubId: 'club-1', mediaId: 'media' }));

  await screen.findByLabelText(/Jan 11/);
  expect(screen.getByText('백운대')).toBeOnTheScreen();
});

test('a denied library permission offers the settings', async () => {
  const savePhoto = jest.fn().mockRejectedValue(new AppError('photo_library_denied'));
  const { adapters } = await openViewer({ adapters: { photoExporter: { savePhoto } } });

  await pressButton('Save');
  await pressButton('Open settings');

  expect(adapters.openSettings).toHaveBeenCalled();
});

test("a block removes the uploader's photos at once", async () => {
  const { queryClient } = await openViewer();

  act(() => removeMemberFromAlbums(queryClient, 'member-1'));

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
});

test('a second tap does not open the picker while the first choice is being prepared', async () => {
  launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
  stubApi({ 'GET /clubs/club-1/photos': buildPage([]) });
  await renderScreen(<AlbumTab club={{ id: 'club-1', role: 'member' }} />);
  await pressButton('Add photos');

  await pressButton('Add photos');

  expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1);
});

test('the caption sheet shows its photo', async () => {
  await openViewer({ albumPhoto: buildAlbumPhoto({ uploader: buildMember({ id: 'me' }) }) });

  await pressButton('More');
  await pressButton('Add a caption');

  const photo = await screen.findByLabelText('The photo to caption');
  expect(photo.props.source).toMatchObject([{ cacheKey: 'album-photo-1-media-full.jpg' }]);
});
