import { createTestDevice } from './createTestDevice';

async function openNotes(device) {
  const database = await device.sqlite.openDatabase('notes');
  await database.executeBatch([
    { sql: 'CREATE TABLE IF NOT EXISTS notes (id TEXT PRIMARY KEY)' },
  ]);
  return database;
}

const INSERT_NOTE = { sql: 'INSERT INTO notes VALUES (?)', params: ['a'] };

test('a failed batch commits nothing', async () => {
  const database = await openNotes(createTestDevice().device);

  await expect(
    database.executeBatch([INSERT_NOTE, INSERT_NOTE]),
  ).rejects.toThrow('UNIQUE');

  expect(await database.query('SELECT id FROM notes')).toEqual([]);
});

test('a reopened database has its rows', async () => {
  const { device } = createTestDevice();
  const database = await openNotes(device);
  await database.executeBatch([INSERT_NOTE]);
  await database.close();

  const reopened = await openNotes(device);

  expect(await reopened.query('SELECT id FROM notes')).toEqual([{ id: 'a' }]);
});

test('airplane mode closes an open socket', () => {
  const { device, controls } = createTestDevice();
  const onClose = jest.fn();
  device.network.openSocket('ws://localhost/ws', { onClose });

  controls.setOnline(false);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a saved photo can be sent as a multipart file', async () => {
  const { files, imagePicker } = createTestDevice().device;
  const photo = await imagePicker.takePhoto();
  await files.save(photo.uri, 'media/a.jpg');
  const body = new FormData();
  const file = { uri: files.getUri('media/a.jpg'), mimeType: 'image/jpeg' };

  body.append('file', await files.createFormPart(file, 'a.jpg'));

  expect(await body.get('file').text()).toBe('photo');
});
