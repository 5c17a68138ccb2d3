import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { api } from '../api/client';
import { subscribeToEvent } from '../realtime/events';
import { onSignOut } from '../stores/session';

/**
 * @import { Notice } from '../api/schema'
 * @typedef {object} PushGateway
 * @property {(token: string) => Promise<void>} register Ties `token` to the signed-in account.
 * @property {(handler: (notice: Notice) => void) => () => void} onNotice Returns its unsubscriber.
 */

const DELIVERED_UNTIL_KEY = 'doran.noticesDeliveredUntil';

onSignOut(() => AsyncStorage.removeItem(DELIVERED_UNTIL_KEY));

/** The server stores no notice for a message: the chat's unread count is its record. */
function convertToNotice({ id, sender, channelId, sentAt }) {
  return { id, kind: 'message', actor: sender, subjectId: channelId, createdAt: sentAt };
}

/** Notices older than the first start on this device are in the list, but are not announced. */
async function readDeliveredUntil() {
  const storedTime = await AsyncStorage.getItem(DELIVERED_UNTIL_KEY);
  if (storedTime) return Number(storedTime);
  const time = Date.now();
  await AsyncStorage.setItem(DELIVERED_UNTIL_KEY, String(time));
  return time;
}

function onNotice(handler) {
  const deliveredIds = new Set();
  const startTime = readDeliveredUntil();
  let newestTime = 0;
  let isSubscribed = true;

  function deliverStoredNotice(notice) {
    if (!isSubscribed || deliveredIds.has(notice.id)) return;
    deliveredIds.add(notice.id);
    // A missed notice can be older than one that the socket has delivered.
    newestTime = Math.max(newestTime, Date.parse(notice.createdAt));
    AsyncStorage.setItem(DELIVERED_UNTIL_KEY, String(newestTime));
    handler(notice);
  }

  async function deliverMissedNotices() {
    // After a failure, the next connection or foreground fetches them again.
    const page = await api.get('/notices').catch(() => null);
    const deliveredUntil = await startTime;
    const isMissed = ({ isRead, createdAt }) => !isRead && Date.parse(createdAt) > deliveredUntil;
    page?.results.filter(isMissed).reverse().forEach(deliverStoredNotice);
  }

  const unsubscribers = [
    subscribeToEvent('notice.new', deliverStoredNotice),
    subscribeToEvent('message.new', (message) => {
      if (message.shouldNotify) handler(convertToNotice(message));
    }),
    subscribeToEvent('ready', deliverMissedNotices),
    focusManager.subscribe((isFocused) => isFocused && deliverMissedNotices()),
  ];
  return () => {
    isSubscribed = false;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

/**
 * Delivers over the socket, without a vendor, so a closed app receives nothing until it is opened.
 * @type {PushGateway}
 */
export const pushGateway = {
  register: (token) => api.post('/devices', { token, platform: Platform.OS }),
  onNotice,
};
