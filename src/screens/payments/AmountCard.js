import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import {
  formatEstimateName,
  formatMoney,
  formatPercentage,
} from '../../domain/format';
import { subtractAmount } from '../../domain/money';
import { DEPOSIT_PRESETS } from '../../domain/paymentQuote';
import { PAYMENT_LIMITS, getAmountLabel } from '../../domain/payments';
import { spacing, typography } from '../../theme';
import { formatFigure } from './formatFigure';

// The captions fit beside the amount on a wide enough screen, for up to five digits.
const MIN_SIDE_BY_SIDE_WIDTH = 375;
const MAX_SIDE_BY_SIDE_TOTAL = 100000;
const DEPOSIT_OPTIONS = [
  ...DEPOSIT_PRESETS.map(value => ({ value, label: formatPercentage(value) })),
  { value: 'other', label: 'Other' },
];

function describeShare({ depositPct }, total, isBalance) {
  if (depositPct) {
    return `${formatPercentage(depositPct)} of ${formatMoney(total)}`;
  }
  return isBalance ? `of ${formatMoney(total)}` : 'The whole job';
}

function getAmountWarning(quote, { isDeposit, total, remainingAmount }) {
  if (quote.amountError) {
    return undefined;
  }
  const leftover = subtractAmount(remainingAmount, quote.baseAmount);
  if (leftover > 0 && leftover < PAYMENT_LIMITS.baseAmount.minimum) {
    return `This leaves ${formatMoney(leftover)}, too little to request later.`;
  }
  return isDeposit && remainingAmount < total
    ? `This is on top of ${formatMoney(subtractAmount(total, remainingAmount))} already requested or paid.`
    : undefined;
}

const AmountKindControl = memo(function AmountKindControlView({
  value,
  isBalance,
  onChange,
}) {
  return (
    <SegmentedControl
      label="Amount to request"
      options={[
        {
          value: 'full',
          label: getAmountLabel({ amountKind: 'full', isBalance }),
        },
        { value: 'deposit', label: 'Deposit' },
        { value: 'fixed', label: 'Fixed amount' },
      ]}
      value={value}
      onChange={amountKind => onChange('amountKind', amountKind)}
    />
  );
});

function AmountSummary({ quote, estimate, isBalance }) {
  const { width, fontScale } = useWindowDimensions();
  const amount = formatFigure(quote.baseAmount);
  const captions = [
    describeShare(
      quote,
      estimate.total,
      isBalance || quote.baseAmount === null,
    ),
    formatEstimateName(estimate),
  ];
  const isSideBySide =
    width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH &&
    estimate.total < MAX_SIDE_BY_SIDE_TOTAL;
  const Layout = isSideBySide ? Row : Column;
  return (
    <Layout gap={0} style={styles.summary}>
      <Text variant="amount" isTabular>
        {amount}
      </Text>
      <Text
        variant="caption"
        align={isSideBySide ? 'right' : 'left'}
        style={isSideBySide && styles.captions}
      >
        {captions.join(isSideBySide ? '\n' : ' · ')}
      </Text>
    </Layout>
  );
}

/**
 * @param {object} props
 * @param {import('../../domain/paymentQuote').PaymentForm} props.values
 * @param {(name: string, value: any) => void} props.onChange
 * @param {import('../../domain/paymentQuote').PaymentQuote} props.quote
 * @param {object} props.estimate
 * @param {number} props.remainingAmount
 */
export const AmountCard = memo(function AmountCardView({
  values,
  onChange,
  quote,
  estimate,
  remainingAmount,
}) {
  const isBalance = remainingAmount < estimate.total;
  const isFixed = values.amountKind === 'fixed';
  const isDeposit = values.amountKind === 'deposit';
  const isCustomDeposit = isDeposit && values.depositPreset === 'other';
  const warning = getAmountWarning(quote, {
    isDeposit,
    total: estimate.total,
    remainingAmount,
  });

  // A blank field is not an error yet: the Send button says what is missing.
  const getFieldProps = name => ({
    value: values[name],
    onChangeText: text => onChange(name, text),
    error: values[name].trim() ? quote.amountError : undefined,
    autoFocus: values[name] === '',
    keyboardType: 'decimal-pad',
    returnKeyType: 'done',
  });

  return (
    <Card style={styles.card}>
      <AmountKindControl
        value={values.amountKind}
        isBalance={isBalance}
        onChange={onChange}
      />
      {isFixed ? (
        <TextField
          label="Amount"
          isLabelHidden
          prefix="$"
          placeholder="0.00"
          hint={`${formatMoney(remainingAmount)} left to request`}
          inputStyle={styles.amountInput}
          {...getFieldProps('fixedAmount')}
        />
      ) : (
        <AmountSummary
          quote={quote}
          estimate={estimate}
          isBalance={isBalance}
        />
      )}
      {isDeposit && (
        <ChipGroup
          label="Deposit size"
          layout="fill"
          options={DEPOSIT_OPTIONS}
          value={values.depositPreset}
          onChange={preset => onChange('depositPreset', preset)}
        />
      )}
      {isCustomDeposit && (
        <TextField
          label="Deposit percentage"
          suffix="%"
          hint="From 10% to 100%"
          {...getFieldProps('depositPct')}
        />
      )}
      {!isFixed && !isCustomDeposit && (
        <FieldError message={quote.amountError} />
      )}
      {warning && (
        <Text variant="caption" color="warning">
          {warning}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.gap, gap: spacing.sm },
  summary: { paddingHorizontal: spacing.xs },
  captions: { flex: 1 },
  amountInput: {
    fontFamily: typography.metric.fontFamily,
    fontSize: typography.metric.fontSize,
  },
});
