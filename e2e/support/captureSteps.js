// Steps on the Capture and Generating screens.
import { expect } from '@playwright/test';

import { sendRequest } from './account';
import { openEstimate } from './estimateSteps';
import { getButton, getField, getHeading, pressInSheet } from './navigation';

/** The price of each of the fixed assistant's lines, except `Level subfloor`. */
export const FLOORING_PRICES = [
  { name: 'Remove existing tile', unit: 'sqft', unitPrice: 2.75 },
  { name: 'Vinyl plank, 20 mil', unit: 'sqft', unitPrice: 4.29 },
  { name: 'Install plank', unit: 'sqft', unitPrice: 3.25 },
  { name: 'Quarter round', unit: 'lf', unitPrice: 3.5 },
];

export const TEXT_CAPTURE = {
  kind: 'text',
  text: 'Old tile comes out of the kitchen and hall. Vinyl plank goes in.',
};

export function waitForCaptureScreen(page) {
  return expect(getHeading(page, 'Capture the job')).toBeVisible();
}

/** Seeds an empty draft with `captures`, launches the app and opens its Capture screen. */
export async function launchCapture(
  { page, phone, business },
  { captures = [], ...options } = {},
) {
  const draft = await business.createDraft({ lineItems: [], ...options });
  await business.createRecords(
    'capture',
    captures.map(fields => ({ estimateId: draft.id, ...fields })),
  );
  await phone.launchApp(business.owner);
  await openEstimate(page, draft);
  await waitForCaptureScreen(page);
  return draft;
}

/**
 * Sets what the fixed assistant does next for `business`, releasing any work that it holds.
 *
 * @param {{generation?: 'hold' | 'invalid' | 'unavailable', transcription?: 'hold' | 'fail'}} [behavior]
 */
export function setAssistantBehavior(business, behavior = {}) {
  return sendRequest(business.request, 'PUT', `/dev/assistant/${business.id}`, {
    data: behavior,
  });
}

export async function addNote(page, text) {
  await getButton(page, 'Note').click();
  await getField(page, 'Note').fill(text);
  await getButton(page, 'Save note').click();
  await waitForCaptureScreen(page);
}

export async function addLibraryPhotos({ page, phone }, count) {
  await getButton(page, 'Photos').click();
  await phone.pickPhotos(() => pressInSheet(page, 'Choose from library'), {
    count,
  });
  await expect(getButton(page, `Open photo ${count}`)).toBeVisible();
}

/** Opens the recorder and presses its button until the timer passes one second. */
export async function holdRecordButton(page) {
  await getButton(page, 'Voice').click();
  await getButton(page, 'Hold to record').hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
}

export async function addVoiceNote(page) {
  await holdRecordButton(page);
  await page.mouse.up();
  await waitForCaptureScreen(page);
}

export async function fillRoom(page, { name, length, width, openings = '' }) {
  await getField(page, 'Room name').fill(name);
  await getField(page, 'Length').fill(length);
  await getField(page, 'Width').fill(width);
  await getField(page, 'Openings').fill(openings);
}

/** Scans the simulated room, 12 × 10 × 8 ft with two openings, and names it. */
export async function scanRoom(page, name) {
  await getButton(page, 'Scan room').click();
  await getField(page, 'Room name').fill(name);
  await getButton(page, 'Save room').click();
  await waitForCaptureScreen(page);
}

export async function addMeasurement(page, { label, value, unit }) {
  await getButton(page, 'Measure').click();
  await page.getByRole('radio', { name: 'Single value' }).click();
  await getField(page, 'What you measured').fill(label);
  await getField(page, 'Measurement').fill(value);
  await page.getByRole('radio', { name: unit }).click();
  await getButton(page, 'Save measurement').click();
  await waitForCaptureScreen(page);
}

/** The marks of the captures that have reached the server. */
export function getUploadedMarks(page) {
  return page.getByRole('img', { name: 'Uploaded', exact: true });
}

export function getProgressStep(page, text) {
  return page
    .getByRole('list', { name: 'Progress' })
    .getByRole('listitem')
    .filter({ hasText: text });
}

export function waitForEditor(page) {
  return expect(getButton(page, 'Preview PDF')).toBeVisible();
}
