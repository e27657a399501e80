import { launchCapture, scanRoom } from '../support/captureSteps';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/navigation';

test('a scanned room of 12 × 10 × 8 ft with two openings has 120 sq ft of floor and 312 of wall', async ({
  page,
  phone,
  business,
}) => {
  await launchCapture({ page, phone, business });

  await scanRoom(page, 'Kitchen');

  await expect(getButton(page, /Kitchen 8′ ceiling/)).toContainText(
    '120 sq ft floor · 312 wall',
  );
  await expect
    .poll(async () => (await business.pullRecords()).roomScans)
    .toMatchObject([
      { name: 'Kitchen', floorAreaSqft: 120, wallAreaSqft: 312 },
    ]);
});
