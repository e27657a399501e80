/** @returns {<T>(task: () => Promise<T>) => Promise<T>} Runs tasks one at a time, in call order. */
export function createMutex() {
  let lastTask = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
