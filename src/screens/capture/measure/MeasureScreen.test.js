import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { SAMPLE_L_SHAPED_ROOM } from '../../../../dev/standIns/sampleRooms';
import { renderCapture } from '../../../../dev/testKit/renderCapture';
import { pressButton, typeInto } from '../../../../dev/testKit/userActions';

async function chooseOption(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function fillRoom(name, length, width) {
  await chooseOption(name);
  await typeInto('Length', length);
  await typeInto('Width', width);
}

async function renderSecondRoomForm() {
  await renderCapture();
  await pressButton('Measure');
  await fillRoom('Kitchen', '12', '10');
  await pressButton('Save and add next room');
  await screen.findByLabelText('Floor total, 1 room, 120 sq ft');
}

describe('a typed room', () => {
  test('echoes a length in feet and inches', async () => {
    await renderCapture();
    await pressButton('Measure');

    await typeInto('Length', '150"');

    expect(await screen.findByText('= 12′ 6″')).toBeOnTheScreen();
  });

  test('names the cause of an unclear length', async () => {
    await renderCapture();
    await pressButton('Measure');

    await fillRoom('Hall', '1,25', '4');
    await pressButton('Save');

    expect(await screen.findByText(/comma is unclear/)).toBeOnTheScreen();
  });

  test('adds each saved room to the floor total', async () => {
    await renderSecondRoomForm();

    await fillRoom('Hall', '12', '4');
    await pressButton('Save and add next room');

    expect(
      await screen.findByLabelText('Floor total, 2 rooms, 168 sq ft'),
    ).toBeOnTheScreen();
  });

  test('can be saved after leaving its form and returning', async () => {
    await renderSecondRoomForm();
    await fillRoom('Hall', '12', '4');
    await pressButton('Back');

    await pressButton('Measure');

    expect(await screen.findByLabelText('Width')).toHaveDisplayValue('4');
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  test('numbers a suggested name that another room has', async () => {
    await renderCapture();
    await pressButton('Measure');
    await fillRoom('Bedroom', '12', '10');

    await pressButton('Save and add next room');

    expect(
      await screen.findByRole('radio', { name: 'Bedroom 2' }),
    ).toBeOnTheScreen();
  });

  test('keeps the ceiling height for the next room', async () => {
    await renderCapture();
    await pressButton('Measure');
    await fillRoom('Kitchen', '12', '10');
    await typeInto('Ceiling height', '9 6');

    await pressButton('Save and add next room');

    expect(await screen.findByDisplayValue('9′ 6″')).toBeOnTheScreen();
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('');
  });
});

test('saves a single length typed in feet and inches', async () => {
  const phone = await renderCapture();
  await pressButton('Measure');
  await chooseOption('Single value');

  await typeInto('What you measured', 'Trim');
  await typeInto('Measurement', `64'4"`);
  await chooseOption('lin ft');
  await pressButton('Save measurement');

  await waitFor(() =>
    expect(phone.listRecords('capture')).toMatchObject([
      { label: 'Trim', value: 64.333, unit: 'lf' },
    ]),
  );
});

describe('a scanned room', () => {
  test('is kept when the user leaves without checking it', async () => {
    await renderCapture();
    await pressButton('Scan room');
    await screen.findByRole('heading', { name: 'Check the scan' });

    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: /Room 1/ }),
    ).toBeOnTheScreen();
  });

  test('takes a corrected length', async () => {
    const phone = await renderCapture();
    await pressButton('Scan room');

    await typeInto('Length', '13');
    await pressButton('Save room');

    await waitFor(() =>
      expect(phone.listRecords('roomScan')).toMatchObject([
        { floorAreaSqft: 130 },
      ]),
    );
  });

  test('can be replaced by its true floor area when it is not a rectangle', async () => {
    const phone = await renderCapture();
    phone.controls.setRoomGeometry(SAMPLE_L_SHAPED_ROOM);
    await pressButton('Scan room');
    await screen.findByText(/gives 192 sq ft/);

    await pressButton('Save only the 156 sq ft floor');

    await waitFor(() =>
      expect(phone.listRecords('capture')).toMatchObject([
        { kind: 'measure', value: 156, unit: 'sqft' },
      ]),
    );
  });

  test('is refused when the scan has no walls', async () => {
    const phone = await renderCapture();
    phone.controls.setRoomGeometry({ walls: [], openings: [] });

    await pressButton('Scan room');

    expect(
      await screen.findByText(/didn’t find enough walls/),
    ).toBeOnTheScreen();
  });
});
