/** Creates the functions with which a test or the dev panel operates the simulated phone. */
export function createControls(simulator) {
  const { getState, updateState } = simulator;
  return {
    getState,
    subscribe: simulator.subscribe,
    setOnline: isOnline => updateState({ isOnline }),
    setForeground: isForeground => updateState({ isForeground }),
    setDepthSensor: hasDepthSensor => updateState({ hasDepthSensor }),
    setMicrophoneUse: usesMicrophone => updateState({ usesMicrophone }),
    setFontScale: fontScale => updateState({ fontScale }),

    /** Takes a name and `granted`, `denied` or `undetermined`, which a request turns into `granted`. */
    setPermission: simulator.setPermission,

    /** Sets the result of later room scans. `null` makes the user cancel them. */
    setRoomGeometry: roomGeometry => updateState({ roomGeometry }),

    /** Simulates an incoming phone call. */
    interruptRecording: () => simulator.interruptions.emit(),

    getReminders: () => getState().reminders,

    tapReminder(id) {
      const reminder = getState().reminders.find(other => other.id === id);
      if (!reminder) {
        throw new Error(`no scheduled reminder has id ${id}`);
      }
      updateState({ pendingTap: reminder.data });
    },

    /**
     * Returns the arguments of each call of one device function, oldest first.
     *
     * @param {'callPhone' | 'composeSms' | 'composeEmail' | 'openMap' | 'openBrowser' |
     *   'openSettings' | 'shareText' | 'shareFile' | 'copyText' | 'requestPermission'} type
     */
    getActivity: type =>
      getState().activity.filter(entry => entry.type === type),
  };
}
