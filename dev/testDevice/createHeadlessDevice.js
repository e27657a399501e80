import initSqlJs from 'sql.js';

import { createControls } from '../standIns/controls';
import { createStandIns } from '../standIns/createStandIns';
import { createFileSystem } from '../standIns/fileSystem';
import { createRecorder } from '../standIns/recorder';
import { createSimulator } from '../standIns/simulator';
import { createSqlite } from '../standIns/sqlite';

const skipPersistence = async () => {};

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: key => values.get(key) ?? null,
    setItem(key, value) {
      values.set(key, value);
    },
    removeItem(key) {
      values.delete(key);
    },
  };
}

function createMemoryFileSystem() {
  let fileCount = 0;
  return createFileSystem({
    entries: [],
    save: skipPersistence,
    remove: skipPersistence,
    createUri: () => `file:///test/${++fileCount}`,
  });
}

function createMemorySqlite() {
  const databases = new Map();
  return createSqlite({
    async load(name) {
      const { Database } = await initSqlJs();
      if (!databases.has(name)) {
        databases.set(name, new Database());
      }
      return databases.get(name);
    },
    save: skipPersistence,
    async remove(name) {
      databases.delete(name);
    },
  });
}

function createSilentPlayer() {
  let onEnd = null;
  async function stop() {
    const listener = onEnd;
    onEnd = null;
    listener?.();
  }
  return {
    async play(uri, options) {
      await stop();
      onEnd = options.onEnd;
    },
    pause: async () => {},
    resume: async () => {},
    stop,
  };
}

/**
 * Creates a phone in memory, with real SQLite and no components, so plain Node can load it.
 * Passing the same `device` to a second store or
 * `<App>` simulates a restart. For a cancellation or a fault, spy on the function concerned:
 * `jest.spyOn(device.imagePicker, 'pickImages').mockResolvedValue(null)`.
 *
 * @param {object} [transport] The server side of `device.network`; unreachable by default.
 * @param {typeof fetch} [transport.fetch]
 * @param {import('../../src/device/types').Network['openSocket']} [transport.openSocket]
 * @returns {{device: import('../../src/device/types').Device,
 *   controls: ReturnType<typeof createControls>}}
 */
export function createHeadlessDevice({
  fetch = () => Promise.reject(new TypeError('Network request failed')),
  openSocket = () => ({ close() {} }),
} = {}) {
  const textStorage = createMemoryStorage();
  const simulator = createSimulator(textStorage);
  const fileSystem = createMemoryFileSystem();
  const writeFile = async (content, type, name = 'file') =>
    fileSystem.writeTemporaryFile(new File([content], name, { type }));
  const takePhoto = () => writeFile('photo', 'image/jpeg');

  const device = {
    ...createStandIns({
      simulator,
      textStorage,
      fileSystem,
      transport: { fetch, openSocket },
    }),
    sqlite: createMemorySqlite(),
    images: {
      resize: async (uri, { maxSize, mimeType = 'image/jpeg' }) => ({
        ...(await writeFile(fileSystem.readBlob(uri), mimeType)),
        width: maxSize,
        height: Math.round(maxSize * 0.75),
      }),
    },
    imagePicker: { pickImages: async () => [await takePhoto()], takePhoto },
    documentScanner: { scanPages: async () => [await takePhoto()] },
    recorder: createRecorder(simulator, async () => ({
      getLevel: () => 0.5,
      finish: () => writeFile('audio', 'audio/mp4'),
    })),
    player: createSilentPlayer(),
    pdf: {
      render: ({ html, fileName }) =>
        writeFile(`%PDF-1.4\n${html}`, 'application/pdf', `${fileName}.pdf`),
    },
  };
  return { device, controls: createControls(simulator) };
}
