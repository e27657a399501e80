import { AmountRow } from '../../components/AmountRow';
import { Notice } from '../../components/Notice';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { findFeeBreakdown } from '../../domain/fees';
import { formatMoney } from '../../domain/format';
import {
  FUNDING_METHOD_LABELS,
  getAmountLabel,
  getConfirmedFee,
  isSettledRequest,
} from '../../domain/payments';
import { spacing } from '../../theme';
import { FeeRows } from '../payments/FeeRows';

function getFeeLabel(method) {
  return method === 'bank_debit' ? 'Bank fee' : 'Card fee';
}

function ConfirmedBreakdown({ request }) {
  const previewedFee = findFeeBreakdown(
    request.feeBreakdowns,
    request.paidMethod,
  );
  return (
    <>
      <FeeRows
        isPaid
        amountLabel={getAmountLabel(request)}
        baseAmount={request.baseAmount}
        feeLabel={getFeeLabel(request.paidMethod)}
        fee={getConfirmedFee(request)}
      >
        {request.refundedAmount > 0 && (
          <AmountRow
            label="Refunded"
            amount={formatMoney(-request.refundedAmount)}
          />
        )}
      </FeeRows>
      {request.refundedAmount > 0 && (
        <Text variant="caption">
          The processor keeps its {formatMoney(request.feeAmount)} fee after a
          refund.
        </Text>
      )}
      {previewedFee && previewedFee.feeAmount !== request.feeAmount && (
        <Notice
          tone="warning"
          title="The fee changed."
          message={`The preview showed ${formatMoney(previewedFee.feeAmount)}, and the processor confirmed ${formatMoney(request.feeAmount)}.`}
        />
      )}
    </>
  );
}

function PreviewedBreakdown({ request }) {
  // Only a bank debit is ever `processing`.
  const bankFee =
    request.status === 'processing' &&
    findFeeBreakdown(request.feeBreakdowns, 'bank_debit');
  const [fee, ...otherFees] = bankFee ? [bankFee] : request.feeBreakdowns;
  return (
    <Column gap={spacing.sm}>
      <Text variant="captionStrong">
        By {FUNDING_METHOD_LABELS[fee.method]}
      </Text>
      <FeeRows
        amountLabel={getAmountLabel(request)}
        baseAmount={request.baseAmount}
        feeLabel={getFeeLabel(fee.method)}
        fee={fee}
      />
      {otherFees.length > 0 && (
        <Text variant="caption">
          {otherFees
            .map(
              ({ method, netPayout }) =>
                `By ${FUNDING_METHOD_LABELS[method]} you’d get ${formatMoney(netPayout)}.`,
            )
            .join(' ')}
        </Text>
      )}
    </Column>
  );
}

/** The confirmed figures of a settled request, and the previewed ones of an open request. */
export function RequestBreakdown({ request }) {
  if (isSettledRequest(request)) {
    return <ConfirmedBreakdown request={request} />;
  }
  if (request.status === 'failed' || request.status === 'canceled') {
    return (
      <AmountRow
        variant="strong"
        label="Amount requested"
        amount={formatMoney(request.baseAmount)}
      />
    );
  }
  return <PreviewedBreakdown request={request} />;
}
