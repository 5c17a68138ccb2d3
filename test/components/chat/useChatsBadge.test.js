import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useChatsBadge } from '../../../src/components/chat/hooks/useChatsBadge';
import { renderScreen, stubApi } from '../../support';
import { buildChat } from '../../support/chat';

test('the badge includes the chats of pages that are not loaded', async () => {
  const results = [buildChat({ unreadCount: 2 })];
  stubApi({ 'GET /chats': { results, nextCursor: 'next', laterUnreadCount: 5 } });

  await renderScreen(function Badge() {
    return <Text>{useChatsBadge()}</Text>;
  });

  expect(await screen.findByText('7')).toBeOnTheScreen();
});
