import { CachesDirectoryPath } from 'react-native-fs';
import uuid from 'react-native-uuid';

// The app passes file URIs around, but the native libraries take and return absolute paths.
const FILE_SCHEME = 'file://';

export function toUri(absolutePath) {
  return (
    FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/')
  );
}

export function toAbsolutePath(uri) {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

export function createCachePath(extension) {
  return `${CachesDirectoryPath}/${uuid.v4()}.${extension}`;
}
