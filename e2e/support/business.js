import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createEmail, sendRequest, signIn } from './account';
import { TIME_ZONE } from './baseConfig';

const DAY_MS = 24 * 60 * 60 * 1000;
const DEFAULT_LINE_ITEM = {
  description: 'Install vinyl plank',
  qty: 200,
  unit: 'sqft',
  unitPrice: 5,
  category: 'Labor',
};
const PLACEHOLDER_PDF = {
  name: 'proposal.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
};

/** Seeds and reads one business through the API, as its owner's other phone would. */
export class Business {
  static async create(request, inbox, fields) {
    const owner = await signIn(request, inbox, createEmail('sam'));
    const record = await owner.callApi('POST', '/business', {
      data: {
        name: 'Alder Floor & Tile',
        phone: '(503) 555-0142',
        timeZone: TIME_ZONE,
        taxRatePct: 0,
        ...fields,
      },
    });
    return Object.assign(new this(), {
      request,
      inbox,
      owner,
      id: record.id,
      name: record.name,
    });
  }

  /** Returns the server's records, as `GET /sync?since=0` lists them. */
  pullRecords() {
    return this.owner.callApi('GET', '/sync?since=0');
  }

  async getEstimate(id) {
    const { estimates } = await this.pullRecords();
    return estimates.find(estimate => estimate.id === id);
  }

  /** Pushes `{entity, id, operation, fields}` changes, and throws if one is rejected. */
  async pushChanges(changes) {
    const { results } = await this.owner.callApi('POST', '/sync', {
      data: {
        businessId: this.id,
        changes: changes.map(change => ({ changeId: randomUUID(), ...change })),
      },
    });
    expect(results.filter(({ statusCode }) => statusCode !== 200)).toEqual([]);
  }

  /** Creates one record of `entity` for each object of fields, and returns them with their ids. */
  async createRecords(entity, fieldsList) {
    const changes = fieldsList.map(fields => ({
      entity,
      id: randomUUID(),
      operation: 'create',
      fields,
    }));
    if (changes.length > 0) {
      await this.pushChanges(changes);
    }
    return changes.map(({ id, fields }) => ({ id, ...fields }));
  }

  updateRecord(entity, id, fields) {
    return this.pushChanges([{ entity, id, operation: 'update', fields }]);
  }

  async createClient(fields) {
    const [client] = await this.createRecords('client', [
      {
        name: 'Dana Whitfield',
        email: createEmail('dana'),
        phone: '(503) 555-0187',
        jobAddress: '418 Alder St, Portland, OR',
        ...fields,
      },
    ]);
    return client;
  }

  createPrices(fieldsList) {
    return this.createRecords('priceItem', fieldsList);
  }

  /** Returns a new draft with its `client`. By default one line makes its total 1,000.00. */
  async createDraft({
    client: existingClient,
    lineItems = [{}],
    ...fields
  } = {}) {
    const client = existingClient ?? (await this.createClient());
    const [{ id }] = await this.createRecords('estimate', [
      {
        clientId: client.id,
        title: 'Kitchen and hall floor',
        scopeText:
          lineItems.length > 0
            ? 'Install vinyl plank in the kitchen and hall.'
            : '',
        taxRatePct: 0,
        validUntil: new Date(Date.now() + 30 * DAY_MS)
          .toISOString()
          .slice(0, 10),
        ...fields,
      },
    ]);
    await this.createRecords(
      'lineItem',
      lineItems.map((item, position) => ({
        estimateId: id,
        position,
        ...DEFAULT_LINE_ITEM,
        ...item,
      })),
    );
    return { ...(await this.getEstimate(id)), client };
  }

  deleteEstimate({ id, status, version }) {
    const baseFields = { status, version };
    return this.pushChanges([
      { entity: 'estimate', id, operation: 'delete', baseFields },
    ]);
  }

  async createSentEstimate(options) {
    return this.sendDraft(await this.createDraft(options));
  }

  async sendDraft({ id, client }) {
    const { cursor } = await this.pullRecords();
    const estimate = await this.owner.callApi('POST', `/estimates/${id}/send`, {
      multipart: {
        deliveryChannel: client.email ? 'email' : 'sms',
        cursor,
        pdf: PLACEHOLDER_PDF,
      },
    });
    return { ...estimate, client };
  }

  /** Acts as the client's browser. `action` is `view`, `accept` ({name}) or `decline` ({reason}). */
  async respondToProposal({ id, proposalUrl, client }, action, form = {}) {
    await sendRequest(this.request, 'POST', `${proposalUrl}/${action}`, {
      form,
    });
    return { ...(await this.getEstimate(id)), client };
  }

  /** Moves `validUntil` of a sent estimate into the past, which the API refuses to do. */
  expireProposal({ id }) {
    execFileSync('psql', [
      '--command',
      `UPDATE estimates SET valid_until = current_date - 2 WHERE id = '${id}';
       UPDATE proposals SET content = jsonb_set(content, '{validUntil}', to_jsonb(current_date - 2))
       WHERE estimate_id = '${id}'`,
      process.env.SERVER_DATABASE_URL,
    ]);
  }

  async createAcceptedEstimate(options) {
    const estimate = await this.createSentEstimate(options);
    return this.respondToProposal(estimate, 'accept', {
      name: estimate.client.name,
    });
  }

  setFeePayer(feePayer) {
    return this.owner.callApi('PUT', '/business/fee-policy', {
      data: { feePayer },
    });
  }

  async enablePayouts() {
    const { url } = await this.owner.callApi(
      'POST',
      '/business/payout-onboarding',
    );
    await sendRequest(this.request, 'POST', url);
    await this.owner.callApi('POST', '/business/payout-status');
  }

  /** Returns a new payment request; by default for the balance, by card or bank debit. */
  async requestPayment(estimate, options) {
    const data = {
      estimateId: estimate.id,
      amountKind: 'full',
      methods: ['card', 'bank_debit'],
      ...options,
    };
    const preview = await this.owner.callApi(
      'POST',
      '/payment-requests/preview',
      { data },
    );
    return this.owner.callApi('POST', '/payment-requests', {
      data: {
        ...data,
        id: randomUUID(),
        expectedClientCharge: preview.clientCharge,
        expectedRemainingAmount: preview.remainingAmount,
      },
    });
  }

  /** Opens a checkout as the client, and returns its URL for `runCheckoutScenario`. */
  async openCheckout({ linkUrl }, method = 'card') {
    const response = await this.request.post(`${linkUrl}/checkout`, {
      form: { method },
      maxRedirects: 0,
    });
    expect(response.status()).toBe(303);
    return response.headers().location;
  }

  /** `scenario` is `credit_card`, `debit_card`, `declined`, `bank_debit`, `settle`, `fail` or `refund`. */
  runCheckoutScenario(checkoutUrl, scenario) {
    return sendRequest(this.request, 'POST', checkoutUrl, {
      form: { scenario },
    });
  }

  /** Returns the signed-in account of a new team member. */
  async addMember(email = createEmail('alex')) {
    await this.owner.callApi('POST', '/invitations', { data: { email } });
    const member = await signIn(this.request, this.inbox, email);
    const [invitation] = await member.callApi('GET', '/invitations');
    await member.callApi('POST', `/invitations/${invitation.id}/accept`);
    return member;
  }
}
