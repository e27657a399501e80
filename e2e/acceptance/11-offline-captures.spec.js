import {
  addLibraryPhotos,
  addNote,
  getUploadedMarks,
  launchCapture,
} from '../support/captureSteps';
import { openEstimate } from '../support/estimateSteps';
import { expect, test } from '../support/fixtures';

test('a photo and a note added in airplane mode are kept, and upload when the connection returns', async ({
  page,
  phone,
  business,
}) => {
  const draft = await launchCapture({ page, phone, business });
  await phone.setOnline(false);

  await addLibraryPhotos({ page, phone }, 1);
  await addNote(page, 'Dip in the subfloor by the sink');
  await phone.restartApp();
  await openEstimate(page, draft);

  await expect(page.getByText('On this phone', { exact: true })).toHaveCount(2);
  expect((await business.pullRecords()).captures).toEqual([]);

  await phone.setOnline(true);

  await expect(getUploadedMarks(page)).toHaveCount(2);
  const { captures } = await business.pullRecords();
  expect(captures.map(capture => capture.uploadState)).toEqual([
    'done',
    'done',
  ]);
});
