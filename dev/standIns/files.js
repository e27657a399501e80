async function encodeBase64(blob) {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

/** @returns {import('../../src/device/types').Files} */
export function createFiles(fileSystem, network) {
  return {
    getUri: fileSystem.getUri,
    exists: async path => fileSystem.listPaths(path).length > 0,
    save: fileSystem.moveFile,
    remove: fileSystem.removeTree,

    async download({ url, headers, path }) {
      const response = await network.fetch(new Request(url, { headers }));
      if (response.status === 200) {
        await fileSystem.writeFile(path, await response.blob());
      }
      return { statusCode: response.status };
    },

    getSize: async ({ uri }) => fileSystem.readBlob(uri).size,

    readDataUri: async ({ uri, mimeType }) =>
      `data:${mimeType};base64,${await encodeBase64(fileSystem.readBlob(uri))}`,

    createFormPart: async ({ uri, mimeType }, fileName) =>
      new File([fileSystem.readBlob(uri)], fileName, { type: mimeType }),
  };
}
