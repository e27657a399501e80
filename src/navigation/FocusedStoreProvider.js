import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Provider, useStore } from 'react-redux';

function createFocusedStore(store, navigation) {
  function subscribe(listener) {
    const subscriptions = [
      store.subscribe(() => navigation.isFocused() && listener()),
      navigation.addListener('focus', listener),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }
  return { ...store, subscribe };
}

/**
 * Runs the selectors of `children` only while their screen is focused, and again when it regains
 * focus. The navigator's `freezeOnBlur` would stop their renders, but not their selectors.
 */
export function FocusedStoreProvider({ children }) {
  const store = useStore();
  const navigation = useNavigation();
  const focusedStore = useMemo(
    () => createFocusedStore(store, navigation),
    [navigation, store],
  );
  return <Provider store={focusedStore}>{children}</Provider>;
}
