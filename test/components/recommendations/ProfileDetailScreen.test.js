import { screen } from '@testing-library/react-native';

import { ProfileDetailScreen } from '../../../src/components/recommendations/ProfileDetailScreen';
import { renderScreen, stubApi } from '../../support';
import { buildProfile } from '../../support/matching';

const params = { userId: '봄날' };

async function renderProfile(relation) {
  const detail = { profile: buildProfile('봄날'), reasons: [], relation, channelId: null };
  stubApi({ 'GET /users/봄날': detail });
  await renderScreen(ProfileDetailScreen, { params });
  await screen.findByText('봄날');
}

test.each([
  ['none', 'Like'],
  ['like_received', 'Like back'],
  ['matched', 'Open chat'],
])('the main action for the relation %s is %s', async (relation, name) => {
  await renderProfile(relation);

  expect(screen.getByRole('button', { name })).toBeEnabled();
});

test.each(['like_sent', 'ended', 'self'])('the relation %s offers no Like', async (relation) => {
  await renderProfile(relation);

  expect(screen.queryByRole('button', { name: /^Like/ })).toBeNull();
});

test('members cannot block or report themselves', async () => {
  await renderProfile('self');

  expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
});

test('a missing member is shown as unavailable', async () => {
  await renderScreen(ProfileDetailScreen, { params });

  expect(await screen.findByText("This profile isn't available")).toBeOnTheScreen();
});

test("the member's own profile speaks in the first person", async () => {
  await renderProfile('self');

  expect(screen.getByText('About me')).toBeOnTheScreen();
});
