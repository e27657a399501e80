/** Loaded before the first screen. */
export const STARTUP_ENTITIES = ['business', 'member', 'invitation'];

/** Loaded in pages after the first screen. An estimate's badge needs its payment requests first. */
export const LIST_ENTITIES = [
  'client',
  'paymentRequest',
  'estimate',
  'priceItem',
];

/** Loaded per estimate. */
export const DETAIL_ENTITIES = [
  'lineItem',
  'capture',
  'roomScan',
  'timelineEvent',
  'generation',
];

export const ENTITIES = [
  ...STARTUP_ENTITIES,
  ...LIST_ENTITIES,
  ...DETAIL_ENTITIES,
];

/**
 * The fields of a new record that its `create` change may leave out.
 *
 * @type {Record<string, (context: {businessId: string, createdAt: string}) => object>}
 */
export const RECORD_DEFAULTS = {
  client: ({ businessId, createdAt }) => ({
    businessId,
    email: null,
    phone: null,
    jobAddress: null,
    notes: null,
    createdAt,
    updatedAt: createdAt,
  }),
  estimate: ({ businessId, createdAt }) => ({
    businessId,
    number: null,
    version: 1,
    scopeText: '',
    status: 'draft',
    discountAmt: 0,
    taxRatePct: 0,
    subtotal: 0,
    taxAmt: 0,
    total: 0,
    sentAt: null,
    viewedAt: null,
    decidedAt: null,
    acceptedByName: null,
    declineReason: null,
    publicToken: null,
    proposalUrl: null,
    pdfPath: null,
    feeDisclosed: false,
    nextFollowUpAt: null,
    createdBy: null,
    createdAt,
    updatedAt: createdAt,
  }),
  lineItem: () => ({
    position: 0,
    category: '',
    aiUnsure: false,
    unsureReason: null,
    quantitySource: null,
    priceItemId: null,
  }),
  capture: ({ createdAt }) => ({
    text: null,
    mediaPath: null,
    durationSec: null,
    waveform: null,
    transcript: null,
    transcriptStatus: null,
    label: null,
    value: null,
    unit: null,
    showOnProposal: true,
    uploadState: 'local',
    createdAt,
  }),
  roomScan: () => ({}),
  priceItem: ({ businessId }) => ({ businessId, category: '' }),
};
