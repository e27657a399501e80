import { formatMoney } from '../../domain/format';

/** Formats `amount`, or gives a dash while the form yields none. */
export function formatFigure(amount) {
  return Number.isFinite(amount) ? formatMoney(amount) : '—';
}
