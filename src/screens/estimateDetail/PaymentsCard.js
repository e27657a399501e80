import { StyleSheet, View } from 'react-native';
import { AmountRow } from '../../components/AmountRow';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionHeading } from '../../components/SectionHeading';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { isFeePassedOn } from '../../domain/fees';
import { formatMoney } from '../../domain/format';
import {
  calculateBalance,
  calculateTotalPayout,
  getConfirmedFee,
  getRequestTitle,
  sortNewestFirst,
} from '../../domain/payments';
import { PAYMENT_BADGES } from '../../domain/statuses';
import { spacing } from '../../theme';

const STATUS_ICONS = {
  requested: 'clock-outline',
  processing: 'bank-outline',
  paid: 'credit-card-check-outline',
  failed: 'alert-circle-outline',
  canceled: 'cancel',
  refunded: 'cash-refund',
};

function describeRequest(request) {
  switch (request.status) {
    case 'requested':
      return isFeePassedOn(request.feeBreakdowns)
        ? 'Client covers the card fee'
        : 'You cover the fee';
    case 'processing':
      return 'Bank payment on its way';
    case 'failed':
      return request.failureReason ?? 'The payment didn’t go through';
    case 'canceled':
      return 'Nothing was charged';
    case 'refunded':
      return `Refunded; you paid the ${formatMoney(request.feeAmount)} fee`;
    default:
      if (request.refundedAmount > 0) {
        return `${formatMoney(request.refundedAmount)} refunded`;
      }
      return getConfirmedFee(request).feePayer === 'client'
        ? 'Client covered the fee'
        : `You covered the ${formatMoney(request.feeAmount)} fee`;
  }
}

function describeBalance({ isPaidInFull, remainingAmount }) {
  if (isPaidInFull) {
    return 'Paid in full';
  }
  return remainingAmount > 0
    ? `${formatMoney(remainingAmount)} left to request`
    : 'All requested';
}

function RequestRow({ request, onPress }) {
  const badge = PAYMENT_BADGES[request.status];
  return (
    <ListRow
      icon={STATUS_ICONS[request.status]}
      tone={badge.tone}
      title={getRequestTitle(request)}
      subtitle={describeRequest(request)}
      trailing={
        <>
          <Text variant="bodyStrong" isTabular>
            {formatMoney(request.baseAmount)}
          </Text>
          <Badge {...badge} />
        </>
      }
      onPress={onPress}
    />
  );
}

/**
 * What is paid, requested and left to request, and each request.
 *
 * @param {{estimate: object, paymentRequests: object[], onSelect: (requestId: string) => void}} props
 */
export function PaymentsCard({ estimate, paymentRequests, onSelect }) {
  const balance = calculateBalance(estimate.total, paymentRequests);
  const { paidAmount, requestedAmount, isPaidInFull } = balance;
  const isAccepted = estimate.status === 'accepted';
  const isAwaitingDecision = ['sent', 'viewed'].includes(estimate.status);
  if (!isAccepted && !isAwaitingDecision && paymentRequests.length === 0) {
    return null;
  }
  return (
    <Card>
      <SectionHeading
        title="Payments"
        trailing={
          isAccepted && (
            <Text variant="caption" isTabular>
              {describeBalance(balance)}
            </Text>
          )
        }
      />
      {isAccepted && (
        <Column gap={6}>
          <ProgressBar
            label="Share of the total that is paid"
            color="success"
            progress={isPaidInFull ? 1 : paidAmount / estimate.total}
          />
          <Text variant="caption" isTabular>
            {formatMoney(paidAmount)} paid
            {requestedAmount > 0 &&
              ` · ${formatMoney(requestedAmount)} requested`}
          </Text>
        </Column>
      )}
      {isAwaitingDecision && (
        <Button
          title="Request payment"
          icon="lock-outline"
          isCompact
          disabledReason="Available once the client accepts"
        />
      )}
      {paymentRequests.length > 0 && (
        <View style={styles.rows}>
          {sortNewestFirst(paymentRequests).map(request => (
            <RequestRow
              key={request.id}
              request={request}
              onPress={() => onSelect(request.id)}
            />
          ))}
        </View>
      )}
      {paidAmount > 0 && (
        <AmountRow
          variant="payout"
          label={isPaidInFull ? 'You get' : 'You get so far'}
          amount={formatMoney(calculateTotalPayout(paymentRequests))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.sm },
});
