import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { AppThemeProvider } from '../theme';
import { ActionMenuSheet } from './ActionMenuSheet';
import { Button } from './Button';
import { Sheet } from './Sheet';

const FRAME_MS = 16;

function TwoSheets({ onAction }) {
  const [openSheet, setOpenSheet] = useState('first');
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <ActionMenuSheet
        isVisible={openSheet === 'first'}
        onClose={closeSheet}
        title="First"
        actions={[{ label: 'Share', icon: 'share', onPress: onAction }]}
      >
        <Button title="Next" onPress={() => setOpenSheet('second')} />
      </ActionMenuSheet>
      <Sheet
        isVisible={openSheet === 'second'}
        onClose={closeSheet}
        title="Second"
      />
    </>
  );
}

const countModals = () => screen.UNSAFE_queryAllByType(Modal).length;

/** Advances half a second frame by frame, and returns the number of modals in each frame. */
async function advanceFrames() {
  const modalCounts = [];
  for (let elapsedMs = 0; elapsedMs < 500; elapsedMs += FRAME_MS) {
    await act(async () => jest.advanceTimersByTime(FRAME_MS));
    modalCounts.push(countModals());
  }
  return modalCounts;
}

async function renderSheets(onAction) {
  render(<TwoSheets onAction={onAction} />, { wrapper: AppThemeProvider });
  await advanceFrames();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('Android’s Back button closes a sheet', async () => {
  await renderSheets();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await advanceFrames();

  expect(screen.queryByText('First')).toBeNull();
});

test('a sheet that replaces another is presented only after the first is gone', async () => {
  await renderSheets();

  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
  const modalCounts = await advanceFrames();

  expect(modalCounts.join('')).toMatch(/^1+0+1+$/);
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a menu action runs once no modal is presented', async () => {
  const onAction = jest.fn(countModals);
  await renderSheets(onAction);

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  await advanceFrames();

  expect(onAction.mock.results).toEqual([{ type: 'return', value: 0 }]);
});

test('a double tap runs a menu action once', async () => {
  const onAction = jest.fn();
  await renderSheets(onAction);

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  await advanceFrames();

  expect(onAction).toHaveBeenCalledTimes(1);
});
