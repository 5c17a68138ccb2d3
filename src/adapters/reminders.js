import * as Notifications from 'expo-notifications';

import { i18n } from '../i18n';

const CHANNEL_ID = 'meetup-reminders';
const ID_PREFIX = 'meetup-reminder:';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Does nothing on iOS. Android 13 shows its permission prompt only once a channel exists. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('meetups:reminder.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function replaceScheduled(newReminders) {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(ID_PREFIX))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (newReminders.length > 0) await createChannel();
  for (const { id, meetupId, title, body, date } of newReminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: ID_PREFIX + id,
      content: { title, body, sound: true, data: { meetupId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  }
}

let lastReplacement = Promise.resolve();

/** Local notifications for meetups; no push service is involved. */
export const reminders = {
  async hasPermission() {
    return (await Notifications.getPermissionsAsync()).granted;
  },

  /** Prompts unless the member has answered for good; resolves to whether it is granted. */
  async requestPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  /** Makes `newReminders` (`{id, meetupId, title, body, date}`) the only ones. Calls run in order. */
  replaceAll(newReminders) {
    lastReplacement = lastReplacement
      .then(() => replaceScheduled(newReminders))
      .catch((error) => console.warn('Scheduling meetup reminders failed.', error));
    return lastReplacement;
  },

  /** Calls `handler(meetupId)` for each tapped reminder, also the one that launched the app. */
  onPress(handler) {
    function handleResponse(response) {
      const request = response?.notification.request;
      if (!request?.identifier.startsWith(ID_PREFIX)) return;
      Notifications.clearLastNotificationResponse();
      handler(request.content.data.meetupId);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
