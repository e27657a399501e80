import { writeFile } from 'node:fs/promises';

import {
  openMailedLink,
  openPreview,
  sendByEmail,
} from './support/estimateSteps';
import { createPhone, expect, test } from './support/fixtures';
import {
  readImageSizes,
  readPages,
  readWordBounds,
  savePdf,
} from './support/pdf';

const TABLE_HEADER = 'Item Quantity Unit price Amount';
// The logo's box in the header, in points, with one point for rounding.
const MAX_LOGO_SIZE = { width: 166, height: 55 };
// A JPEG APP1 segment whose EXIF orientation, 6, means "turn 90° clockwise".
const EXIF_ROTATION = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

async function saveDraftPdf({ page, phone, business }, draftFields) {
  const draft = await business.createDraft(draftFields);
  await phone.launchApp(business.owner);
  await openPreview(page, draft);
  return savePdf(page);
}

function findOverlaps(words) {
  const overlaps = (first, second) =>
    Math.min(first.right, second.right) - Math.max(first.left, second.left) >
      1 &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > 1;
  return words.filter((word, index) =>
    words.slice(index + 1).some(other => overlaps(word, other)),
  );
}

async function drawImage(page, options) {
  const dataUri = await page.evaluate(({ width, height, mimeType }) => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width,
      height,
    });
    const context = canvas.getContext('2d');
    context.fillStyle = 'teal';
    context.fillRect(0, 0, width, height / 2);
    return canvas.toDataURL(mimeType);
  }, options);
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

function uploadLogo(business, mimeType, buffer) {
  return business.owner.callApi('PUT', '/business/logo', {
    multipart: { file: { name: 'logo', mimeType, buffer } },
  });
}

function expectLogoInHeader(path, aspectRatio) {
  const [logo] = readImageSizes(path);
  expect(logo.width / logo.height / aspectRatio).toBeCloseTo(1, 1);
  expect(logo.width).toBeLessThanOrEqual(MAX_LOGO_SIZE.width);
  expect(logo.height).toBeLessThanOrEqual(MAX_LOGO_SIZE.height);
}

test('60 items, one of 6,000 characters, are laid out across pages', async ({
  page,
  phone,
  business,
}) => {
  const longWords = Array.from(
    { length: 750 },
    (_, index) => `word${index + 100}`,
  );
  const lineItems = Array.from({ length: 60 }, (_, index) => ({
    description:
      index === 30 ? `${longWords.join(' ')}.` : `Task${index + 100}`,
  }));

  const path = await saveDraftPdf({ page, phone, business }, { lineItems });

  const pages = readPages(path);
  const text = pages.join(' ');
  expect(text.match(/word\d+/g)).toEqual(longWords);
  expect(text.match(/Task\d+/g)).toHaveLength(59);
  expect(text.match(/Total \$60,000\.00/g)).toHaveLength(1);
  expect(
    pages.filter(
      pageText =>
        /Task|word/.test(pageText) && !pageText.includes(TABLE_HEADER),
    ),
  ).toEqual([]);
  expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`);
  expect(readWordBounds(path).flatMap(findOverlaps)).toEqual([]);
});

test('a description with more blank lines than a page holds loses nothing', async ({
  page,
  phone,
  business,
}) => {
  const lineItems = [{ description: `First${'\n'.repeat(120)}Last` }];

  const pages = readPages(
    await saveDraftPdf({ page, phone, business }, { lineItems }),
  );

  expect(pages.join(' ')).toMatch(/First.*Last.*Total \$1,000\.00/);
});

test('names and markup in any script stay text', async ({
  page,
  phone,
  business,
}) => {
  const client = await business.createClient({ name: 'Đặng Łódź Иван 王' });
  const lineItems = [{ description: '12″ × 24″, ⅜″ <b>' }];

  const [text] = readPages(
    await saveDraftPdf({ page, phone, business }, { client, lineItems }),
  );

  expect(text).toContain('Đặng Łódź Иван 王');
  expect(text).toContain('12″ × 24″, ⅜″ <b>');
});

test('a rotated 4000×3000 JPEG logo is upright and in proportion', async ({
  page,
  phone,
  business,
}) => {
  const jpeg = await drawImage(page, {
    width: 4000,
    height: 3000,
    mimeType: 'image/jpeg',
  });
  await uploadLogo(
    business,
    'image/jpeg',
    Buffer.concat([jpeg.subarray(0, 2), EXIF_ROTATION, jpeg.subarray(2)]),
  );

  expectLogoInHeader(
    await saveDraftPdf({ page, phone, business }),
    3000 / 4000,
  );
});

test('a 2000×200 transparent PNG logo is in proportion', async ({
  page,
  phone,
  business,
}) => {
  await uploadLogo(
    business,
    'image/png',
    await drawImage(page, { width: 2000, height: 200, mimeType: 'image/png' }),
  );

  expectLogoInHeader(await saveDraftPdf({ page, phone, business }), 2000 / 200);
});

test('a business without a logo gets its initials', async ({
  page,
  phone,
  business,
}) => {
  const path = await saveDraftPdf({ page, phone, business });

  expect(readImageSizes(path)).toEqual([]);
  expect(readPages(path)[0]).toMatch(/\bAF\b/);
});

test('half cents round alike in the PDF, on the phone and on the client’s page', async ({
  page,
  phone,
  business,
  clientPage,
}) => {
  const draft = await business.createDraft({
    lineItems: [{ qty: 12.5, unitPrice: 2.01 }],
    taxRatePct: 9.975,
  });
  await phone.launchApp(business.owner);
  await openPreview(page, draft);
  await sendByEmail(page);

  const { proposalUrl } = await business.getEstimate(draft.id);
  const path = test.info().outputPath('sent.pdf');
  await writeFile(
    path,
    await (await page.request.get(`${proposalUrl}/pdf`)).body(),
  );
  await clientPage.goto(proposalUrl);
  await page.getByRole('button', { name: 'Scope and items' }).click();

  const totals =
    /Subtotal\s*\$25\.13\s*Tax \(9\.975%\)\s*\$2\.51\s*Total\s*\$27\.64/;
  expect(readPages(path)[0]).toMatch(totals);
  await expect(page.getByRole('dialog')).toContainText(totals);
  await expect(clientPage.getByRole('main')).toContainText(totals);
});

for (const timezoneId of ['Pacific/Honolulu', 'America/New_York']) {
  test(`valid until March 31 reads the same on a phone in ${timezoneId}`, async ({
    openPage,
    business,
    inbox,
  }) => {
    const year = new Date().getFullYear() + 1;
    const draft = await business.createDraft({ validUntil: `${year}-03-31` });
    const page = await openPage({ timezoneId });
    const clientPage = await openPage({ timezoneId });
    await createPhone(page).launchApp(business.owner);
    await openPreview(page, draft);

    expect(readPages(await savePdf(page))[0]).toContain(`March 31, ${year}`);
    await sendByEmail(page);
    await expect(page.getByText(`valid until Mar 31, ${year}`)).toBeVisible();
    await openMailedLink(clientPage, inbox, draft.client.email, /March 31/);
    await expect(clientPage.getByRole('main')).toContainText(
      /Valid until Mar(ch)? 31/,
    );
  });
}
