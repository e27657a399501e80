import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  renderEditor,
  runScreenReaderAction,
} from '../../../dev/testKit/renderEditor';
import { findButton, typeInto } from '../../../dev/testKit/userActions';
import { CodedError } from '../../api/CodedError';
import { selectEstimate, updateEstimate } from '../../store/estimates';
import { addLineItems } from '../../store/lineItems';
import { Replica } from '../../sync/Replica';

const TILE = { description: 'Tile', qty: 10, unit: 'sqft', unitPrice: 10 };
const GROUT = { description: 'Grout', qty: 1, unit: 'ea', unitPrice: 30 };

test('a discount above the subtotal is refused and leaves no prefix saved', async () => {
  await renderEditor({ lineItems: [TILE] });

  await typeInto('Discount', '200');

  expect(
    await screen.findByText('Can’t be more than the $100.00 subtotal.'),
  ).toBeOnTheScreen();
  expect(await screen.findByLabelText('Total $100.00')).toBeOnTheScreen();
  expect(await findButton('Preview PDF')).toBeDisabled();
});

test('the footer says which field stops the preview', async () => {
  await renderEditor({ lineItems: [TILE] });

  await typeInto('Tax rate', '30');

  expect(await screen.findByText('Fix the tax rate first')).toBeOnTheScreen();
});

test('a subtotal that drops below the discount gives a total of 0 and an error', async () => {
  await renderEditor({ lineItems: [TILE, GROUT], discountAmt: 50 });

  await runScreenReaderAction('Tile', 'remove');

  expect(await screen.findByLabelText('Total $0.00')).toBeOnTheScreen();
  expect(
    screen.getByText('Can’t be more than the $30.00 subtotal.'),
  ).toBeOnTheScreen();
});

test('a refused discount is applied once the subtotal covers it', async () => {
  const phone = await renderEditor({ lineItems: [TILE] });
  await typeInto('Discount', '120');

  await phone.dispatch(
    addLineItems({ estimateId: phone.estimate.id, items: [GROUT] }),
  );

  expect(await screen.findByLabelText('Total $10.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Discount')).toHaveDisplayValue('120.00');
});

test('a tax rate that takes the total past its limit is refused', async () => {
  await renderEditor({ lineItems: [{ ...GROUT, unitPrice: 99000000 }] });

  await typeInto('Tax rate', '8');

  expect(
    await screen.findByText(/can’t exceed \$99,999,999.99/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Total $99,000,000.00')).toBeOnTheScreen();
});

describe('a discount that is still being typed', () => {
  /** Enters 1, 12 and 12.5 without a pause, and leaves the field focused. */
  async function typeDiscount() {
    const phone = await renderEditor({ lineItems: [TILE] });
    const field = await screen.findByLabelText('Discount');
    const editSpy = jest.spyOn(Replica.prototype, 'edit');
    editSpy.mockClear();
    fireEvent(field, 'focus');
    ['1', '12', '12.5'].forEach(text => fireEvent.changeText(field, text));
    const waitUntilSaved = () =>
      phone.waitUntil(
        state => selectEstimate(state, phone.estimate.id).discountAmt === 12.5,
      );
    return { phone, field, editSpy, waitUntilSaved };
  }

  test('is in the total before it is saved', async () => {
    const { editSpy } = await typeDiscount();

    expect(screen.getByLabelText('Total $87.50')).toBeOnTheScreen();
    expect(editSpy).not.toHaveBeenCalled();
  });

  test('is saved once, when typing pauses', async () => {
    const { editSpy, waitUntilSaved } = await typeDiscount();

    await waitUntilSaved();

    expect(editSpy).toHaveBeenCalledTimes(1);
  });

  test('is saved at once when the app moves to the background', async () => {
    const { phone, editSpy } = await typeDiscount();

    await act(async () => phone.controls.setForeground(false));

    expect(editSpy).toHaveBeenCalledTimes(1);
  });

  test('is saved at once when the preview opens', async () => {
    const { editSpy } = await typeDiscount();

    fireEvent.press(screen.getByRole('button', { name: 'Preview PDF' }));

    expect(editSpy).toHaveBeenCalledTimes(1);
  });

  test('is saved when the editor closes', async () => {
    const { phone } = await typeDiscount();

    await phone.restartApp({
      route: 'Editor',
      params: { estimateId: phone.estimate.id },
    });

    expect(await screen.findByLabelText('Discount')).toHaveDisplayValue(
      '12.50',
    );
  });

  test('gives way to a later change when the field is left', async () => {
    const { phone, field, waitUntilSaved } = await typeDiscount();
    await waitUntilSaved();
    const fields = { discountAmt: 20 };
    await phone.dispatch(updateEstimate({ id: phone.estimate.id, fields }));
    await screen.findByLabelText('Total $80.00');

    fireEvent(field, 'blur');

    expect(field).toHaveDisplayValue('20.00');
  });

  test('is saved when it returns to the last saved value during a slow save', async () => {
    const { phone, field, editSpy, waitUntilSaved } = await typeDiscount();
    await waitUntilSaved();
    fireEvent.changeText(field, '12.55');
    act(() => phone.controls.setForeground(false));

    fireEvent.changeText(field, '12.5');
    fireEvent(field, 'blur');
    await Promise.all(editSpy.mock.results.map(({ value }) => value));

    expect(phone.select(selectEstimate, phone.estimate.id).discountAmt).toBe(
      12.5,
    );
  });

  test('is kept after a failed save, and saved when the field is left', async () => {
    const { field, editSpy, waitUntilSaved } = await typeDiscount();
    editSpy.mockRejectedValueOnce(
      new CodedError('storage_failed', 'disk full'),
    );
    await screen.findByText(/Couldn’t save on this phone/);

    fireEvent(field, 'blur');

    expect(field).toHaveDisplayValue('12.5');
    await waitUntilSaved();
  });

  test('is saved again when it is retyped over a later change', async () => {
    const { phone, field, waitUntilSaved } = await typeDiscount();
    await waitUntilSaved();
    const fields = { discountAmt: 20 };
    await phone.dispatch(updateEstimate({ id: phone.estimate.id, fields }));
    await screen.findByLabelText('Total $80.00');

    ['12.', '12.5'].forEach(text => fireEvent.changeText(field, text));

    expect(screen.getByLabelText('Total $87.50')).toBeOnTheScreen();
    await waitUntilSaved();
  });
});
