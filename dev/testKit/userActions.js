// What a user does on a rendered screen. Each action first waits for its element.
import { screen, userEvent } from '@testing-library/react-native';

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export async function pressButton(name) {
  await userEvent.press(await findButton(name));
}

/** Replaces the text of the field labeled `label`, one keystroke at a time. */
export async function typeInto(label, text) {
  const field = await screen.findByLabelText(label);
  await userEvent.clear(field);
  await userEvent.type(field, text);
}
