import { fireEventAsync, screen } from '@testing-library/react-native';

import { NoticesScreen } from '../../../src/components/notices/NoticesScreen';
import { buildEmptyRoutes, renderScreen, stubApi } from '../../support';
import { buildNotice, stubNotices } from '../../support/notices';

const ROUTES = buildEmptyRoutes('PostDetail');

test('a notice opens its subject', async () => {
  stubNotices([buildNotice()]);
  const { navigation } = await renderScreen(NoticesScreen, { routes: ROUTES });

  await fireEventAsync.press(await screen.findByText('솔바람 commented on your post'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'PostDetail',
    params: { postId: 'post-1' },
  });
});

async function visitUnreadNotice() {
  const notice = buildNotice();
  stubNotices([notice]);
  const requests = stubApi({
    'POST /notices/read': () => {
      stubNotices([{ ...notice, isRead: true, actor: { id: 'member-2', nickname: '청산' } }]);
    },
  });

  await renderScreen(NoticesScreen);

  await screen.findByText('청산 commented on your post');
  return { notice, requests };
}

test('a visit marks the notices as read', async () => {
  const { notice, requests } = await visitUnreadNotice();

  expect(requests[1].body).toEqual({ until: notice.createdAt });
});

test('a notice keeps its New mark during the visit that read it', async () => {
  await visitUnreadNotice();

  expect(screen.getByText('New')).toBeOnTheScreen();
});
