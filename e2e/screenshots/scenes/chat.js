import { failRequests, getButton, goOffline, holdRequests, navigateTo } from '../../support';
import { createMatchChat, sendText } from '../../support/chat';
import { choosePhotos, listPhotoFiles } from '../../support/photos';
import { LONGEST_NICKNAME } from '../longestNickname';

const LONGEST_CLUB_NAME = '북한산 둘레길을 천천히 함께 걷는 은평구 이웃들의 모임';
const MESSAGES_PATH = /\/messages$/;

async function openMatchChat(fixtures, { getLines = () => [], partnerOptions, ...options } = {}) {
  const chat = await createMatchChat(fixtures, partnerOptions);
  const { member, partner, channelId } = chat;
  const lines = getLines(member.id, partner.id);
  await fixtures.runScenario('chats.send_messages', { channelId, lines });
  const page = await fixtures.openApp({
    member,
    route: 'ChatRoom',
    params: { channelId },
    ...options,
  });
  return { ...chat, page };
}

async function createClubChat({ createMember, runScenario }, member) {
  const host = await createMember({ nickname: LONGEST_NICKNAME });
  const other = await createMember({ nickname: '청산', gender: 'male' });
  const club = await runScenario('clubs.create_club', {
    hostId: host.id,
    memberIds: [member.id, other.id],
    name: LONGEST_CLUB_NAME,
  });
  const lines = [
    [host.id, '길이 미끄러우니 아이젠 챙겨 오세요.'],
    [other.id, '지워질 글'],
    [member.id, '네, 차는 제가 가져갈게요.'],
    [other.id, { voice: 'man-1' }],
    [other.id, '눈꽃이 참 곱네요!'],
  ];
  return { club, channelId: club.chatChannelId, lines };
}

export default {
  list: async (fixtures) => {
    const { runScenario, openApp, capture } = fixtures;
    const { member, partner, channelId } = await createMatchChat(fixtures);
    const lines = [[partner.id, '불광역에서 9시에 뵐까요?']];
    await runScenario('chats.send_messages', { channelId, lines });
    const clubChat = await createClubChat(fixtures, member);
    await runScenario('chats.send_messages', {
      channelId: clubChat.channelId,
      lines: clubChat.lines,
      hoursAgo: 26,
    });
    await runScenario('clubs.create_club', {
      hostId: member.id,
      name: '통기타 사랑방',
      category: 'hobby',
    });
    const page = await openApp({ member, route: 'Chats' });
    await page.getByText('불광역에서').waitFor();
    await capture(page);
    await goOffline(page);
    await capture(page, 'offline');
  },

  'list-states': async ({ createMember, openApp, capture }) => {
    let releaseRequests;
    const beforeLoad = async (page) => (releaseRequests = await holdRequests(page, '/chats'));
    const page = await openApp({ member: await createMember(), route: 'Chats', beforeLoad });
    await capture(page, 'loading');
    releaseRequests();
    await page.getByText('No chats yet').waitFor();
    await capture(page, 'empty');
  },

  'list-error': async ({ createMember, openApp, capture }) => {
    const beforeLoad = (page) => failRequests(page, '/chats');
    const page = await openApp({ member: await createMember(), route: 'Chats', beforeLoad });
    await getButton(page, 'Try again').waitFor();
    await capture(page);
  },

  room: async (fixtures) => {
    const { capture, createApiClient } = fixtures;
    const { page, partner, channelId } = await openMatchChat(fixtures, {
      getLines: (memberId, partnerId) => [
        [partnerId, '목소리가 참 편안하시네요.\n북한산 자주 가세요?'],
        [memberId, { voice: 'woman-1' }],
        [partnerId, { photo: 'ridge-at-sunrise' }],
        [partnerId, '지난주 정상이에요'],
        [memberId, '토요일에 같이 걸어요!'],
      ],
    });
    await page.getByText('Sent', { exact: true }).waitFor();
    await createApiClient(partner).put(`/chats/${channelId}/read`, { sequence: 5 });
    await page.getByText('Read', { exact: true }).waitFor();
    await capture(page);
    await getButton(page, 'More').click();
    await capture(page, 'menu');
    await getButton(page, 'Leave chat').click();
    await capture(page, 'leave');
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Speak').click();
    await page.getByRole('timer').getByText('0:02').waitFor();
    await capture(page, 'recording');
    await getButton(page, 'Cancel').click();
    await goOffline(page);
    await sendText(page, '곧 도착해요');
    await capture(page, 'offline');
  },

  start: async (fixtures) => {
    const { capture } = fixtures;
    let releaseRequests;
    const { page } = await openMatchChat(fixtures, {
      partnerOptions: { nickname: LONGEST_NICKNAME },
      permissions: [],
      beforeLoad: async (newPage) => (releaseRequests = await holdRequests(newPage, MESSAGES_PATH)),
    });
    await getButton(page, 'Speak').waitFor();
    await capture(page, 'loading');
    releaseRequests();
    await page.getByText('How about one of these').waitFor();
    await capture(page);
    await getButton(page, 'Speak').click();
    await getButton(page, 'Open settings').waitFor();
    await capture(page, 'microphone-denied');
    await getButton(page, 'Cancel').click();
    await page.getByRole('textbox').fill('안녕하세요 '.repeat(340));
    await capture(page, 'too-long');
  },

  'room-error': async (fixtures) => {
    const beforeLoad = (page) => failRequests(page, MESSAGES_PATH);
    const { page } = await openMatchChat(fixtures, { beforeLoad });
    await getButton(page, 'Try again').waitFor();
    await fixtures.capture(page);
  },

  warning: async (fixtures) => {
    const { capture, createApiClient } = fixtures;
    const { page, partner, matchId } = await openMatchChat(fixtures, {
      getLines: (memberId, partnerId) => [
        [memberId, '반갑습니다.'],
        [partnerId, '급한 일이 생겨서요. 농협 302-1234-5678-91'],
      ],
    });
    await page.getByText('This looks like a bank account').waitFor();
    await capture(page);
    await failRequests(page, '/media');
    await choosePhotos(page, 'Photo', listPhotoFiles(1));
    await getButton(page, 'Send again').waitFor();
    await capture(page, 'failed');
    await getButton(page, 'Delete').click();
    await createApiClient(partner).delete(`/matches/${matchId}`);
    await getButton(page, 'Remove chat').waitFor();
    await capture(page, 'ended');
  },

  club: async (fixtures) => {
    const { createMember, runScenario, openApp, capture } = fixtures;
    const member = await createMember();
    const { club, channelId, lines } = await createClubChat(fixtures, member);
    const page = await openApp({ member, route: 'ChatRoom', params: { channelId } });
    await page.getByText('You see the messages sent').waitFor();
    await capture(page, 'empty');
    await runScenario('chats.send_messages', { channelId, lines });
    await runScenario('chats.remove_message', { channelId, sequence: 2 });
    await page.getByTestId('message-list').getByText('This message was removed').waitFor();
    await capture(page);
    await getButton(page, '청산: 눈꽃이 참 곱네요!').click();
    await capture(page, 'message-menu');
    await getButton(page, 'Close').click();
    await navigateTo(page, 'ClubDetail', { clubId: club.id, tab: 'chat' });
    await capture(page, 'tab');
  },
};
