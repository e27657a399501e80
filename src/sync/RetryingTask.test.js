import { getBackoffDelay } from './backoff';
import { RetryingTask } from './RetryingTask';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [1, 500, 1000],
  [2, 1000, 2000],
  [3, 2000, 4000],
  [30, 30000, 60000],
])('failure %i waits from %i to %i ms', (failureCount, shortest, longest) => {
  expect(getBackoffDelay(failureCount, 0)).toBe(shortest);
  expect(getBackoffDelay(failureCount, 1)).toBe(longest);
});

test('a failed task runs again until it succeeds', async () => {
  const task = jest
    .fn()
    .mockRejectedValueOnce(new Error('first'))
    .mockRejectedValueOnce(new Error('second'));

  new RetryingTask(task).schedule(0);
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(3);
});

test('scheduling does not cut a backoff short', async () => {
  const task = jest.fn(async () => {
    retryingTask.schedule(0);
    throw new Error('unavailable');
  });
  const retryingTask = new RetryingTask(task);
  await retryingTask.run().catch(() => {});

  retryingTask.schedule(0);
  await jest.advanceTimersByTimeAsync(499);

  expect(task).toHaveBeenCalledTimes(1);
});

test('calls made before a run starts share it', async () => {
  const task = jest.fn();
  const retryingTask = new RetryingTask(task);

  await Promise.all([retryingTask.run(), retryingTask.run()]);

  expect(task).toHaveBeenCalledTimes(1);
});
