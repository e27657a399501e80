import { createMutex } from '../sync/createMutex';

/** Unsaved form values by key: read from memory, and written through to storage. */
export class FormDrafts {
  runExclusive = createMutex();
  isWritePending = false;

  /**
   * @param {Record<string, any>} drafts
   * @param {(drafts: Record<string, any>) => Promise<void>} writeDrafts
   */
  constructor(drafts, writeDrafts) {
    this.drafts = drafts;
    this.writeDrafts = writeDrafts;
  }

  get(key) {
    return this.drafts[key];
  }

  /** An undefined `value` removes the draft. Keystrokes during a write share the next one. */
  set(key, value) {
    if (value === this.drafts[key]) {
      return this.flush();
    }
    this.drafts = { ...this.drafts, [key]: value };
    return this.scheduleWrite();
  }

  clear() {
    this.drafts = {};
    return this.scheduleWrite();
  }

  /** Resolves once every draft has been written. */
  flush() {
    return this.runExclusive(async () => {});
  }

  scheduleWrite() {
    if (!this.isWritePending) {
      this.isWritePending = true;
      // A failed write keeps the draft in memory, and the next keystroke writes it again.
      this.runExclusive(() => {
        this.isWritePending = false;
        return this.writeDrafts(this.drafts);
      });
    }
    return this.flush();
  }
}
