import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readFile,
  stat,
  unlink,
} from 'react-native-fs';

import { createCachePath, toAbsolutePath, toUri } from './filePaths';

const CONNECTION_TIMEOUT_MS = 15000;
const READ_TIMEOUT_MS = 30000;

// iOS moves the app's directory on each update, so it is resolved on each launch.
const resolvePath = path => `${DocumentDirectoryPath}/${path}`;

async function removeIfPresent(absolutePath) {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

/** Moves a file between absolute paths. `moveFile` alone fails on iOS if `destination` exists. */
export async function replaceFile(source, destination) {
  await mkdir(destination.slice(0, destination.lastIndexOf('/')));
  await removeIfPresent(destination);
  await moveFile(source, destination);
}

async function download({ url, headers, path }) {
  const partialPath = createCachePath('part');
  try {
    const { statusCode } = await downloadFile({
      fromUrl: url,
      toFile: partialPath,
      headers,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
    }).promise;
    if (statusCode === 200) {
      await replaceFile(partialPath, resolvePath(path));
    }
    return { statusCode };
  } finally {
    await removeIfPresent(partialPath);
  }
}

/** @type {import('./types').Files} */
export const files = {
  getUri: path => toUri(resolvePath(path)),
  exists: path => exists(resolvePath(path)),
  save: (uri, path) => replaceFile(toAbsolutePath(uri), resolvePath(path)),
  remove: path => removeIfPresent(resolvePath(path)),
  download,
  getSize: async ({ uri }) => (await stat(toAbsolutePath(uri))).size,
  readDataUri: async ({ uri, mimeType }) =>
    `data:${mimeType};base64,${await readFile(toAbsolutePath(uri), 'base64')}`,
  createFormPart: async ({ uri, mimeType }, fileName) => ({
    uri,
    name: fileName,
    type: mimeType,
  }),
};
