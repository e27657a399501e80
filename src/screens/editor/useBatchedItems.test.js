import { renderHook, waitFor } from '@testing-library/react-native';
import { useBatchedItems } from './useBatchedItems';

const items = Array.from({ length: 45 }, (_, index) => index);

test('starts with the first batch', () => {
  const { result } = renderHook(() => useBatchedItems(items));

  expect(result.current).toEqual(items.slice(0, 20));
});

test('ends with every item', async () => {
  const { result } = renderHook(() => useBatchedItems(items));

  await waitFor(() => expect(result.current).toEqual(items));
});
