import { screen, userEvent } from '@testing-library/react-native';
import { MemoryApi } from '../memoryApi/MemoryApi';
import { renderApp } from './renderApp';

/**
 * Opens `route` over Estimate Detail, for an estimate of 1,000.00.
 *
 * @param {string | null} route Null opens Estimate Detail alone.
 * @param {object} [options] Those of `MemoryApi`, and the `estimate` fields of its `addEstimate`.
 */
export async function renderEstimateScreen(
  route,
  { estimate: fields, ...serverOptions } = {},
) {
  const server = new MemoryApi(serverOptions);
  const estimate = server.addEstimate({
    status: 'accepted',
    lineItems: [{ unitPrice: 1000 }],
    ...fields,
  });
  const routes = ['EstimateDetail', route]
    .filter(Boolean)
    .map(name => ({ name, params: { estimateId: estimate.id } }));
  return Object.assign(await renderApp({ server, routes }), { estimate });
}

/** Presses the control with `role` and `name` once it is enabled. */
export async function pressControl(role, name) {
  await userEvent.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}
