import { getPreview, openPreview } from '../support/estimateSteps';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/navigation';
import { drawPhotos } from '../support/phone';
import { capturePdf } from '../support/screenshots';

const PHOTO_COUNT = 4;
const OVERSIZED_PDF_BYTES = 26 * 1024 * 1024;

test.use({
  businessFields: {
    feePayer: 'client',
    licenseNo: '884120',
    termsText: 'Half is due before work starts and the rest on completion.',
  },
});

async function addPhotos(page, business, estimateId) {
  const photos = await business.createRecords(
    'capture',
    Array(PHOTO_COUNT).fill({
      estimateId,
      kind: 'photo',
      showOnProposal: true,
    }),
  );
  for (const [index, file] of (await drawPhotos(page, PHOTO_COUNT)).entries()) {
    await business.owner.callApi('PUT', `/media/${photos[index].id}`, {
      multipart: { file },
    });
  }
}

test('preview and send', async ({ page, phone, business, captureScreen }) => {
  const draft = await business.createDraft({
    taxRatePct: 8,
    lineItems: [
      { description: 'Remove existing tile', qty: 168, unitPrice: 2.75 },
      { description: 'Vinyl plank, 20 mil', qty: 184.8, unitPrice: 4.29 },
      {
        description: 'Level subfloor',
        qty: 3,
        unit: 'hr',
        unitPrice: 85,
        aiUnsure: true,
        unsureReason: 'Hours are a guess.',
      },
    ],
  });
  await phone.launchApp(business.owner);
  await addPhotos(page, business, draft.id);
  await openPreview(page, draft);
  await expect(getPreview(page).getByAltText('Job site')).toHaveCount(
    PHOTO_COUNT,
  );

  await getButton(page, /^.?\s*Photos/).click();
  await page.getByRole('checkbox', { name: 'Photo 2' }).click();
  await captureScreen('preview-photos');
  await getButton(page, 'Done').click();
  await expect(getPreview(page).getByAltText('Job site')).toHaveCount(
    PHOTO_COUNT - 1,
  );
  await captureScreen('preview');
  await capturePdf(page, 'proposal-pdf');

  await getButton(page, 'Send').click();
  await captureScreen('preview-flags');
  await getButton(page, 'Send anyway').click();
  await expect(getButton(page, /Send by e-mail/)).toBeVisible();
  await captureScreen('preview-delivery');

  await page.route('**/estimates/*/send', route => route.abort());
  await getButton(page, /Send by e-mail/).click();
  await expect(page.getByText('Not sent.')).toBeVisible();
  await captureScreen('preview-send-failed');

  await page.route('**/app/pdf', route =>
    route.fulfill({ body: Buffer.alloc(OVERSIZED_PDF_BYTES) }),
  );
  await getButton(page, 'Send').click();
  await getButton(page, 'Send anyway').click();
  await getButton(page, /Send by e-mail/).click();
  await expect(getButton(page, 'Choose photos')).toBeVisible();
  await captureScreen('preview-pdf-too-large');
});

test('a draft that cannot be sent', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  const draft = await business.createDraft({
    lineItems: [],
    scopeText: 'Replace the hall floor.',
  });
  await phone.launchApp(business.owner);
  await openPreview(page, draft);
  await getButton(page, 'Send').click();
  await captureScreen('preview-refused');

  await getButton(page, 'Not now').click();
  await phone.setOnline(false);
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen('preview-offline');
});
