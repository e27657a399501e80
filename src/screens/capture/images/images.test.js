import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderCapture } from '../../../../dev/testKit/renderCapture';
import { findButton, pressButton } from '../../../../dev/testKit/userActions';

const createPhotos = count => Array(count).fill({ kind: 'photo' });

async function pickFromLibrary() {
  await pressButton('Photos');
  await pressButton('Choose from library');
}

async function openCamera() {
  await pressButton('Photos');
  await pressButton('Take photos');
}

async function takePhoto() {
  await waitFor(async () =>
    expect(await findButton('Take photo')).toBeEnabled(),
  );
  await pressButton('Take photo');
}

test('takes and uploads several photos without leaving the camera', async () => {
  const { server } = await renderCapture();
  await openCamera();

  await takePhoto();
  await takePhoto();

  expect(await screen.findByText('2 of 30 photos')).toBeOnTheScreen();
  await waitFor(() => expect(server.files.size).toBe(2));
});

test('disables the shutter at the thirtieth photo', async () => {
  await renderCapture({ captures: createPhotos(29) });
  await openCamera();

  await takePhoto();

  expect(await screen.findByText(/holds 30 photos/)).toBeOnTheScreen();
  expect(await findButton('Take photo')).toBeDisabled();
});

test('says how many library photos did not fit', async () => {
  const { device } = await renderCapture({ captures: createPhotos(29) });
  const files = [
    await device.imagePicker.takePhoto(),
    await device.imagePicker.takePhoto(),
  ];
  jest.spyOn(device.imagePicker, 'pickImages').mockResolvedValue(files);

  await pickFromLibrary();

  expect(
    await screen.findByText(/1 photo not added.*holds 30 photos/),
  ).toBeOnTheScreen();
  expect(device.imagePicker.pickImages).toHaveBeenCalledWith({ limit: 1 });
});

test('Generate waits until the picked photos are added', async () => {
  const { device } = await renderCapture({ captures: createPhotos(1) });
  jest.spyOn(device.images, 'resize').mockReturnValue(new Promise(() => {}));

  await pickFromLibrary();

  expect(await screen.findByText('Adding photo 1 of 1')).toBeOnTheScreen();
  expect(await findButton('Generate estimate')).toBeDisabled();
});

test('keeps the other photos when one is unreadable', async () => {
  const { device } = await renderCapture();
  const files = [
    await device.imagePicker.takePhoto(),
    await device.imagePicker.takePhoto(),
  ];
  jest.spyOn(device.imagePicker, 'pickImages').mockResolvedValue(files);
  jest
    .spyOn(device.images, 'resize')
    .mockRejectedValueOnce(new Error('undecodable image'));

  await pickFromLibrary();

  expect(
    await screen.findByText(/1 photo not added.*couldn’t be read/),
  ).toBeOnTheScreen();
  expect(await findButton('Open photo 1')).toBeOnTheScreen();
});

test('allows other captures while photos are being added', async () => {
  const { device } = await renderCapture();
  jest.spyOn(device.images, 'resize').mockReturnValue(new Promise(() => {}));
  await pickFromLibrary();
  await screen.findByText('Adding photo 1 of 1');

  await pressButton('Note');

  expect(await findButton('Save note')).toBeOnTheScreen();
});

test('adds a scanned page as a document', async () => {
  const phone = await renderCapture();

  await pressButton('Document');

  await waitFor(() =>
    expect(phone.listRecords('capture')).toMatchObject([
      { kind: 'document', uploadState: 'done' },
    ]),
  );
});

test('uploads a refused photo on Retry', async () => {
  const { server } = await renderCapture();
  server.refuseNext('uploadMedia', 422, 'unsupported_file_type');
  await pickFromLibrary();

  await pressButton('Retry upload');

  expect(await screen.findByLabelText('Uploaded')).toBeOnTheScreen();
});

test('hides only the viewed photo from the proposal', async () => {
  const phone = await renderCapture({ captures: createPhotos(2) });
  await pressButton('Open photo 1');
  await pressButton('Next');

  fireEvent(
    await screen.findByLabelText('Show on proposal'),
    'valueChange',
    false,
  );

  await waitFor(() =>
    expect(
      phone.listRecords('capture').filter(photo => photo.showOnProposal),
    ).toHaveLength(1),
  );
  expect(screen.getByText('Only your team sees this photo')).toBeOnTheScreen();
});

test('shows a neighbor after removing the viewed photo', async () => {
  await renderCapture({ captures: createPhotos(3) });
  await pressButton('Open photo 3');

  await pressButton('Remove photo');
  await pressButton('Remove');

  expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
});
