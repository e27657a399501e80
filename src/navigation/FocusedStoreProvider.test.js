import { NavigationContext } from '@react-navigation/native';
import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { Provider, useSelector } from 'react-redux';
import { FocusedStoreProvider } from './FocusedStoreProvider';

function renderCounter({ isFocused }) {
  const store = configureStore({
    reducer: {
      count: (count = 0, { type }) => (type === 'add' ? count + 1 : count),
    },
  });
  const navigation = {
    isFocused: () => isFocused,
    addListener: jest.fn(() => () => {}),
  };
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <NavigationContext value={navigation}>
        <FocusedStoreProvider>{children}</FocusedStoreProvider>
      </NavigationContext>
    </Provider>
  );
  const { result } = renderHook(() => useSelector(({ count }) => count), {
    wrapper,
  });
  const [[, emitFocus]] = navigation.addListener.mock.calls;
  act(() => store.dispatch({ type: 'add' }));
  return { result, emitFocus };
}

test('a focused screen follows the store', () => {
  expect(renderCounter({ isFocused: true }).result.current).toBe(1);
});

test('a covered screen ignores the store', () => {
  expect(renderCounter({ isFocused: false }).result.current).toBe(0);
});

test('a covered screen catches up when it regains focus', () => {
  const { result, emitFocus } = renderCounter({ isFocused: false });

  act(emitFocus);

  expect(result.current).toBe(1);
});
