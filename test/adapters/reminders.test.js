import * as Notifications from 'expo-notifications';

import { reminders } from '../../src/adapters/reminders';

const mockScheduled = new Map();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockScheduled.values()],
  cancelScheduledNotificationAsync: async (identifier) => mockScheduled.delete(identifier),
  scheduleNotificationAsync: async (request) => mockScheduled.set(request.identifier, request),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const DATE = new Date('2030-01-15T19:00:00+09:00');
const buildReminder = (id) => ({ id, meetupId: id, title: '내일 만나요', body: '', date: DATE });
const listMeetupIds = () => [...mockScheduled.values()].map(({ content }) => content.data.meetupId);

beforeEach(() => mockScheduled.clear());

test('a reminder is scheduled for its date', async () => {
  await reminders.replaceAll([buildReminder('walk')]);

  expect([...mockScheduled.values()]).toMatchObject([{ trigger: { type: 'date', date: DATE } }]);
});

test('of overlapping replacements the last one stays', async () => {
  reminders.replaceAll([buildReminder('walk'), buildReminder('lunch')]);
  await reminders.replaceAll([buildReminder('guitar')]);

  expect(listMeetupIds()).toEqual(['guitar']);
});

test('other notifications are left scheduled', async () => {
  mockScheduled.set('other', { identifier: 'other' });

  await reminders.replaceAll([]);

  expect([...mockScheduled.keys()]).toEqual(['other']);
});

test('the reminder that launched the app is reported', async () => {
  await reminders.replaceAll([buildReminder('walk')]);
  const [request] = mockScheduled.values();
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const handler = jest.fn();

  reminders.onPress(handler);

  expect(handler.mock.calls).toEqual([['walk']]);
});
