import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { pushGateway } from '../../src/adapters/pushGateway';
import { emitEvent } from '../../src/realtime/events';
import { stubApi } from '../support';
import { buildNotice, stubNotices } from '../support/notices';

let handler;
let unsubscribe;
const getDeliveredIds = () => handler.mock.calls.map(([{ id }]) => id);

beforeEach(() => {
  handler = jest.fn();
  unsubscribe = pushGateway.onNotice(handler);
});

afterEach(() => {
  unsubscribe();
  focusManager.setFocused(undefined);
});

test('register posts the token', async () => {
  const requests = stubApi({ 'POST /devices': null });
  await pushGateway.register('token-1');
  expect(requests).toMatchObject([{ body: { token: 'token-1' } }]);
});

test('a message becomes a notice only when the server asks for one', () => {
  emitEvent('message.new', { id: 'silent', shouldNotify: false });
  emitEvent('message.new', { id: 'announced', shouldNotify: true });
  expect(getDeliveredIds()).toEqual(['announced']);
});

test('foreground delivers only the unread notices that the socket missed', async () => {
  const liveNotice = buildNotice({ id: 'live' });
  emitEvent('notice.new', liveNotice);
  stubNotices([
    buildNotice({ id: 'missed' }),
    buildNotice({ id: 'read', isRead: true }),
    liveNotice,
    buildNotice({ id: 'before-install', createdAt: '2020-01-01T00:00:00Z' }),
  ]);

  focusManager.setFocused(true);

  await waitFor(() => expect(getDeliveredIds()).toEqual(['live', 'missed']));
});

test('a restart does not repeat a notice that was delivered before an older one', async () => {
  const getTimeIn = (seconds) => new Date(Date.now() + seconds * 1000).toISOString();
  const liveNotice = buildNotice({ id: 'live', createdAt: getTimeIn(20) });
  emitEvent('notice.new', liveNotice);
  emitEvent('notice.new', buildNotice({ id: 'older', createdAt: getTimeIn(10) }));
  stubNotices([buildNotice({ id: 'missed', createdAt: getTimeIn(30) }), liveNotice]);

  unsubscribe();
  unsubscribe = pushGateway.onNotice(handler);
  emitEvent('ready');

  await waitFor(() => expect(getDeliveredIds()).toEqual(['live', 'older', 'missed']));
});
