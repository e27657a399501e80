import { CodedError } from '../api/CodedError';
import { isPushable } from './changes';
import { LiveUpdates } from './LiveUpdates';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { RetryingTask } from './RetryingTask';
import { listReadyUploads, uploadFiles } from './uploads';

/** Edits made within this time share a push. */
const PUSH_DELAY_MS = 300;
/** Covers a WebSocket that is blocked, or dead without having closed. */
const POLL_INTERVAL_MS = 60_000;

/**
 * @typedef {object} SyncStatus
 * @property {string | null} [errorCode] Why the last push or pull failed.
 * @property {number} [progress] Of a pull with several pages, from 0 to 1.
 * @property {boolean} [isFirstSyncDone]
 */

/** Decides when a replica pushes, pulls and uploads. A slow upload never delays a push or pull. */
export class SyncEngine {
  isOnline = false;
  isForeground = true;
  isMembershipVerified = false;
  pollTimer = null;
  recordTask = new RetryingTask(() => this.synchronizeRecords());
  uploadTask = new RetryingTask(() => this.synchronizeFiles());

  /**
   * @param {object} options
   * @param {import('./Replica').Replica} options.replica
   * @param {import('../api/createApi').Api} options.api
   * @param {() => Promise<void>} options.verifyMembership Rejects if the user is now in another
   *   business, whose records a pull would otherwise mix into this replica.
   * @param {(status: SyncStatus) => void} options.onStatus
   */
  constructor({ replica, api, verifyMembership, onStatus }) {
    Object.assign(this, { replica, api, verifyMembership, onStatus });
    this.liveUpdates = new LiveUpdates({
      api,
      onCursor: cursor => {
        if (cursor !== replica.checkpoint.cursor) {
          this.recordTask.run();
        }
      },
      onDisconnect: () => {
        this.isMembershipVerified = false;
        this.recordTask.schedule(0);
      },
    });
  }

  /** Starts or pauses syncing. Moving to the background pushes once more. */
  setConditions({ isOnline, isForeground }) {
    if (this.recordTask.isStopped) {
      return;
    }
    Object.assign(this, { isOnline, isForeground });
    this.disconnect();
    if (isOnline && isForeground) {
      this.liveUpdates.connect();
      this.pollTimer = setInterval(
        () => this.recordTask.schedule(0),
        POLL_INTERVAL_MS,
      );
    }
    if (isOnline) {
      this.recordTask.run();
      this.uploadTask.run();
    }
  }

  /** Schedules whatever the queue is waiting for. Called after each change to it. */
  scheduleWork() {
    if (!this.isOnline) {
      return;
    }
    const { view } = this.replica;
    if (view.changes.some(c => isPushable(c) && c.state === 'queued')) {
      this.recordTask.schedule(PUSH_DELAY_MS);
    }
    const isIdle = ({ changeId }) => !view.activeChangeIds.has(changeId);
    if (listReadyUploads(view).some(isIdle)) {
      this.uploadTask.schedule(0);
    }
  }

  /** Pushes and pulls now. */
  async synchronize() {
    this.assertOnline();
    await this.recordTask.run();
    this.assertOnline();
  }

  /** Attempts every ready upload now. */
  upload() {
    return this.uploadTask.run();
  }

  /** Resolves once no push, pull or upload is in progress. */
  async stop() {
    this.isOnline = false;
    this.disconnect();
    await Promise.all([this.recordTask.stop(), this.uploadTask.stop()]);
  }

  assertOnline() {
    if (!this.isOnline) {
      throw new CodedError('offline', 'the phone has no connection');
    }
  }

  disconnect() {
    this.isMembershipVerified = false;
    this.liveUpdates.disconnect();
    clearInterval(this.pollTimer);
  }

  async synchronizeRecords() {
    if (!this.isOnline) {
      return;
    }
    const { replica, api, onStatus } = this;
    try {
      if (!this.isMembershipVerified) {
        await this.verifyMembership();
        this.isMembershipVerified = true;
      }
      this.assertOnline();
      await pushChanges(replica, api);
      await this.pullRecords();
      onStatus({ errorCode: null, isFirstSyncDone: true });
    } catch (error) {
      this.isMembershipVerified = false;
      onStatus({ errorCode: error.code ?? 'internal_error' });
      throw error;
    }
  }

  async pullRecords() {
    this.assertOnline();
    await pullChanges(this.replica, this.api, progress => {
      this.onStatus({ progress, errorCode: null });
      this.assertOnline();
    });
  }

  async synchronizeFiles() {
    if (listReadyUploads(this.replica.view).length > 0) {
      await uploadFiles(this.replica, this.api, () => this.isOnline);
      this.recordTask.schedule(0);
    }
  }
}
