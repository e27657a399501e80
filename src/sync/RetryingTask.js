import { getBackoffDelay } from './backoff';

/** Runs an asynchronous task one run at a time, and again with backoff after a failure. */
export class RetryingTask {
  failureCount = 0;
  lastRun = Promise.resolve();
  nextRun = null;
  timer = null;
  isRunning = false;
  isStopped = false;
  /** The delay of a run that was scheduled during the current one. */
  deferredDelayMs = null;

  /** @param {() => Promise<void>} task */
  constructor(task) {
    this.task = task;
  }

  /** @returns {Promise<void>} The outcome of a run that starts after this call. */
  run() {
    this.cancelTimer();
    if (!this.nextRun) {
      this.nextRun = this.lastRun.then(() => this.execute());
      this.lastRun = this.nextRun.catch(() => {});
    }
    return this.nextRun;
  }

  /** Runs the task after `delayMs`, unless a run or a retry is already due. */
  schedule(delayMs) {
    if (this.isRunning) {
      this.deferredDelayMs ??= delayMs;
    } else if (this.timer === null && !this.nextRun && !this.isStopped) {
      this.timer = setTimeout(() => this.run(), delayMs);
    }
  }

  /** Resolves once no run is in progress. */
  stop() {
    this.isStopped = true;
    this.cancelTimer();
    return this.lastRun;
  }

  async execute() {
    this.nextRun = null;
    this.isRunning = true;
    this.deferredDelayMs = null;
    try {
      await this.task();
      this.failureCount = 0;
    } catch (error) {
      this.failureCount += 1;
      this.deferredDelayMs = getBackoffDelay(this.failureCount);
      throw error;
    } finally {
      this.isRunning = false;
      if (this.deferredDelayMs !== null) {
        this.schedule(this.deferredDelayMs);
      }
    }
  }

  cancelTimer() {
    clearTimeout(this.timer);
    this.timer = null;
  }
}
