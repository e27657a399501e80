import { weakMapMemoize } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { createReminder } from '../../domain/followUps';
import { useDevice } from '../../store/deviceContext';
import { selectFollowUps } from '../../store/home';
import { selectSessionStatus } from '../../store/session';

const serializeReminders = weakMapMemoize(followUps =>
  JSON.stringify(followUps.map(createReminder)),
);

// Serialized, so that only a change to a reminder reschedules. Null while they are not known yet.
function selectRemindersJson(state) {
  const status = selectSessionStatus(state);
  if (status === 'signedOut' || status === 'needsBusiness') {
    return '[]';
  }
  const followUps = status === 'ready' && selectFollowUps(state);
  return followUps ? serializeReminders(followUps) : null;
}

/** Keeps the phone's scheduled notifications equal to the follow-ups in the store. */
export function useReminderSchedule() {
  const { lifecycle, notifications } = useDevice();
  const remindersJson = useSelector(selectRemindersJson);

  useEffect(() => {
    if (remindersJson === null) {
      return undefined;
    }
    function scheduleReminders() {
      notifications.replaceScheduled(JSON.parse(remindersJson)).catch(error => {
        console.warn(
          'replaceScheduled failed; retrying on the next lifecycle event',
          error,
        );
      });
    }
    scheduleReminders();
    // Scheduling has no effect without the permission, which may have been granted since.
    return lifecycle.subscribe(scheduleReminders);
  }, [lifecycle, notifications, remindersJson]);
}
