import { act, screen, waitFor } from '@testing-library/react-native';

import { updateTimeline } from '../../../src/api/messages';
import { ChatRoomScreen } from '../../../src/components/chat/ChatRoomScreen';
import * as textComposerModule from '../../../src/components/chat/composer/TextComposer';
import { MessageList } from '../../../src/components/chat/messages/MessageList';
import { CHANNEL_ID, stubChatServer } from '../../support/chat';
import { renderConnected } from './support';

// Jest has no layout, and rows of height 0 would all fit. FlashList's jestSetup mocks this module.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 600 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
  };
});

const MESSAGE_COUNT = 5000;

async function openRoom(server) {
  await renderConnected(<ChatRoomScreen route={{ params: { channelId: CHANNEL_ID } }} />, server);
  await screen.findAllByTestId('message-row');
}

afterEach(() => jest.restoreAllMocks());

test('the mounted rows stay bounded with 5,000 loaded messages', async () => {
  const server = stubChatServer();
  const firstMessage = server.receive('1');
  await openRoom(server);
  const messages = Array.from({ length: MESSAGE_COUNT }, (_, index) => ({
    ...firstMessage,
    id: `message-${index}`,
    sequence: index + 1,
  }));

  await act(async () =>
    updateTimeline(CHANNEL_ID, () => ({ messages, floor: 0, cursor: MESSAGE_COUNT })),
  );

  await waitFor(() =>
    expect(screen.UNSAFE_getByType(MessageList).props.rows.length).toBe(MESSAGE_COUNT),
  );
  expect(screen.getAllByTestId('message-row').length).toBeLessThan(100);
});

test('a new message does not render the text box, which may be composing a syllable', async () => {
  const server = stubChatServer();
  server.receive('1');
  const renderTextBox = jest.spyOn(textComposerModule, 'TextComposer');
  await openRoom(server);
  expect(renderTextBox).toHaveBeenCalled();
  renderTextBox.mockClear();

  await act(async () => server.receive('2'));
  await screen.findByText('2');

  expect(renderTextBox).not.toHaveBeenCalled();
});
