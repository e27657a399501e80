/**
 * Keeps files as blobs.
 *
 * @param {object} options
 * @param {[string, Blob][]} options.entries The stored files by path.
 * @param {(path: string, blob: Blob) => Promise<void>} options.save
 * @param {(path: string) => Promise<void>} options.remove
 * @param {(blob: Blob) => string} options.createUri Returns a new URI on each call.
 */
export function createFileSystem({ entries, save, remove, createUri }) {
  const blobsByUri = new Map();
  const urisByPath = new Map(
    entries.map(([path, blob]) => [path, writeTemporaryFile(blob).uri]),
  );

  function writeTemporaryFile(blob) {
    const uri = createUri(blob);
    blobsByUri.set(uri, blob);
    return { uri, mimeType: blob.type };
  }

  function readBlob(uri) {
    if (!blobsByUri.has(uri)) {
      throw new Error(`no file at ${uri}`);
    }
    return blobsByUri.get(uri);
  }

  async function writeFile(path, blob) {
    await save(path, blob);
    urisByPath.set(path, writeTemporaryFile(blob).uri);
  }

  async function moveFile(uri, path) {
    await writeFile(path, readBlob(uri));
    blobsByUri.delete(uri);
  }

  function listPaths(root) {
    const prefix = root.replace(/\/?$/, '/');
    return [...urisByPath.keys()].filter(
      path => path === root || path.startsWith(prefix),
    );
  }

  async function removeTree(root) {
    for (const path of listPaths(root)) {
      blobsByUri.delete(urisByPath.get(path));
      urisByPath.delete(path);
      await remove(path);
    }
  }

  return {
    getUri: path => urisByPath.get(path) ?? `file:///missing/${path}`,
    listPaths,
    moveFile,
    readBlob,
    removeTree,
    writeFile,
    writeTemporaryFile,
  };
}
