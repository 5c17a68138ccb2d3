import { navigateTo } from './app';
import { createClubWithMember } from './clubs';
import { createMatch, sendLike } from './matching';
import { disconnectApi, goOffline } from './network';

export function readPersistedCache(page) {
  return page.evaluate(() => localStorage.getItem('doran.queryCache') ?? '');
}

/** Restarts the app without a network; returns the function that restores it. */
export async function restartOffline(page) {
  const reconnectApi = await disconnectApi(page);
  await page.reload();
  await page.getByRole('tab').first().waitFor();
  // The bundle and fonts come over the network too, so airplane mode starts after the load.
  const goOnline = await goOffline(page);
  return async () => {
    await reconnectApi();
    await goOnline();
  };
}

/** Opens `screen` above the tabs only, so that no earlier screen shows the same text. */
export async function openScreen(page, { route, params, segment }) {
  await navigateTo(page, 'My');
  await navigateTo(page, route, params);
  if (segment) await page.getByRole('tab', { name: segment }).click();
}

/**
 * Creates a member with an item in every list. Each of `screens` has the `text` of that item, and
 * the names of its `writeButtons`.
 */
export async function createMemberWithLists(fixtures) {
  const { createMember, createApiClient, runScenario } = fixtures;
  const { clubId, host, member, createPost } = await createClubWithMember(fixtures);
  const [liker, liked, partner, blocked] = [
    await createMember({ nickname: '솔바람' }),
    await createMember({ nickname: '목련' }),
    await createMember({ nickname: '한결' }),
    await createMember({ nickname: '청산' }),
  ];
  const client = createApiClient(member);
  await sendLike(createApiClient, liker, member);
  await sendLike(createApiClient, member, liked);
  const { channelId } = await createMatch(createApiClient, member, partner);
  await client.post('/blocks', { userId: blocked.id });
  const { chatChannelId } = await client.get(`/clubs/${clubId}`);
  const sendMessage = (id, line) =>
    runScenario('chats.send_messages', { channelId: id, lines: [line] });
  await sendMessage(channelId, [partner.id, 'Good morning']);
  await sendMessage(chatChannelId, [host.id, 'Bring water']);
  const post = await createPost({ body: 'Autumn leaves' });
  const comment = { id: crypto.randomUUID(), body: 'What a view' };
  await createApiClient(host).post(`/posts/${post.id}/comments`, comment);
  await runScenario('boards.create_album_photos', { clubId, count: 1 });
  const meetup = await runScenario('clubs.create_meetup', { clubId, title: 'Trail walk' });
  const { results: cards } = await client.get('/recommendations');
  const topMember = cards.find(({ action }) => action === 'none').profile.member;

  const buildTab = (tab) => ({ route: 'ClubDetail', params: { clubId, tab } });
  const screens = [
    { route: 'Meet', text: topMember.nickname, writeButtons: ['Like', 'Pass'] },
    { route: 'Hearts', segment: 'Received', text: '솔바람' },
    { route: 'Hearts', segment: 'Sent', text: '목련' },
    { route: 'Hearts', segment: 'Matches', text: '한결' },
    { route: 'Clubs', text: '북한산 느린 걸음', writeButtons: ['Create'] },
    { ...buildTab('info'), text: '수선화 · Host' },
    { ...buildTab('board'), text: 'Autumn leaves', writeButtons: ['Write a post'] },
    {
      route: 'PostDetail',
      params: { postId: post.id },
      text: 'What a view',
      writeButtons: ['Send'],
    },
    { ...buildTab('album'), buttonName: /수선화/, writeButtons: ['Add photos'] },
    { ...buildTab('meetups'), text: 'Trail walk', writeButtons: ['Attend', 'New meetup'] },
    {
      route: 'MeetupDetail',
      params: { meetupId: meetup.id },
      text: 'Trail walk',
      writeButtons: ['Attend'],
    },
    { ...buildTab('chat'), text: 'Bring water', writeButtons: ['Photo'] },
    { route: 'ClubMembers', params: { clubId }, text: '수선화' },
    { route: 'Chats', text: 'Good morning' },
    { route: 'Notices', text: '솔바람 sent you a Like' },
    { route: 'My', text: 'Hiking' },
    { route: 'BlockedMembers', text: '청산', writeButtons: ['Unblock 청산'] },
    { route: 'ChatRoom', params: { channelId }, text: 'Good morning', writeButtons: ['Photo'] },
  ];
  return { member, partner, channelId, screens, sendMessage };
}
