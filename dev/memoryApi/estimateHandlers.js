import { calculateFeeBreakdowns } from '../../src/domain/fees';
import {
  calculateBalance,
  calculateBaseAmount,
  findRevisionBlocker,
} from '../../src/domain/payments';
import { BUSINESS_ID, FEE_RATES, PUBLIC_URL } from './defaults';
import { refuseIf } from './Refusal';

/** What `generateEstimate` produces, unless a test replaces `server.generatedDraft`. */
export const GENERATED_DRAFT = {
  scopeText: 'Remove the old vinyl and install porcelain tile.',
  lineItems: [
    { description: 'Porcelain tile', qty: 132, unit: 'sqft', unitPrice: 4.29 },
    {
      description: 'Remove and haul away vinyl',
      unitPrice: 180,
      aiUnsure: true,
      unsureReason: 'Not in your price list.',
    },
  ],
};

function changeEstimate(records, id, fields, event) {
  const estimate = records.update('estimate', id, fields);
  const { version: estimateVersion } = estimate;
  records.create('timelineEvent', {
    estimateId: id,
    estimateVersion,
    ...event,
  });
  return estimate;
}

function previewPaymentRequest({ records }, { body }) {
  const { estimateId, methods } = body;
  const business = records.get('business', BUSINESS_ID);
  const { status, total } = records.get('estimate', estimateId);
  refuseIf(status !== 'accepted', 409, 'estimate_not_accepted');
  refuseIf(!business.payoutReady, 409, 'payout_not_ready');
  const { remainingAmount } = calculateBalance(
    total,
    records.list('paymentRequest', { estimateId }),
  );
  const baseAmount = calculateBaseAmount(body, { total, remainingAmount });
  refuseIf(baseAmount > remainingAmount, 409, 'amount_exceeds_remaining');
  const feeBreakdowns = calculateFeeBreakdowns(
    { baseAmount, methods, feePayer: body.feePayer ?? business.feePayer },
    FEE_RATES,
  );
  const { feePayer, feeAmount, clientCharge, netPayout } = feeBreakdowns[0];
  const fee = { feePayer, feeAmount, clientCharge, netPayout };
  return { ...fee, baseAmount, remainingAmount, feeBreakdowns };
}

function createPaymentRequest(server, { body }) {
  const { records } = server;
  const { id, estimateId, amountKind, methods, depositPct = null } = body;
  if (records.get('paymentRequest', id)) {
    return records.get('paymentRequest', id);
  }
  const { remainingAmount, ...amounts } = previewPaymentRequest(server, {
    body,
  });
  refuseIf(
    amounts.clientCharge !== body.expectedClientCharge ||
      remainingAmount !== body.expectedRemainingAmount,
    409,
    'preview_changed',
  );
  const { clientId, total } = records.get('estimate', estimateId);
  const event = { kind: 'payment_requested', paymentRequestId: id };
  changeEstimate(records, estimateId, {}, event);
  return records.create('paymentRequest', {
    ...amounts,
    id,
    estimateId,
    amountKind,
    methods,
    depositPct,
    isBalance: amountKind === 'full' && remainingAmount < total,
    deliveryChannel: records.get('client', clientId).email ? 'email' : 'sms',
  });
}

export const estimateHandlers = {
  generateEstimate({ records, account, generatedDraft }, { id, body }) {
    const { generationId, mergeMode } = body;
    const filter = { estimateId: id };
    refuseIf(!account.assistantEnabled, 409, 'assistant_disabled');
    if (records.get('generation', generationId)?.status !== 'succeeded') {
      if (mergeMode === 'replace') {
        records
          .list('lineItem', filter)
          .forEach(lineItem => records.remove('lineItem', lineItem.id));
      }
      generatedDraft.lineItems.forEach(lineItem =>
        records.create('lineItem', { ...lineItem, ...filter }),
      );
      records.update('estimate', id, { scopeText: generatedDraft.scopeText });
      const generation = { id: generationId, mergeMode, status: 'succeeded' };
      records.create('generation', { ...generation, ...filter });
    }
    const { scopeText } = records.get('estimate', id);
    return { scopeText, lineItems: records.list('lineItem', filter) };
  },

  cancelGeneration({ records }, { id }) {
    if (['queued', 'running'].includes(records.get('generation', id)?.status)) {
      records.update('generation', id, { status: 'canceled' });
    }
  },

  sendEstimate({ records, files }, { id, body }) {
    const { deliveryChannel, pdf } = body;
    const lineItems = records.list('lineItem', { estimateId: id });
    refuseIf(lineItems.length === 0, 422, 'no_line_items');
    files.set(id, pdf);
    const fields = {
      status: 'sent',
      sentAt: new Date().toISOString(),
      proposalUrl: `${PUBLIC_URL}/p/${id}`,
      feeDisclosed: records.get('business', BUSINESS_ID).feePayer === 'client',
    };
    const event = { kind: 'sent', deliveryChannel };
    return changeEstimate(records, id, fields, event);
  },

  resendEstimate: ({ records }, { id, body }) =>
    changeEstimate(records, id, {}, { kind: 'resent', ...body }),

  reviseEstimate({ records }, { id, body }) {
    const { status, version } = records.get('estimate', id);
    refuseIf(status !== body.expectedStatus, 409, 'estimate_changed');
    refuseIf(
      findRevisionBlocker(records.list('paymentRequest', { estimateId: id })),
      409,
      'estimate_has_payment',
    );
    const fields = {
      status: 'draft',
      version: version + 1,
      sentAt: null,
      viewedAt: null,
      decidedAt: null,
      acceptedByName: null,
      declineReason: null,
      proposalUrl: null,
      nextFollowUpAt: null,
    };
    return changeEstimate(records, id, fields, { kind: 'revised' });
  },

  previewPaymentRequest,
  createPaymentRequest,

  cancelPaymentRequest({ records }, { id }) {
    const { status } = records.get('paymentRequest', id);
    refuseIf(status !== 'requested', 409, 'payment_not_cancelable');
    return records.update('paymentRequest', id, { status: 'canceled' });
  },
};
