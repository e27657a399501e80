const LONG_CLIENT_NAME =
  'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff Property Management LLC';

async function createJobOptions(business, name, title, total, clientFields) {
  const client = await business.createClient({ name, ...clientFields });
  return {
    client,
    title,
    lineItems: [{ qty: 1, unit: 'ea', unitPrice: total }],
  };
}

function makeFollowUpDue(business, { id }) {
  return business.updateRecord('estimate', id, {
    nextFollowUpAt: new Date().toISOString(),
  });
}

/** Seeds one estimate in each status, with two follow-ups due. */
export async function seedSampleJobs(business) {
  const createOptions = (...args) => createJobOptions(business, ...args);
  await business.enablePayouts();

  const declined = await business.createSentEstimate(
    await createOptions('Elm Court Rentals', 'Unit 4 plank', 5260),
  );
  await business.respondToProposal(declined, 'decline');

  const unpaid = await business.createAcceptedEstimate(
    await createOptions('Linh Nguyen', 'Backsplash', 1480),
  );
  await business.requestPayment(unpaid);

  await business.createAcceptedEstimate(
    await createOptions('Dana Whitfield', 'Kitchen and hall', 2376, {
      notes: 'Gate code 4417. Friendly dog.',
    }),
  );

  const sent = await business.createSentEstimate(
    await createOptions('Marcus Oyelaran', 'Oak refinish', 8920),
  );
  await makeFollowUpDue(business, sent);

  const viewed = await business.createSentEstimate(
    await createOptions('Priya Raman', 'Guest bath tile', 4310),
  );
  await business.respondToProposal(viewed, 'view');
  await makeFollowUpDue(business, viewed);

  await business.createDraft(
    await createOptions('Tom Becker', 'Basement carpet', 3105),
  );
}

/** Seeds estimates of $1,234,567.89 for a client with a very long name. */
export async function seedLongJobs(business) {
  const options = await createJobOptions(
    business,
    LONG_CLIENT_NAME,
    'Replace every floor in all three towers, including the lobbies and the stairwells',
    1234567.89,
  );
  await business.createAcceptedEstimate(options);
  await makeFollowUpDue(business, await business.createSentEstimate(options));
}
