import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const HOUR_MS = 3600000;
const DATA = { estimateId: 'estimate-1' };

function createReminder(hoursFromNow) {
  const timestamp = Date.now() + hoursFromNow * HOUR_MS;
  return {
    id: `in-${hoursFromNow}`,
    title: 'Follow up',
    body: 'Dana',
    data: DATA,
    timestamp,
  };
}

const listScheduledIds = () =>
  notifee.createTriggerNotification.mock.calls.map(([{ id }]) => id);

const pressNotification = register =>
  register.mock.lastCall[0]({
    type: EventType.PRESS,
    detail: { notification: { data: DATA } },
  });

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
});

test('an overdue reminder is not scheduled', async () => {
  await createNotifications().replaceScheduled([
    createReminder(-1),
    createReminder(2),
  ]);

  expect(listScheduledIds()).toEqual(['in-2']);
});

test('only the earliest 50 reminders are scheduled', async () => {
  const reminders = Array.from({ length: 60 }, (_, index) =>
    createReminder(60 - index),
  );

  await createNotifications().replaceScheduled(reminders);

  expect(listScheduledIds()).toEqual(
    Array.from({ length: 50 }, (_, index) => `in-${index + 1}`),
  );
});

test('a tap before any subscription reaches the first subscriber only', async () => {
  const notifications = createNotifications();
  await pressNotification(notifee.onBackgroundEvent);
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];

  notifications.subscribeToTaps(firstListener);
  notifications.subscribeToTaps(secondListener);

  expect(firstListener.mock.calls).toEqual([[DATA]]);
  expect(secondListener).not.toHaveBeenCalled();
});

test('the tap that launched the app on Android is reported', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue({
    notification: { data: DATA },
  });
  const notifications = createNotifications();
  platform.restore();

  expect(await new Promise(notifications.subscribeToTaps)).toEqual(DATA);
});
