import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, QueryObserver } from '@tanstack/react-query';

import { configureApi, getApiAdapters } from '../../src/api/client';
import { fetchTimeline, getTimelineKey } from '../../src/api/messages';
import { queryClient } from '../../src/api/queryClient';
import { getBackoffDelay } from '../../src/realtime/backoff';
import { RECONCILE_INTERVAL_MS } from '../../src/realtime/chatSync';
import { enqueueMessage, outboxStore, retryMessage } from '../../src/realtime/outbox';
import { PING_INTERVAL_MS, RESPONSE_TIMEOUT_MS } from '../../src/realtime/SocketClient';
import { startRealtime } from '../../src/realtime/startRealtime';
import { clearSession } from '../../src/stores/session';
import { createFakeAdapters, stubApi } from '../support';
import { CHANNEL_ID, stubChatServer } from '../support/chat';

const MINUTE_MS = 60_000;
const MESSAGES_ROUTE = `GET /chats/${CHANNEL_ID}/messages`;

let server;
let cleanups;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const sendText = (body) => enqueueMessage({ channelId: CHANNEL_ID, kind: 'text', body });
const getBodies = (messages) => messages.map(({ body }) => body);
const getShownBodies = () =>
  getBodies(queryClient.getQueryData(getTimelineKey(CHANNEL_ID)).messages);
const createBodies = (count, prefix = '') =>
  Array.from({ length: count }, (_, index) => `${prefix}${index + 1}`);

async function connect(userId = 'me') {
  const stop = startRealtime({ userId, createSocket: server.createSocket });
  cleanups.push(stop);
  await advanceTime();
  return stop;
}

async function openChat() {
  const observer = new QueryObserver(queryClient, {
    queryKey: getTimelineKey(CHANNEL_ID),
    queryFn: () => fetchTimeline(CHANNEL_ID, {}),
  });
  cleanups.push(observer.subscribe(() => {}));
  await advanceTime();
}

/** Forgets the outbox in memory, as ending the app does, and keeps the stored copy. */
async function restartApp(stop) {
  stop();
  await advanceTime();
  const storedOutbox = await AsyncStorage.getItem('doran.outbox');
  outboxStore.setState(outboxStore.getInitialState());
  await AsyncStorage.setItem('doran.outbox', storedOutbox);
  onlineManager.setOnline(true);
}

function injectFaults(...faults) {
  server.getFault = jest.fn(() => faults.shift());
}

beforeEach(() => {
  jest.useFakeTimers();
  server = stubChatServer();
  cleanups = [];
});

afterEach(() => {
  cleanups.forEach((cleanup) => cleanup());
  jest.useRealTimers();
});

describe('outbox', () => {
  test('a socket that drops before the acknowledgement stores one message', async () => {
    await connect();
    injectFaults('dropBeforeAck');

    sendText('안녕');
    await advanceTime(MINUTE_MS);

    expect(getBodies(server.messages)).toEqual(['안녕']);
    expect(outboxStore.getState().messages).toEqual([]);
  });

  test('messages queued offline keep their order when the first retry is delayed', async () => {
    await connect();
    onlineManager.setOnline(false);
    ['1', '2', '3'].forEach(sendText);
    injectFaults({ code: 'rate_limited' });

    onlineManager.setOnline(true);
    await advanceTime(MINUTE_MS);

    expect(getBodies(server.messages)).toEqual(['1', '2', '3']);
  });

  test.each([
    ['me', ['안녕']],
    ['another-account', []],
  ])('after a restart as %s, it sends %j', async (userId, expected) => {
    onlineManager.setOnline(false);
    const stop = await connect();
    sendText('안녕');
    await restartApp(stop);

    await connect(userId);
    await advanceTime(MINUTE_MS);

    expect(getBodies(server.messages)).toEqual(expected);
  });

  test('sign-out erases it from storage', async () => {
    onlineManager.setOnline(false);
    await connect();
    sendText('비밀');

    await clearSession();

    expect(await AsyncStorage.getItem('doran.outbox')).not.toContain('비밀');
  });

  test('a closed chat stops the retries', async () => {
    await connect();
    injectFaults({ code: 'chat_closed' });

    sendText('계세요?');
    await advanceTime(MINUTE_MS);

    expect(server.getFault).toHaveBeenCalledTimes(1);
    expect(outboxStore.getState().messages).toMatchObject([{ errorCode: 'chat_closed' }]);
  });

  test('a failed upload holds up no text, and can be sent again', async () => {
    const uploadFile = jest.fn().mockRejectedValueOnce(new Error('Network error'));
    uploadFile.mockResolvedValue({ status: 201, body: { url: '/media/1/audio.m4a' } });
    configureApi(createFakeAdapters({ uploadFile }));
    await connect();
    enqueueMessage({ channelId: CHANNEL_ID, kind: 'voice', audio: { uri: 'file:///1.m4a' } });
    sendText('글');
    await advanceTime();

    retryMessage(outboxStore.getState().messages[0].id);
    await advanceTime();

    expect(server.messages.map(({ kind }) => kind)).toEqual(['text', 'voice']);
  });
});

describe('socket', () => {
  test('a connection that answers no ping is replaced', async () => {
    await connect();
    server.isSilent = true;

    await advanceTime(PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS + 1000);

    expect(server.connectionCount).toBe(2);
  });

  test('an idle connection that answers pings stays open', async () => {
    await connect();

    await advanceTime(5 * MINUTE_MS);

    expect(server.connectionCount).toBe(1);
  });

  test('the retry delay doubles up to a limit, with jitter', () => {
    const random = jest.spyOn(Math, 'random');
    const getDelays = (value) =>
      random.mockReturnValue(value) && [0, 1, 2, 20].map(getBackoffDelay);

    expect(getDelays(0)).toEqual([500, 1000, 2000, 15_000]);
    expect(getDelays(1)).toEqual([1000, 2000, 4000, 30_000]);
    random.mockRestore();
  });
});

describe('catch-up', () => {
  test('a page and one missed messages all arrive after reconnecting', async () => {
    await connect();
    await openChat();
    server.dropSockets();

    createBodies(31).forEach((body) => server.receive(body));
    await advanceTime(MINUTE_MS);

    expect(getShownBodies()).toEqual(createBodies(31));
  });

  test('a gap in the sequence fetches the lost message', async () => {
    await connect();
    await openChat();
    server.isDroppingEvents = true;
    server.receive('1');
    server.isDroppingEvents = false;

    server.receive('2');
    await advanceTime();

    expect(getShownBodies()).toEqual(['1', '2']);
  });

  test('a message that arrives during the first fetch is kept', async () => {
    await connect();
    stubApi({
      [MESSAGES_ROUTE]: () => {
        const page = server.listMessages(CHANNEL_ID);
        server.receive('1');
        return new Promise((resolve) => setTimeout(resolve, 100, page));
      },
    });

    await openChat();
    await advanceTime(200);

    expect(getShownBodies()).toEqual(['1']);
  });

  test('a chat that is far behind starts from its newest page', async () => {
    await connect();
    await openChat();
    server.dropSockets();

    createBodies(1000).forEach((body) => server.receive(body));
    await advanceTime(RECONCILE_INTERVAL_MS / 2);

    expect(getShownBodies()).toEqual(createBodies(1000).slice(-30));
    expect(server.requests.filter(({ route }) => route === MESSAGES_ROUTE)).toHaveLength(3);
  });

  test('random drops lose, repeat and reorder nothing', async () => {
    let state = 6;
    const getRandom = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
    server.getFault = () => ['dropBeforeAck', 'dropBeforeStoring'][Math.floor(getRandom() * 10)];
    await connect();
    await openChat();

    for (const body of createBodies(100)) {
      sendText(`own ${body}`);
      server.receive(`other ${body}`);
      await advanceTime(getRandom() * 1000);
    }
    await advanceTime(5 * MINUTE_MS);

    expect(server.connectionCount).toBeGreaterThan(10);
    expect(getShownBodies()).toEqual(getBodies(server.messages));
    const ownBodies = getShownBodies().filter((body) => body.startsWith('own'));
    expect(ownBodies).toEqual(createBodies(100, 'own '));
  });
});

test('a last message whose event was lost appears while the socket stays open', async () => {
  await connect();
  await openChat();
  server.isDroppingEvents = true;
  server.receive('안녕');

  await advanceTime(RECONCILE_INTERVAL_MS);

  expect(getShownBodies()).toEqual(['안녕']);
  expect(server.connectionCount).toBe(1);
});

describe('the file of a voice message', () => {
  const audio = { uri: 'file:///cache/voice.m4a' };

  test('is deleted after its acknowledgement', async () => {
    await connect();

    enqueueMessage({ channelId: CHANNEL_ID, kind: 'voice', audio });
    await advanceTime();

    expect(getApiAdapters().localFiles.deleteFile.mock.calls).toEqual([[audio.uri]]);
  });

  test('is deleted at sign-out', async () => {
    enqueueMessage({ channelId: CHANNEL_ID, kind: 'voice', audio });

    await clearSession();

    expect(getApiAdapters().localFiles.deleteFile.mock.calls).toEqual([[audio.uri]]);
  });
});
