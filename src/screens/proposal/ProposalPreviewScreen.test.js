import { screen, waitFor } from '@testing-library/react-native';
import { renderEstimateScreen } from '../../../dev/testKit/estimateScreens';
import { pressButton } from '../../../dev/testKit/userActions';

const MAX_PDF_BYTES = 25 * 1024 * 1024;

const renderPreview = (estimate, options) =>
  renderEstimateScreen('ProposalPreview', {
    ...options,
    estimate: { status: 'draft', ...estimate },
  });

async function sendBy(channelLabel) {
  await pressButton('Send');
  await pressButton(channelLabel);
}

function setPdfSize({ pdf, files }, byteCount) {
  const { render } = pdf;
  jest.spyOn(pdf, 'render').mockImplementation(async options => {
    const emptyPdf = await render({ ...options, html: '' });
    const size = await files.getSize(emptyPdf);
    return render({ ...options, html: ' '.repeat(byteCount - size) });
  });
}

test('sending by e-mail leads to the timeline', async () => {
  const { server, estimate } = await renderPreview();

  await sendBy(/Send by e-mail/);

  expect(await screen.findByText('Sent by e-mail')).toBeOnTheScreen();
  expect(server.files.get(estimate.id).type).toBe('application/pdf');
});

test('sending by text opens the composer with the link', async () => {
  const { controls, estimate } = await renderPreview({
    client: { phone: '(503) 555-0187' },
  });

  await sendBy(/Send by text/);

  await waitFor(() =>
    expect(controls.getActivity('composeSms')).toMatchObject([
      {
        phone: '(503) 555-0187',
        body: expect.stringContaining(`/p/${estimate.publicToken}`),
      },
    ]),
  );
});

test('sending by text opens the composer even if the response is lost', async () => {
  const { server, controls } = await renderPreview({
    client: { phone: '(503) 555-0187' },
  });
  server.dropNextResponse('sendEstimate');

  await sendBy(/Send by text/);

  await waitFor(() =>
    expect(controls.getActivity('composeSms')).toHaveLength(1),
  );
});

test('Send asks for the notification permission, and proceeds without it', async () => {
  const { controls } = await renderPreview();
  controls.setPermission('notifications', 'denied');

  await sendBy(/Send by e-mail/);

  await screen.findByText('Sent by e-mail');
  expect(controls.getActivity('requestPermission')).toMatchObject([
    { name: 'notifications' },
  ]);
});

test('a channel without an address is unavailable', async () => {
  await renderPreview();

  await pressButton('Send');

  expect(
    await screen.findByRole('button', {
      name: /no phone number/,
    }),
  ).toBeDisabled();
});

test('flagged items need a confirmation', async () => {
  await renderPreview({ lineItems: [{ aiUnsure: true }, { aiUnsure: true }] });

  await pressButton('Send');
  await screen.findByText('2 items still flagged');
  await pressButton('Send anyway');

  expect(await screen.findByText('Send to Dana Whitfield')).toBeOnTheScreen();
});

test.each([
  ['Change the discount', { discountAmt: 1000.01 }],
  ['Change the date', { validUntil: '2020-01-01' }],
])('a refusal offers "%s" in the editor', async (remedy, estimate) => {
  await renderPreview(estimate);

  await pressButton('Send');
  await pressButton(remedy);

  expect(
    await screen.findByRole('button', { name: 'Preview PDF' }),
  ).toBeOnTheScreen();
});

test('a teammate’s unseen edit is never sent', async () => {
  const { server } = await renderPreview();
  await screen.findByLabelText('Proposal preview');
  server.sockets.clear();
  const [lineItem] = server.records.list('lineItem');
  server.records.update('lineItem', lineItem.id, { unitPrice: 10 });

  await sendBy(/Send by e-mail/);

  expect(
    await screen.findByText(/changed while you were sending it/),
  ).toBeOnTheScreen();
  expect(server.getRequestBodies('sendEstimate')).toEqual([]);
});

test('a photo that has not been uploaded holds the proposal back', async () => {
  const { server } = await renderPreview({
    captures: [{ kind: 'photo', showOnProposal: true }],
  });

  await sendBy(/Send by e-mail/);

  expect(await screen.findByText(/still uploading/)).toBeOnTheScreen();
  expect(server.getRequestBodies('sendEstimate')).toEqual([]);
});

test('a PDF of exactly 25 MB is sent', async () => {
  const { device } = await renderPreview();
  setPdfSize(device, MAX_PDF_BYTES);

  await sendBy(/Send by e-mail/);

  expect(await screen.findByText('Sent by e-mail')).toBeOnTheScreen();
});

test('a PDF over 25 MB is refused without an upload', async () => {
  const { server, device } = await renderPreview();
  setPdfSize(device, MAX_PDF_BYTES + 1);

  await sendBy(/Send by e-mail/);

  expect(await screen.findByText(/PDF is over 25 MB/)).toBeOnTheScreen();
  expect(server.getRequestBodies('sendEstimate')).toHaveLength(0);
});

test('the refusal of a large PDF leads to the choice of photos', async () => {
  const { device } = await renderPreview({
    captures: [{ kind: 'photo', mediaPath: 'captures/1', uploadState: 'done' }],
  });
  setPdfSize(device, MAX_PDF_BYTES + 1);
  await sendBy(/Send by e-mail/);

  await pressButton('Choose photos');

  expect(await screen.findByText('Show on proposal')).toBeOnTheScreen();
});

test('offline, Send needs a connection and Save PDF works', async () => {
  const phone = await renderPreview();
  await phone.setOnline(false);

  await pressButton('Save PDF');

  await waitFor(() =>
    expect(phone.controls.getActivity('shareFile')).toMatchObject([
      { fileName: 'Proposal-1001-Dana-Whitfield.pdf' },
    ]),
  );
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
});
