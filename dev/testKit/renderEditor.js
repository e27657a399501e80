import { fireEvent } from '@testing-library/react-native';
import { MemoryApi } from '../memoryApi/MemoryApi';
import { renderApp } from './renderApp';
import { findButton } from './userActions';

/** Opens the editor on a draft with `estimateFields`, in a business that has `priceItems`. */
export async function renderEditor({
  priceItems = [],
  ...estimateFields
} = {}) {
  const server = new MemoryApi();
  priceItems.forEach(fields => server.records.create('priceItem', fields));
  const estimate = server.addEstimate(estimateFields);
  const phone = await renderApp({
    server,
    route: 'Editor',
    params: { estimateId: estimate.id },
  });
  return Object.assign(phone, { estimate });
}

/** The button of the line item whose description starts with `description`. */
export function findLine(description) {
  return findButton(new RegExp(`^${description}`));
}

export async function runScreenReaderAction(description, actionName) {
  fireEvent(await findLine(description), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
