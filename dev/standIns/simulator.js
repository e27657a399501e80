import { createEmitter } from './emitter';
import { SAMPLE_ROOM } from './sampleRooms';

const STORAGE_KEY = 'simulator';

const INITIAL_STATE = {
  isOnline: true,
  isForeground: true,
  hasDepthSensor: true,
  usesMicrophone: false,
  fontScale: 1,
  permissions: {
    camera: 'undetermined',
    microphone: 'undetermined',
    photos: 'undetermined',
    notifications: 'undetermined',
  },
  roomGeometry: SAMPLE_ROOM,
  reminders: [],
  pendingTap: null,
  activity: [],
};

/**
 * Holds the state of the simulated phone, which the stand-ins read and the controls change.
 * It is kept in `textStorage`, so it survives a restart of the app.
 *
 * @param {Pick<Storage, 'getItem' | 'setItem'>} textStorage
 */
export function createSimulator(textStorage) {
  const changes = createEmitter();
  let state = {
    ...INITIAL_STATE,
    ...JSON.parse(textStorage.getItem(STORAGE_KEY)),
    isForeground: true,
  };

  function updateState(fields) {
    state = { ...state, ...fields };
    textStorage.setItem(STORAGE_KEY, JSON.stringify(state));
    changes.emit(state);
  }

  function subscribeToField(name, listener) {
    let previousValue = state[name];
    return changes.subscribe(() => {
      if (state[name] !== previousValue) {
        previousValue = state[name];
        listener(previousValue);
      }
    });
  }

  return {
    getState: () => state,
    updateState,
    subscribe: changes.subscribe,
    subscribeToField,
    interruptions: createEmitter(),
    setPermission: (name, status) =>
      updateState({ permissions: { ...state.permissions, [name]: status } }),
    recordActivity: (type, details) =>
      updateState({ activity: [...state.activity, { type, ...details }] }),
  };
}
