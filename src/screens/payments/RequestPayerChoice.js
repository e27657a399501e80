import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { RadioCard } from '../../components/RadioCard';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { calculateCardFee } from '../../domain/fees';
import { spacing, useIsLargeText } from '../../theme';
import { formatFigure } from './formatFigure';

const PAYER_TITLES = { contractor: 'I do', client: 'My client' };

/**
 * Who covers the fee on one request, with the net payout of each answer.
 *
 * @param {object} props
 * @param {import('../../domain/paymentQuote').PaymentQuote} props.quote
 * @param {import('../../domain/fees').FeeRates} props.rates
 * @param {boolean} props.isLocked
 * @param {(name: 'feePayer', value: import('../../domain/fees').FeePayer) => void} props.onChange
 */
export const RequestPayerChoice = memo(function RequestPayerChoiceView({
  quote,
  rates,
  isLocked,
  onChange,
}) {
  const isLargeText = useIsLargeText();
  const getNetPayout = feePayer =>
    quote.amountError
      ? null
      : calculateCardFee(quote.baseAmount, feePayer, rates).netPayout;

  return (
    <Column gap={spacing.sm}>
      <Text role="heading" variant="button">
        Who covers the card fee?
      </Text>
      <Row
        role="radiogroup"
        aria-label="Who covers the card fee"
        gap={10}
        align="stretch"
        stacksOnLargeText
      >
        {Object.entries(PAYER_TITLES).map(([feePayer, title]) => (
          <RadioCard
            key={feePayer}
            title={title}
            isCompact
            isSelected={feePayer === quote.feePayer}
            isDisabled={isLocked}
            onPress={() => onChange('feePayer', feePayer)}
            style={!isLargeText && styles.flexible}
          >
            <Text variant="caption">
              You get{' '}
              <Text variant="captionStrong" isTabular>
                {formatFigure(getNetPayout(feePayer))}
              </Text>
            </Text>
          </RadioCard>
        ))}
      </Row>
      {isLocked && (
        <Row gap={6}>
          <Icon name="lock-outline" size={16} color="textMuted" />
          <Text variant="caption" style={styles.flexible}>
            Only the owner can change who covers the fee.
          </Text>
        </Row>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({ flexible: { flex: 1 } });
