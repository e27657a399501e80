const MAX_REMINDER_COUNT = 50;

/** @returns {import('../../src/device/types').Notifications} */
export function createNotifications(simulator) {
  return {
    async replaceScheduled(reminders) {
      const upcoming = reminders.filter(
        ({ timestamp }) => timestamp > Date.now(),
      );
      upcoming.sort((first, second) => first.timestamp - second.timestamp);
      simulator.updateState({
        reminders: upcoming.slice(0, MAX_REMINDER_COUNT),
      });
    },

    subscribeToTaps(listener) {
      function deliverTap(data) {
        if (data) {
          simulator.updateState({ pendingTap: null });
          listener(data);
        }
      }
      deliverTap(simulator.getState().pendingTap);
      return simulator.subscribeToField('pendingTap', deliverTap);
    },
  };
}
