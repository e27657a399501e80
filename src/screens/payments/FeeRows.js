import { AmountRow } from '../../components/AmountRow';
import { Column } from '../../components/Stack';
import { formatMoney } from '../../domain/format';
import { spacing } from '../../theme';
import { formatFigure } from './formatFigure';

/**
 * From the base amount to the net payout. The fee stands where it applies: before the client's
 * charge if the client pays it, and after it otherwise.
 *
 * @param {object} props
 * @param {string} props.amountLabel
 * @param {number | null} props.baseAmount
 * @param {string} props.feeLabel
 * @param {Partial<import('../../domain/fees').Fee>} props.fee Missing amounts show as dashes.
 * @param {boolean} [props.isPaid] Words the rows in the past tense.
 * @param {() => void} [props.onExplainFee]
 * @param {import('react').ReactNode} [props.children] Rows to show just above the payout.
 */
export function FeeRows({
  amountLabel,
  baseAmount,
  feeLabel,
  fee,
  isPaid = false,
  onExplainFee,
  children,
}) {
  const isClientPaying = fee.feePayer === 'client';
  const notes = isPaid
    ? { client: 'client paid', contractor: 'you paid' }
    : { client: 'client pays', contractor: 'you pay' };
  const feeRow = (
    <AmountRow
      label={feeLabel}
      note={notes[fee.feePayer]}
      amount={
        isClientPaying && fee.feeAmount > 0
          ? `+${formatMoney(fee.feeAmount)}`
          : formatFigure(-fee.feeAmount)
      }
      onPress={onExplainFee}
    />
  );

  return (
    <Column gap={spacing.sm}>
      <Column gap={2}>
        <AmountRow label={amountLabel} amount={formatFigure(baseAmount)} />
        {isClientPaying && feeRow}
        <AmountRow
          variant="strong"
          label={isPaid ? 'Client was charged' : 'Client is charged'}
          amount={formatFigure(fee.clientCharge)}
        />
        {!isClientPaying && feeRow}
        {children}
      </Column>
      {fee.netPayout < 0 ? (
        <AmountRow
          variant="total"
          label="Cost to you"
          amount={formatMoney(-fee.netPayout)}
        />
      ) : (
        <AmountRow
          variant="payout"
          label="You get"
          amount={formatFigure(fee.netPayout)}
        />
      )}
    </Column>
  );
}
