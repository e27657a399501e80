import * as fs from 'react-native-fs';

import { files } from './files';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/app data',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));

const REQUEST = {
  url: 'https://example.com/media/1',
  headers: {},
  path: 'media/1.jpg',
};

beforeEach(() => jest.resetAllMocks());

test('a URI is percent-encoded', () => {
  expect(files.getUri('media/#1.jpg')).toBe(
    'file:///app%20data/media/%231.jpg',
  );
});

test('saving moves the decoded path into a new directory', async () => {
  await files.save('file:///cache/a%20b.jpg', 'media/1.jpg');

  expect(fs.mkdir).toHaveBeenCalledWith('/app data/media');
  expect(fs.moveFile).toHaveBeenCalledWith(
    '/cache/a b.jpg',
    '/app data/media/1.jpg',
  );
});

test('a file’s size is read from its decoded path', async () => {
  fs.stat.mockResolvedValue({ size: 2048 });

  expect(await files.getSize({ uri: 'file:///cache/a%20b.pdf' })).toBe(2048);
  expect(fs.stat).toHaveBeenCalledWith('/cache/a b.pdf');
});

test('a refused download writes no file', async () => {
  fs.downloadFile.mockReturnValue({
    promise: Promise.resolve({ statusCode: 404 }),
  });

  expect(await files.download(REQUEST)).toEqual({ statusCode: 404 });
  expect(fs.moveFile).not.toHaveBeenCalled();
});

test('an interrupted download removes its partial file', async () => {
  fs.exists.mockResolvedValue(true);
  fs.downloadFile.mockReturnValue({
    promise: Promise.reject(new Error('connection lost')),
  });

  await expect(files.download(REQUEST)).rejects.toThrow('connection lost');

  expect(fs.unlink.mock.calls).toEqual([
    [fs.downloadFile.mock.lastCall[0].toFile],
  ]);
});
