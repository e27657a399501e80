import { screen, waitFor } from '@testing-library/react-native';
import { renderCapture } from '../../../dev/testKit/renderCapture';
import {
  findButton,
  pressButton,
  typeInto,
} from '../../../dev/testKit/userActions';

const NOTE = { kind: 'text', text: 'Dip by the sink' };

describe('notes', () => {
  test('saves a new note without its outer spaces', async () => {
    const phone = await renderCapture();

    await pressButton('Note');
    await typeInto('Note', ' Old tile ');
    await pressButton('Save note');

    await waitFor(() =>
      expect(phone.listRecords('capture')).toMatchObject([
        { text: 'Old tile' },
      ]),
    );
  });

  test('keeps an unsaved note after Back', async () => {
    await renderCapture();
    await pressButton('Note');
    await typeInto('Note', 'Old tile');
    await pressButton('Back');

    await pressButton('Note');

    expect(await screen.findByDisplayValue('Old tile')).toBeOnTheScreen();
  });

  test('edits a note', async () => {
    const phone = await renderCapture({ captures: [NOTE] });

    await pressButton(/Dip by the sink/);
    await typeInto('Note', 'Level');
    await pressButton('Save note');

    await waitFor(() =>
      expect(phone.listRecords('capture')).toMatchObject([{ text: 'Level' }]),
    );
  });

  test('removes a note after a confirmation', async () => {
    const phone = await renderCapture({ captures: [NOTE] });

    await pressButton(/Dip by the sink/);
    await pressButton('Remove note');
    await pressButton('Remove');

    await waitFor(() => expect(phone.listRecords('capture')).toEqual([]));
  });
});

describe('permissions', () => {
  test.each([
    ['microphone', ['Voice'], /record voice notes/],
    ['camera', ['Photos', 'Take photos'], /take photos/],
    ['camera', ['Document'], /scan documents/],
    ['camera', ['Scan room'], /scan rooms/],
    ['photos', ['Photos', 'Choose from library'], /from your library/],
  ])(
    'explains a denied %s permission for %s',
    async (permission, buttonNames, expectedMessage) => {
      await renderCapture({
        prepare: ({ controls }) => controls.setPermission(permission, 'denied'),
      });

      for (const name of buttonNames) {
        await pressButton(name);
      }

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
      expect(await findButton('Open settings')).toBeOnTheScreen();
    },
  );

  test('drops the message when the user returns with the permission granted', async () => {
    const { controls } = await renderCapture();
    controls.setPermission('microphone', 'denied');
    await pressButton('Voice');
    await pressButton('Open settings');

    controls.setForeground(false);
    controls.setPermission('microphone', 'granted');
    controls.setForeground(true);

    await waitFor(() => expect(screen.queryByText(/access is off/)).toBeNull());
  });
});

test('offers Measure but no room scan without a depth sensor', async () => {
  await renderCapture({
    prepare: ({ controls }) => controls.setDepthSensor(false),
  });

  expect(await findButton('Measure')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Scan room' })).toBeNull();
});

test('shows the captures of a sent estimate without any way to change them', async () => {
  await renderCapture({ status: 'sent', captures: [NOTE] });
  expect(screen.queryByRole('button', { name: /Voice|Generate/ })).toBeNull();

  await pressButton(/Dip by the sink/);

  await screen.findByRole('heading', { name: 'Note' });
  expect(screen.queryByRole('button', { name: /Save|Remove/ })).toBeNull();
});
