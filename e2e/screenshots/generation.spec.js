import {
  addNote,
  addVoiceNote,
  FLOORING_PRICES,
  getProgressStep,
  launchCapture,
  setAssistantBehavior,
  TEXT_CAPTURE,
} from '../support/captureSteps';
import { launchEditor } from '../support/editorSteps';
import { expect, test } from '../support/fixtures';
import { getButton, getHeading } from '../support/navigation';

test('generating', async ({ page, phone, business, captureScreen }) => {
  await business.createPrices(FLOORING_PRICES);
  await setAssistantBehavior(business, { generation: 'hold' });
  await launchCapture({ page, phone, business }, { captures: [TEXT_CAPTURE] });
  await addVoiceNote(page);
  await getButton(page, 'Generate estimate').click();
  await expect(getProgressStep(page, 'transcribed')).toBeVisible();
  await captureScreen('generating');

  await phone.setOnline(false);
  await captureScreen('generating-offline');

  await phone.setOnline(true);
  await getButton(page, 'Back').click();
  await captureScreen('capture-while-generating');
});

test('failed generation', async ({ page, phone, business, captureScreen }) => {
  await setAssistantBehavior(business, { transcription: 'fail' });
  await launchCapture({ page, phone, business }, { captures: [TEXT_CAPTURE] });
  await addVoiceNote(page);
  await getButton(page, 'Generate estimate').click();
  await expect(getHeading(page, 'Couldn’t write your estimate')).toBeVisible();
  await captureScreen('generating-failed');
});

test('replace or add', async ({ page, phone, business, captureScreen }) => {
  await launchEditor({ page, phone, business });
  await getButton(page, /^Kitchen and hall floor/).click();
  await addNote(page, TEXT_CAPTURE.text);
  await getButton(page, 'Generate estimate').click();
  await captureScreen('generate-replace-or-add');
});

test('assistant not set up', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  await page.route('**/me', async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), assistantEnabled: false },
    });
  });
  await launchCapture({ page, phone, business }, { captures: [TEXT_CAPTURE] });
  await expect(page.getByText('assistant isn’t set up')).toBeVisible();
  await captureScreen('capture-assistant-off');
});
