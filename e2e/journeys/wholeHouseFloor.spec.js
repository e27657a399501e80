import {
  addVoiceNote,
  fillRoom,
  getUploadedMarks,
  waitForCaptureScreen,
  waitForEditor,
} from '../support/captureSteps';
import { getLine } from '../support/editorSteps';
import { openEstimate } from '../support/estimateSteps';
import { createEmail, expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/navigation';
import { signUp, startFirstEstimate } from './newAccountSteps';

const HOUSE_ROOMS = [
  { name: 'Living room', length: `18'6"`, width: '14' },
  { name: 'Kitchen', length: '12 ft', width: '120"' },
  { name: 'Hall', length: '16', width: `3' 6` },
  { name: 'Bedroom', length: '13 6', width: '12' },
];

test('a whole-house floor measured offline for a new client is generated once back online', async ({
  page,
  phone,
  inbox,
}) => {
  await signUp({ page, phone, inbox }, { hasPayouts: false });
  await phone.setOnline(false);

  await test.step('start the job and measure every room', async () => {
    await startFirstEstimate(page, {
      clientName: 'Marcus Oyelaran',
      email: createEmail('marcus'),
      title: 'Whole-house floor',
    });
    await getButton(page, 'Measure').click();
    for (const room of HOUSE_ROOMS) {
      await fillRoom(page, room);
      await getButton(page, 'Save and add next room').click();
      await expect(getField(page, 'Room name')).toBeEmpty();
    }
    await expect(
      page.getByRole('status', { name: 'Floor total, 4 rooms, 597 sq ft' }),
    ).toBeVisible();
    await getButton(page, 'Done').click();
    await waitForCaptureScreen(page);
    await addVoiceNote(page);
  });

  await test.step('restart while still offline', async () => {
    await phone.restartApp();
    await openEstimate(page, { title: 'Whole-house floor' });
    await expect(getButton(page, 'Generate estimate')).toBeDisabled();
    await expect(page.getByText('Needs a connection')).toBeVisible();
  });

  await phone.setOnline(true);
  await expect(getUploadedMarks(page)).toHaveCount(5);
  await getButton(page, 'Generate estimate').click();

  await waitForEditor(page);
  await expect(getLine(page, 'Vinyl plank')).toContainText('656.7 sq ft');
});
