import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getApiAdapters } from '../api/client';
import { uploadMedia, uploadPhoto } from '../api/media';
import { onSignOut } from '../stores/session';
import { deleteLocalFile } from '../utils/files';
import { createId } from '../utils/ids';
import { getBackoffDelay } from './backoff';
import { subscribeToEvent } from './events';

const EMPTY_OUTBOX = { userId: null, messages: [] };
const TRANSIENT_CODES = ['no_connection', 'rate_limited', 'server_error'];

/**
 * The unacknowledged messages of the account `userId`, oldest first. Each has the fields of a
 * stored message but `sequence`, with a local `photo` or `audio`, and an `errorCode` once it failed.
 */
export const outboxStore = createStore(
  persist(() => EMPTY_OUTBOX, {
    name: 'doran.outbox',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

onSignOut(() => {
  outboxStore.getState().messages.forEach(deleteMessageFile);
  outboxStore.setState(EMPTY_OUTBOX);
});

/** A recording and the picker's copy of a photo exist only for their message. */
function deleteMessageFile({ photo, audio }) {
  const uri = (photo ?? audio)?.uri;
  if (uri) deleteLocalFile(getApiAdapters().localFiles, uri);
}

function setMessages(getMessages) {
  outboxStore.setState(({ messages }) => ({ messages: getMessages(messages) }));
}

function updateMessage(id, changes) {
  setMessages((messages) =>
    messages.map((message) => (message.id === id ? { ...message, ...changes } : message)),
  );
}

/** Queues `{channelId, kind}` with its `body`, `photo` or `audio`. */
export function enqueueMessage(content) {
  const message = { id: createId(), body: '', ...content, sentAt: new Date().toISOString() };
  setMessages((messages) => [...messages, message]);
}

export function retryMessage(id) {
  updateMessage(id, { errorCode: undefined });
}

export function discardMessages(shouldDiscard) {
  outboxStore.getState().messages.filter(shouldDiscard).forEach(deleteMessageFile);
  setMessages((messages) => messages.filter((message) => !shouldDiscard(message)));
}

/** Uploads the file of `message` once, however often its frame is sent. */
async function getMediaUrl({ id, photo, audio, mediaUrl }) {
  if (mediaUrl || !(photo || audio)) return mediaUrl;
  const { url } = photo
    ? await uploadPhoto({ uri: photo.uri })
    : await uploadMedia({ uri: audio.uri, kind: 'audio' });
  updateMessage(id, { mediaUrl: url });
  return url;
}

/** Resolves to false when `message` must be sent again before any later one. */
async function attemptDelivery(message, sendMessage) {
  const { id, channelId, kind, body } = message;
  let mediaUrl;
  try {
    mediaUrl = await getMediaUrl(message);
    await sendMessage({ clientId: id, channelId, kind, body, mediaUrl });
    discardMessages((other) => other.id === id);
  } catch (error) {
    // A failed upload waits for the member's retry, so that it does not hold up their texts.
    const hasUploadFailed = kind !== 'text' && !mediaUrl;
    if (!hasUploadFailed && TRANSIENT_CODES.includes(error.code)) return false;
    // The server deletes an unattached upload after a day, so a retry uploads the file again.
    updateMessage(id, { errorCode: error.code ?? 'unknown', mediaUrl: undefined });
  }
  return true;
}

/**
 * Sends the outbox of `userId` through `sendMessage`, one message a chat at a time, which keeps
 * their order. Returns the function that stops it.
 */
export function startOutbox({ userId, sendMessage }) {
  const sendingChannelIds = new Set();
  const retryTimers = new Map();
  const failureCounts = new Map();
  let isStopped = false;

  function sendNextMessages() {
    const state = outboxStore.getState();
    if (isStopped || state.userId !== userId) return;
    for (const message of state.messages) {
      const isWaiting =
        sendingChannelIds.has(message.channelId) || retryTimers.has(message.channelId);
      if (!message.errorCode && !isWaiting) sendQueuedMessage(message);
    }
  }

  async function sendQueuedMessage(message) {
    const { channelId } = message;
    sendingChannelIds.add(channelId);
    const isSettled = await attemptDelivery(message, sendMessage);
    sendingChannelIds.delete(channelId);
    if (isSettled) failureCounts.delete(channelId);
    else if (!isStopped) scheduleRetry(channelId);
    sendNextMessages();
  }

  function scheduleRetry(channelId) {
    const failureCount = failureCounts.get(channelId) ?? 0;
    failureCounts.set(channelId, failureCount + 1);
    const timer = setTimeout(() => {
      retryTimers.delete(channelId);
      sendNextMessages();
    }, getBackoffDelay(failureCount));
    retryTimers.set(channelId, timer);
  }

  function clearRetryTimers() {
    retryTimers.forEach((timer) => clearTimeout(timer));
    retryTimers.clear();
  }

  const unsubscribers = [
    outboxStore.subscribe(sendNextMessages),
    subscribeToEvent('ready', () => {
      clearRetryTimers();
      sendNextMessages();
    }),
  ];
  outboxStore.persist.rehydrate().then(() => {
    if (isStopped || outboxStore.getState().userId === userId) return;
    outboxStore.setState({ ...EMPTY_OUTBOX, userId });
  });

  return () => {
    isStopped = true;
    clearRetryTimers();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
