import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

test('cancellation resolves null', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickImages({ limit: 3 })).toBeNull();
});

test('an error code rejects', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(imagePicker.takePhoto()).rejects.toThrow('camera_unavailable');
});

test('images past the limit are dropped', async () => {
  const assets = ['file:///1.jpg', 'file:///2.jpg'].map(uri => ({
    uri,
    type: 'image/jpeg',
  }));
  launchImageLibrary.mockResolvedValue({ assets });

  expect(await imagePicker.pickImages({ limit: 1 })).toEqual([
    { uri: 'file:///1.jpg', mimeType: 'image/jpeg' },
  ]);
});
