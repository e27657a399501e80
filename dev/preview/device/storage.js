import { createStore, del, entries, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import { createFileSystem } from '../../standIns/fileSystem';
import { createSqlite } from '../../standIns/sqlite';

const fileStore = createStore('files', 'files');
const databaseStore = createStore('databases', 'databases');

export async function loadFileSystem() {
  return createFileSystem({
    entries: await entries(fileStore),
    save: (path, blob) => set(path, blob, fileStore),
    remove: path => del(path, fileStore),
    createUri: blob => URL.createObjectURL(blob),
  });
}

export function createBrowserSqlite() {
  return createSqlite({
    async load(name) {
      const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
      return new Database(await get(name, databaseStore));
    },
    save: (name, database) => set(name, database.export(), databaseStore),
    remove: name => del(name, databaseStore),
  });
}
