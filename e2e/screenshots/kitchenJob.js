/** Options for an estimate of five lines that totals $2,376.00. */
export const KITCHEN_JOB = {
  scopeText:
    'Remove the tile in the kitchen and hall, level the subfloor and install vinyl plank with new trim.',
  discountAmt: 79.79,
  taxRatePct: 8,
  lineItems: [
    { description: 'Remove existing tile', qty: 168, unitPrice: 2.75 },
    { description: 'Vinyl plank, 20 mil', qty: 184.8, unitPrice: 4.29 },
    { description: 'Level subfloor', qty: 3, unit: 'hr', unitPrice: 85 },
    { description: 'Install plank', qty: 168, unitPrice: 3.25 },
    { description: 'Quarter round', qty: 64, unit: 'lf', unitPrice: 3.5 },
  ],
};
