import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { createSerialQueue } from './serialQueue';

// iOS keeps 64 pending notifications per app, and notifee keeps 50 on Android.
const MAX_REMINDER_COUNT = 50;
// notifee rejects a timestamp that has passed by the time that it is scheduled.
const MIN_LEAD_TIME_MS = 5000;
const CHANNEL = { id: 'follow-ups', name: 'Follow-ups' };
const ANDROID_OPTIONS = {
  channelId: CHANNEL.id,
  smallIcon: 'ic_notification',
  pressAction: { id: 'default' },
};

// Android accepts reminders before the permission is granted; iOS refuses them.
async function canSchedule() {
  if (Platform.OS === 'android') {
    return true;
  }
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function replaceReminders(reminders) {
  await notifee.cancelTriggerNotifications();
  if (!(await canSchedule())) {
    return;
  }
  await notifee.createChannel(CHANNEL);
  const upcoming = reminders
    .filter(({ timestamp }) => timestamp > Date.now() + MIN_LEAD_TIME_MS)
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_REMINDER_COUNT);
  for (const { id, title, body, data, timestamp } of upcoming) {
    await notifee.createTriggerNotification(
      { id, title, body, data, android: ANDROID_OPTIONS },
      { type: TriggerType.TIMESTAMP, timestamp },
    );
  }
}

/** @returns {import('./types').Notifications} */
export function createNotifications() {
  const enqueue = createSerialQueue();
  const listeners = new Set();
  let pendingTap = null;

  function reportTap(data) {
    pendingTap = listeners.size === 0 ? data : null;
    listeners.forEach(listener => listener(data));
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      reportTap(detail.notification.data);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the tap that launched the app as an event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(launch => launch && reportTap(launch.notification.data));
  }

  return {
    replaceScheduled: reminders => enqueue(() => replaceReminders(reminders)),

    subscribeToTaps(listener) {
      listeners.add(listener);
      if (pendingTap) {
        reportTap(pendingTap);
      }
      return () => listeners.delete(listener);
    },
  };
}
