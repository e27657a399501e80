import {
  addLibraryPhotos,
  addVoiceNote,
  holdRecordButton,
  launchCapture,
  setAssistantBehavior,
} from './support/captureSteps';
import { dragBy } from './support/editorSteps';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHeading } from './support/navigation';

test('sliding the record button up keeps recording after it is released', async ({
  page,
  phone,
  business,
}) => {
  await launchCapture({ page, phone, business });
  await holdRecordButton(page);
  const button = await getButton(page, 'Hold to record').boundingBox();

  await page.mouse.move(button.x + button.width / 2, button.y - 60, {
    steps: 10,
  });
  await page.mouse.up();

  await expect(page.getByText('Recording', { exact: true })).toBeVisible();
  await getButton(page, 'Stop and save').click();
  await expect(getButton(page, /^Play voice note/)).toBeVisible();
});

test('a transcript fills the open voice note when it arrives', async ({
  page,
  phone,
  business,
}) => {
  await setAssistantBehavior(business, { transcription: 'hold' });
  await launchCapture({ page, phone, business });
  await addVoiceNote(page);
  await getButton(page, 'Transcribing…').click();
  await expect(getField(page, 'Transcript')).toBeEmpty();

  await setAssistantBehavior(business);

  await expect(getField(page, 'Transcript')).toHaveValue(/^Pull the old tile/);
});

test('Retry transcribes a voice note that failed', async ({
  page,
  phone,
  business,
}) => {
  await setAssistantBehavior(business, { transcription: 'fail' });
  await launchCapture({ page, phone, business });
  await addVoiceNote(page);
  await expect(page.getByText('Couldn’t transcribe this note.')).toBeVisible();
  await setAssistantBehavior(business);

  await getButton(page, 'Retry transcription').click();

  await expect(page.getByText('Pull the old tile')).toBeVisible();
});

test('swiping in the viewer shows the next photo', async ({
  page,
  phone,
  business,
}) => {
  await launchCapture({ page, phone, business });
  await addLibraryPhotos({ page, phone }, 2);
  await getButton(page, 'Open photo 1').click();

  await dragBy(page.getByLabel('Photo 1 of 2'), { x: -150, y: 0 });

  await expect(getHeading(page, 'Photo 2 of 2')).toBeVisible();
});

test('a double tap zooms the photo', async ({ page, phone, business }) => {
  await launchCapture({ page, phone, business });
  await addLibraryPhotos({ page, phone }, 1);
  await getButton(page, 'Open photo 1').click();
  const photo = page.getByLabel('Photo', { exact: true });

  await photo.dblclick();

  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(2 * page.viewportSize().width);
});
