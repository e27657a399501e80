import { SAMPLE_L_SHAPED_ROOM } from '../../dev/standIns/sampleRooms';
import {
  addLibraryPhotos,
  addMeasurement,
  addNote,
  addVoiceNote,
  fillRoom,
  launchCapture,
  scanRoom,
  setAssistantBehavior,
  TEXT_CAPTURE,
} from '../support/captureSteps';
import { createRoom } from '../support/editorSteps';
import { openPreview, sendByEmail } from '../support/estimateSteps';
import { expect, test } from '../support/fixtures';
import { getButton, getField, pressInSheet } from '../support/navigation';

const CLIENT_NAMES = [
  'Dana Whitfield',
  'Marcus Oyelaran',
  'Priya Raman',
  'Tom and Elise Becker',
  'Hillcrest Property Management',
  'Joanne Liu',
  'Luis Ortega',
];

test('new estimate', async ({ page, phone, business, captureScreen }) => {
  for (const name of CLIENT_NAMES) {
    await business.createClient({ name });
  }
  await phone.launchApp(business.owner);
  await getButton(page, 'New estimate').click();
  await captureScreen('new-estimate');

  await page.getByRole('searchbox').fill('Nora Quinn');
  await getButton(page, 'Continue').click();
  await captureScreen('new-estimate-no-match');

  await getButton(page, /^New client/).click();
  await captureScreen('new-estimate-new-client');

  await getButton(page, 'Choose existing').click();
  await getButton(page, /^Luis Ortega/).click();
  await getField(page, 'Job title').fill('Kitchen and hall floor');
  await captureScreen('new-estimate-ready');
});

test('capture list', async ({ page, phone, business, captureScreen }) => {
  await launchCapture({ page, phone, business });
  await captureScreen('capture-empty');

  await addNote(page, TEXT_CAPTURE.text);
  await addLibraryPhotos({ page, phone }, 5);
  await addMeasurement(page, {
    label: 'Hall floor',
    value: '48',
    unit: 'sq ft',
  });
  await scanRoom(page, 'Kitchen');
  await addVoiceNote(page);
  await expect(page.getByText('Pull the old tile')).toBeVisible();
  await captureScreen('capture');
});

test('capture list offline, without a depth sensor', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  await phone.setDepthSensor(false);
  const client = await business.createClient({
    name: 'Hillcrest Property Management and Sons',
  });
  const title =
    'Ground floor, stairs and landing, with the mudroom and both closets';
  await launchCapture({ page, phone, business }, { client, title });
  await phone.setOnline(false);
  await addNote(page, TEXT_CAPTURE.text);
  await getButton(page, 'Document').click();
  await expect(getButton(page, 'Open document page 1')).toBeVisible();
  await getButton(page, 'Measure').click();
  await fillRoom(page, {
    name: 'Living room with the bay window',
    length: `118'6 1/2"`,
    width: `14'11"`,
  });
  await getButton(page, 'Save').click();
  await addVoiceNote(page);
  await captureScreen('capture-offline');

  await phone.setPermission('microphone', 'denied');
  await getButton(page, 'Voice').click();
  await captureScreen('capture-permission-denied');
});

test('voice note', async ({ page, phone, business, captureScreen }) => {
  await setAssistantBehavior(business, { transcription: 'fail' });
  await launchCapture({ page, phone, business });
  await getButton(page, 'Voice').click();
  await captureScreen('voice-ready');

  await getButton(page, 'Record hands-free').click();
  await captureScreen('voice-recording');

  await getButton(page, 'Stop and save').click();
  await expect(getButton(page, 'Retry transcription')).toBeVisible();
  await captureScreen('capture-transcription-failed');

  await setAssistantBehavior(business);
  await getButton(page, 'Retry transcription').click();
  await getButton(page, /Pull the old tile/).click();
  await captureScreen('voice-note');
});

test('photos', async ({ page, phone, business, captureScreen }) => {
  await page.route('**/media/*', route => route.abort());
  await launchCapture({ page, phone, business });
  await getButton(page, 'Photos').click();
  await captureScreen('capture-photo-source');

  await pressInSheet(page, 'Take photos');
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Review last photo')).toBeVisible();
  await getButton(page, 'Take photo').click();
  await captureScreen('camera');

  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Retry upload')).toBeVisible();
  await captureScreen('capture-upload-failed');

  await page.unrouteAll();
  await getButton(page, 'Open photo 1').click();
  await captureScreen('photo-viewer');

  await getButton(page, 'Remove photo').click();
  await captureScreen('photo-remove');
});

test('measuring', async ({ page, phone, business, captureScreen }) => {
  await launchCapture({ page, phone, business });
  await getButton(page, 'Measure').click();
  await fillRoom(page, { name: 'Kitchen', length: '12', width: '10' });
  await getButton(page, 'Save and add next room').click();
  await expect(getField(page, 'Room name')).toBeEmpty();
  await fillRoom(page, {
    name: 'Hall',
    length: '16 6',
    width: '42"',
    openings: '3',
  });
  await captureScreen('measure-room');

  await fillRoom(page, { name: '', length: '1,25', width: `3' 14"` });
  await getButton(page, 'Save').click();
  await captureScreen('measure-room-errors');

  await page.getByRole('radio', { name: 'Single value' }).click();
  await getField(page, 'What you measured').fill('Baseboard run');
  await getField(page, 'Measurement').fill(`64'6"`);
  await page.getByRole('radio', { name: 'lin ft' }).click();
  await captureScreen('measure-value');

  await getButton(page, 'Back').click();
  await phone.setRoomGeometry(SAMPLE_L_SHAPED_ROOM);
  await getButton(page, 'Scan room').click();
  await captureScreen('room-scan-not-rectangular');
});

test('note', async ({ page, phone, business, captureScreen }) => {
  await launchCapture({ page, phone, business });
  await getButton(page, 'Note').click();
  await captureScreen('note');
});

test('read-only captures', async ({ page, phone, business, captureScreen }) => {
  const draft = await business.createDraft();
  await business.createRecords('capture', [
    { estimateId: draft.id, ...TEXT_CAPTURE },
  ]);
  await createRoom(business, draft, {
    name: 'Kitchen',
    lengthFt: 12,
    widthFt: 10,
  });
  await createRoom(business, draft, { name: 'Hall', lengthFt: 4, widthFt: 12 });
  await phone.launchApp(business.owner);
  await openPreview(page, draft);
  await sendByEmail(page);
  await getButton(page, /^Job notes and photos/).click();
  await captureScreen('capture-read-only');
});
