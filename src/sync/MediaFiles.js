import { PURGE_DELETED_RECORDS, readDeletedRecords } from '../database/records';

const AUDIO_FORMAT = { extension: 'm4a', mimeType: 'audio/mp4' };
const IMAGE_FORMAT = { extension: 'jpg', mimeType: 'image/jpeg' };

/** The capture files and logo of one replica, under one directory. */
export class MediaFiles {
  downloads = new Map();

  /**
   * @param {object} options
   * @param {import('../device/types').Files} options.files
   * @param {import('../api/createApi').Api} options.api
   * @param {string} options.directory
   */
  constructor({ files, api, directory }) {
    Object.assign(this, { files, api, directory });
  }

  /** @returns {{path: string, mimeType: string}} */
  getCaptureFile({ id, estimateId, kind }) {
    const { extension, mimeType } =
      kind === 'voice' ? AUDIO_FORMAT : IMAGE_FORMAT;
    const path = `${this.directory}/${estimateId}/${id}.${extension}`;
    return { path, mimeType };
  }

  /** Moves the file at `uri` out of the system's cache. */
  async saveCaptureFile(capture, uri) {
    const file = this.getCaptureFile(capture);
    await this.files.save(uri, file.path);
    return file;
  }

  /**
   * @param {object} capture
   * @param {import('./changes').Change} [upload] Its queued upload. That of a copied capture
   *   refers to the original's file.
   * @returns {Promise<{path: string, mimeType: string} | null>} Null if it is not on this phone.
   */
  async findCaptureFile(capture, upload) {
    const file = upload?.fields ?? this.getCaptureFile(capture);
    return (await this.files.exists(file.path)) ? file : null;
  }

  /** @returns {Promise<string | null>} Null while the file is only on another phone. */
  async getCaptureUri(capture, upload) {
    const file = await this.findCaptureFile(capture, upload);
    if (file) {
      return this.files.getUri(file.path);
    }
    if (!capture.mediaPath) {
      return null;
    }
    return this.download(this.getCaptureFile(capture).path, path =>
      this.api.getMedia(capture.id, path),
    );
  }

  /** @param {string} logoPath Changes with every upload, so a saved file is never stale. */
  async getLogoUri(logoPath) {
    const path = `${this.directory}/logos/${logoPath.replace(/[^\w.-]/g, '_')}`;
    return (await this.files.exists(path))
      ? this.files.getUri(path)
      : this.download(path, this.api.getLogo);
  }

  /** Simultaneous requests for one `path` share a download. */
  async download(path, fetchFile) {
    if (!this.downloads.has(path)) {
      this.downloads.set(
        path,
        fetchFile(path).finally(() => this.downloads.delete(path)),
      );
    }
    await this.downloads.get(path);
    return this.files.getUri(path);
  }

  /**
   * Erases deleted records and their files, unless a change could still refer to them. Only safe
   * at start-up, before a form can be open on one of them.
   *
   * @param {import('./Replica').Replica} replica
   */
  purgeDeletedRecords(replica) {
    return replica.commit(async ({ changes }) => {
      if (changes.length > 0 || !replica.checkpoint.isFirstSyncDone) {
        return {};
      }
      const deletedRecords = await readDeletedRecords(replica.database);
      for (const { entity, record } of deletedRecords) {
        if (entity === 'estimate') {
          await this.files.remove(`${this.directory}/${record.id}`);
        } else if (entity === 'capture') {
          await this.files.remove(this.getCaptureFile(record).path);
        }
      }
      return deletedRecords.length > 0
        ? { statements: PURGE_DELETED_RECORDS }
        : {};
    });
  }
}
