// The fields that a record has unless a test or a change names them.
import { getDefaultValidUntil } from '../../src/domain/dates';
import { calculateFeeBreakdowns } from '../../src/domain/fees';
import { RECORD_DEFAULTS } from '../../src/sync/entities';

export const BUSINESS_ID = '00000000-0000-4000-8000-0000000000b1';
export const USER_ID = '00000000-0000-4000-8000-0000000000a1';
export const USER_EMAIL = 'sam@alderfloor.example';
export const PUBLIC_URL = 'https://chalkline.example';
const TIME_ZONE = 'America/Los_Angeles';
export const FEE_RATES = {
  cardFeePct: 2.9,
  cardFeeFixed: 0.3,
  bankFeePct: 0.8,
  bankFeeCap: 5,
};

function getEstimateDefaults({ id, status = 'draft' }, { records, createdAt }) {
  const isDecided = ['accepted', 'declined'].includes(status);
  return {
    number: records.nextEstimateNumber++,
    title: 'Kitchen floor',
    validUntil: getDefaultValidUntil(TIME_ZONE),
    publicToken: id,
    createdBy: USER_ID,
    ...(status !== 'draft' && {
      sentAt: createdAt,
      proposalUrl: `${PUBLIC_URL}/p/${id}`,
      pdfPath: `proposals/${id}.pdf`,
    }),
    viewedAt: isDecided || status === 'viewed' ? createdAt : null,
    decidedAt: isDecided ? createdAt : null,
    acceptedByName: status === 'accepted' ? 'Dana Whitfield' : null,
  };
}

function getPaymentRequestDefaults(fields, { records, createdAt }) {
  const estimate = records.get('estimate', fields.estimateId);
  const {
    baseAmount = estimate.total,
    feePayer = 'contractor',
    methods = ['card', 'bank_debit'],
  } = fields;
  const request = { baseAmount, feePayer, methods };
  const feeBreakdowns = calculateFeeBreakdowns(request, FEE_RATES);
  const { feeAmount, clientCharge, netPayout } = feeBreakdowns[0];
  const isPaid = fields.status === 'paid';
  return {
    ...request,
    ...FEE_RATES,
    estimateVersion: estimate.version,
    amountKind: 'full',
    depositPct: null,
    isBalance: false,
    feeAmount,
    clientCharge,
    netPayout,
    feeBreakdowns,
    status: 'requested',
    paidMethod: isPaid ? feeBreakdowns[0].method : null,
    refundedAmount: 0,
    failureReason: null,
    deliveryChannel: 'email',
    providerRef: '',
    linkUrl: `${estimate.proposalUrl}/payments/${fields.id}`,
    createdAt,
    paidAt: isPaid ? createdAt : null,
    failedAt: fields.status === 'failed' ? createdAt : null,
  };
}

const SERVER_DEFAULTS = {
  business: (fields, { createdAt }) => ({
    ...FEE_RATES,
    name: 'Alder Floor & Tile',
    logoPath: null,
    phone: '(503) 555-0142',
    licenseNo: null,
    taxRatePct: 0,
    currency: 'USD',
    timeZone: TIME_ZONE,
    termsText: '',
    feePayer: 'contractor',
    payoutAccountId: 'account',
    payoutReady: true,
    createdAt,
  }),
  member: ({ id }, { businessId, createdAt }) => ({
    businessId,
    authUserId: id,
    email: 'lee@alderfloor.example',
    role: 'member',
    createdAt,
  }),
  invitation: (fields, { businessId, createdAt }) => ({
    businessId,
    createdAt,
  }),
  client: ({ phone }) => ({
    name: 'Dana Whitfield',
    email: phone ? null : 'dana@example.com',
  }),
  estimate: getEstimateDefaults,
  lineItem: (fields, { records }) => ({
    position: (records.list('lineItem').length + 1) * 1024,
    description: 'Install tile',
    qty: 1,
    unit: 'ea',
    unitPrice: 100,
  }),
  capture: ({ kind = 'text', mediaPath }) => ({
    kind,
    uploadState:
      ['voice', 'photo', 'document'].includes(kind) && !mediaPath
        ? 'local'
        : 'done',
  }),
  roomScan: ({ captureId }, { records }) => ({
    estimateId: records.get('capture', captureId).estimateId,
    name: 'Kitchen',
    lengthFt: 12,
    widthFt: 10,
    heightFt: 8,
    openings: 2,
  }),
  priceItem: () => ({ name: 'Porcelain tile', unit: 'sqft', unitPrice: 4.29 }),
  paymentRequest: getPaymentRequestDefaults,
  timelineEvent: (fields, { createdAt }) => ({
    estimateVersion: 1,
    occurredAt: createdAt,
    paymentRequestId: null,
    deliveryChannel: null,
    amount: null,
    detail: null,
  }),
  generation: (fields, { createdAt }) => ({
    mergeMode: 'replace',
    status: 'queued',
    step: null,
    errorCode: null,
    createdAt,
    finishedAt: null,
  }),
};

export function getDefaults(records, entity, fields) {
  const createdAt = new Date().toISOString();
  const context = { records, businessId: BUSINESS_ID, createdAt };
  return {
    ...RECORD_DEFAULTS[entity]?.(context),
    ...SERVER_DEFAULTS[entity](fields, context),
  };
}
