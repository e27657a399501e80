import { AppState } from 'react-native';

// iOS is `inactive` under a system prompt or the control center, with the app still on screen.
const isForegroundState = state => state !== 'background';

/** @type {import('./types').Lifecycle} */
export const lifecycle = {
  subscribe(listener) {
    let isForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', state => {
      if (isForegroundState(state) !== isForeground) {
        isForeground = !isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
