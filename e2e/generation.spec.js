import {
  addNote,
  addVoiceNote,
  getProgressStep,
  launchCapture,
  setAssistantBehavior,
  TEXT_CAPTURE,
  waitForEditor,
} from './support/captureSteps';
import { createRoom, getLine } from './support/editorSteps';
import { openEstimate } from './support/estimateSteps';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, pressInSheet } from './support/navigation';

const GENERATED_LINE_COUNT = 5;

async function listGenerationStatuses(business) {
  const { generations } = await business.pullRecords();
  return generations.map(generation => generation.status);
}

async function startHeldGeneration(fixtures) {
  const { page, business } = fixtures;
  await setAssistantBehavior(business, { generation: 'hold' });
  const draft = await launchCapture(fixtures, { captures: [TEXT_CAPTURE] });
  await getButton(page, 'Generate estimate').click();
  await expect
    .poll(() => listGenerationStatuses(business))
    .toEqual(['running']);
  return draft;
}

test('a generation carries on across a restart, and adds its lines once', async ({
  page,
  phone,
  business,
}) => {
  const draft = await startHeldGeneration({ page, phone, business });

  await phone.restartApp();
  await openEstimate(page, draft);
  await getButton(page, 'Writing your estimate…').click();
  await setAssistantBehavior(business);

  await waitForEditor(page);
  const { lineItems } = await business.pullRecords();
  expect(lineItems).toHaveLength(GENERATED_LINE_COUNT);
});

test('the Capture screen announces an estimate that finished after Back', async ({
  page,
  phone,
  business,
}) => {
  await startHeldGeneration({ page, phone, business });
  await getButton(page, 'Back').click();

  await setAssistantBehavior(business);
  await getButton(page, /^Your estimate is ready/).click();

  await expect(getLine(page, 'Install plank')).toBeVisible();
});

test('starting blank cancels the generation', async ({
  page,
  phone,
  business,
}) => {
  await startHeldGeneration({ page, phone, business });

  await getButton(page, 'Stop and start blank').click();

  await waitForEditor(page);
  await expect
    .poll(() => listGenerationStatuses(business))
    .toEqual(['canceled']);
});

test('starting blank while offline cancels the generation once back online', async ({
  page,
  phone,
  business,
}) => {
  await startHeldGeneration({ page, phone, business });
  await phone.setOnline(false);
  await getButton(page, 'Stop and start blank').click();

  await phone.setOnline(true);

  await expect
    .poll(() => listGenerationStatuses(business))
    .toEqual(['canceled']);
});

test('a generation waits for the transcript, and names the note', async ({
  page,
  phone,
  business,
}) => {
  await setAssistantBehavior(business, { transcription: 'hold' });
  await launchCapture({ page, phone, business });
  await addVoiceNote(page);

  await getButton(page, 'Generate estimate').click();

  await expect(getProgressStep(page, 'Transcribing')).toContainText(
    'Waiting for the voice note',
  );
  await setAssistantBehavior(business);
  await waitForEditor(page);
});

test('Retry after invalid output writes the estimate', async ({
  page,
  phone,
  business,
}) => {
  await setAssistantBehavior(business, { generation: 'invalid' });
  await launchCapture({ page, phone, business }, { captures: [TEXT_CAPTURE] });
  await getButton(page, 'Generate estimate').click();
  await expect(getHeading(page, 'Couldn’t write your estimate')).toBeVisible();
  await setAssistantBehavior(business);

  await getButton(page, 'Retry').click();

  await expect(getLine(page, 'Install plank')).toBeVisible();
});

test('a price of 27.00 per sq yd makes a 180 sq ft room 20 sq yd and 540.00', async ({
  page,
  phone,
  business,
}) => {
  await business.createPrices([
    { name: 'Install plank', unit: 'sqyd', unitPrice: 27 },
  ]);
  const draft = await launchCapture({ page, phone, business });
  await createRoom(business, draft, { name: 'Den', lengthFt: 15, widthFt: 12 });

  await getButton(page, 'Generate estimate').click();

  const line = getLine(page, 'Install plank');
  await expect(line).toContainText('20 sq yd × $27.00');
  await expect(line).toContainText('$540.00');
});

for (const [choice, expectedLineCount] of [
  ['Add', GENERATED_LINE_COUNT + 1],
  ['Replace', GENERATED_LINE_COUNT],
]) {
  test(`${choice} on a draft with one line leaves ${expectedLineCount} lines`, async ({
    page,
    phone,
    business,
  }) => {
    const draft = await business.createDraft();
    await phone.launchApp(business.owner);
    await openEstimate(page, draft);
    await getButton(page, /^Kitchen and hall floor/).click();
    await addNote(page, TEXT_CAPTURE.text);

    await getButton(page, 'Generate estimate').click();
    await pressInSheet(page, new RegExp(`^${choice}`));

    await expect(getLine(page, 'Quarter round')).toBeVisible();
    const { lineItems } = await business.pullRecords();
    expect(lineItems).toHaveLength(expectedLineCount);
  });
}
